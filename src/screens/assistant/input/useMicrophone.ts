import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAction } from '../../../components/feedback';
import { usePlatform } from '../../../platform/adapters';
import type { RecordingProgress } from './silenceDetector.model';
import { startSpeechCapture, type SpeechCapture } from './speechCapture';

export type MicrophoneState =
  | { status: 'idle' | 'starting' | 'silent' | 'denied' }
  | ({ status: 'listening' } & RecordingProgress);

export interface Microphone {
  state: MicrophoneState;
  startRecording: () => void;
  finishRecording: () => void;
  cancelRecording: () => void;
}

/** Starts to record when the screen opens, and cancels when the user leaves it. */
export function useMicrophone(onRecorded: (audioPath: string) => Promise<void>): Microphone {
  const { recorder, playHaptic } = usePlatform();
  const [state, setState] = useState<MicrophoneState>({ status: 'starting' });
  const captureRef = useRef<SpeechCapture>(null);

  const [startRecording] = useAction(async () => {
    setState({ status: 'starting' });
    captureRef.current = startSpeechCapture(recorder, (progress) =>
      setState({ status: 'listening', ...progress }),
    );
    let nextState: MicrophoneState = { status: 'idle' };
    try {
      const result = await captureRef.current.result;
      if (result.status === 'recorded') {
        playHaptic('selection');
        await onRecorded(result.audioPath);
      } else if (result.status !== 'cancelled') {
        nextState = result;
      }
    } finally {
      setState(nextState);
    }
  });

  const startFirstRecording = useEffectEvent(startRecording);
  useEffect(() => startFirstRecording(), []);
  useFocusEffect(useCallback(() => () => captureRef.current?.cancel(), []));

  return {
    state,
    startRecording,
    finishRecording: () => captureRef.current?.finish(),
    cancelRecording: () => captureRef.current?.cancel(),
  };
}
