import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { AppError } from '../../errors';
import { NO_SIGNAL_LEVEL, type Recorder, type Recording } from '../recorder';

/** Whisper works on 16 kHz mono. A minute of it takes 240 kB as AAC. */
const SPEECH_FORMAT = { sampleRate: 16_000, numberOfChannels: 1, bitRate: 32_000 };

/** `audioPath` is relative, because iOS moves the document directory when it updates the app. */
function getAudioFile(audioPath: string): File {
  return new File(Paths.document, audioPath);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

function createAudioRecorder(): AudioRecorder {
  const { extension, ios, android } = RecordingPresets.HIGH_QUALITY;
  // The native constructor reads the platform's options from the top level.
  return new AudioModule.AudioRecorder({
    extension,
    ...(Platform.OS === 'ios' ? ios : android),
    ...SPEECH_FORMAT,
    isMeteringEnabled: true,
  });
}

async function releaseMicrophone(audioRecorder: AudioRecorder): Promise<void> {
  audioRecorder.release();
  await setAudioModeAsync({ allowsRecording: false });
}

/** Returns the recorded file, which is in the cache directory. */
async function stopRecording(audioRecorder: AudioRecorder): Promise<File> {
  try {
    await audioRecorder.stop();
    if (!audioRecorder.uri) throw new AppError('invalid_audio', 'the recorder has no uri');
    return new File(audioRecorder.uri);
  } finally {
    await releaseMicrophone(audioRecorder);
  }
}

async function startRecording(): Promise<Recording> {
  // iOS refuses `allowsRecording` without `playsInSilentMode`.
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const audioRecorder = createAudioRecorder();
  try {
    await audioRecorder.prepareToRecordAsync();
    audioRecorder.record();
  } catch (error) {
    await releaseMicrophone(audioRecorder);
    throw error;
  }

  return {
    getStatus: () => {
      const { metering = NO_SIGNAL_LEVEL, durationMillis } = audioRecorder.getStatus();
      return { level: metering, durationMs: durationMillis };
    },
    save: async () => {
      const file = await stopRecording(audioRecorder);
      await file.move(getAudioFile(file.name));
      return file.name;
    },
    discard: async () => deleteFile(await stopRecording(audioRecorder)),
  };
}

async function getUploadPart(audioPath: string): Promise<Blob> {
  const { exists, uri } = getAudioFile(audioPath);
  // React Native would report a missing file as a network error.
  if (!exists) throw new AppError('invalid_audio', `audioPath ${audioPath} does not exist`);
  // React Native's `FormData` takes this descriptor where the standard one takes a `Blob`.
  return { uri, name: audioPath, type: 'audio/mp4' } as unknown as Blob;
}

export const expoRecorder: Recorder = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  startRecording,
  getUploadPart,
  deleteAudio: async (audioPath) => deleteFile(getAudioFile(audioPath)),
};
