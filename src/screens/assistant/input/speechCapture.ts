import { AppState } from 'react-native';
import type { Recorder, Recording } from '../../../platform/recorder';
import {
  containsSpeech,
  SAMPLE_INTERVAL_MS,
  shouldStopRecording,
  type RecordingProgress,
} from './silenceDetector.model';

type CaptureResult =
  | { status: 'recorded'; audioPath: string }
  | { status: 'denied' }
  | { status: 'silent' }
  | { status: 'cancelled' };

export interface SpeechCapture {
  result: Promise<CaptureResult>;
  /** Stops early and keeps what was said. */
  finish: () => void;
  cancel: () => void;
}

type ProgressListener = (progress: RecordingProgress) => void;

/** Samples the level until the speech ends, `signal` aborts or the app leaves the foreground. */
function sampleLevels(
  recording: Recording,
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<number[]> {
  return new Promise((resolve) => {
    let levels: number[] = [];
    const timer = setInterval(() => {
      const { level, durationMs } = recording.getStatus();
      levels = [...levels, level];
      onProgress({ levels, durationMs });
      if (shouldStopRecording({ levels, durationMs })) stopSampling();
    }, SAMPLE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopSampling();
    });

    function stopSampling(): void {
      clearInterval(timer);
      appStateSubscription.remove();
      resolve(levels);
    }

    if (signal.aborted) stopSampling();
    else signal.addEventListener('abort', stopSampling);
  });
}

/** Records one sentence. Only a recording that holds speech and is not cancelled leaves a file. */
export function startSpeechCapture(
  recorder: Recorder,
  onProgress: ProgressListener,
): SpeechCapture {
  const abortController = new AbortController();
  let isCancelled = false;

  async function recordSpeech(): Promise<CaptureResult> {
    if (!(await recorder.requestPermission())) return { status: 'denied' };
    if (isCancelled) return { status: 'cancelled' };
    const recording = await recorder.startRecording();
    const levels = await sampleLevels(recording, abortController.signal, onProgress);
    if (!isCancelled && containsSpeech(levels)) {
      return { status: 'recorded', audioPath: await recording.save() };
    }
    await recording.discard();
    return { status: isCancelled ? 'cancelled' : 'silent' };
  }

  return {
    result: recordSpeech(),
    finish: () => abortController.abort(),
    cancel: () => {
      isCancelled = true;
      abortController.abort();
    },
  };
}
