import { AppError } from '../../src/errors';
import { createId } from '../../src/platform/createId';
import { NO_SIGNAL_LEVEL, type Recorder, type Recording } from '../../src/platform/recorder';

const CACHE_NAME = 'recordings';

const SIMULATED_SENTENCE_SECONDS = 3;
const SIMULATED_SENTENCE_GAINS = [0, 0, 0, 0.3, 0.08, 0.5, 0.2, 0.03, 0.4, 0.6, 0.05, 0.3, 0.1, 0];

/** Returns null on a computer that has no microphone. */
async function openMicrophone(): Promise<MediaStream | null> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!devices.some(({ kind }) => kind === 'audioinput')) return null;
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

/** Returns a tone with the loudness of a spoken sentence. */
function simulateSentence(context: AudioContext): AudioNode {
  const oscillator = new OscillatorNode(context);
  const envelope = new GainNode(context, { gain: 0 });
  envelope.gain.setValueCurveAtTime(SIMULATED_SENTENCE_GAINS, 0, SIMULATED_SENTENCE_SECONDS);
  oscillator.start();
  return oscillator.connect(envelope);
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.max(NO_SIGNAL_LEVEL, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

async function requestPermission(): Promise<boolean> {
  try {
    for (const track of (await openMicrophone())?.getTracks() ?? []) track.stop();
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
    throw error;
  }
}

async function startRecording(): Promise<Recording> {
  const microphone = await openMicrophone();
  const context = new AudioContext();
  const source = microphone
    ? context.createMediaStreamSource(microphone)
    : simulateSentence(context);
  const analyser = new AnalyserNode(context);
  const destination = context.createMediaStreamDestination();
  source.connect(analyser).connect(destination);

  const mediaRecorder = new MediaRecorder(destination.stream);
  const audio = new Promise<Blob>((resolve) => {
    mediaRecorder.addEventListener('dataavailable', ({ data }) => resolve(data));
  });
  mediaRecorder.start();

  async function stopRecording(): Promise<void> {
    mediaRecorder.stop();
    for (const track of microphone?.getTracks() ?? []) track.stop();
    await context.close();
  }

  return {
    getStatus: () => ({ level: measureLevel(analyser), durationMs: context.currentTime * 1000 }),
    save: async () => {
      await stopRecording();
      const audioPath = `/${createId()}.webm`;
      await (await caches.open(CACHE_NAME)).put(audioPath, new Response(await audio));
      return audioPath;
    },
    discard: stopRecording,
  };
}

/** Records the computer's microphone, or a simulated sentence if it has none. */
export const browserRecorder: Recorder = {
  requestPermission,
  startRecording,
  getUploadPart: async (audioPath) => {
    const response = await caches.match(audioPath);
    if (!response) throw new AppError('invalid_audio', `audioPath ${audioPath} does not exist`);
    return response.blob();
  },
  deleteAudio: async (audioPath) => {
    await (await caches.open(CACHE_NAME)).delete(audioPath);
  },
};
