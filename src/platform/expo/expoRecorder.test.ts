import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { expoRecorder } from './expoRecorder';

const mockFileUris = new Set();
const mockAudioRecorder = {
  uri: 'file:///cache/recording-1.m4a',
  prepareToRecordAsync: jest.fn(async () => mockFileUris.add(mockAudioRecorder.uri)),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
  getStatus: () => ({ durationMillis: 300 }),
};

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn(() => mockAudioRecorder) },
  setAudioModeAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockFileUris.has(this.uri);
    }
    delete() {
      mockFileUris.delete(this.uri);
    }
    async move(destination) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris.clear();
});

it('records metered 16 kHz mono AAC', async () => {
  await expoRecorder.startRecording();

  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    outputFormat: 'aac ',
    sampleRate: 16_000,
    numberOfChannels: 1,
    isMeteringEnabled: true,
  });
});

it('reports no signal while the recorder has no level', async () => {
  const recording = await expoRecorder.startRecording();

  expect(recording.getStatus()).toEqual({ level: -160, durationMs: 300 });
});

it('uploads a saved recording by its URI in the document directory', async () => {
  const audioPath = await (await expoRecorder.startRecording()).save();

  expect(await expoRecorder.getUploadPart(audioPath)).toEqual({
    uri: 'file:///documents/recording-1.m4a',
    name: 'recording-1.m4a',
    type: 'audio/mp4',
  });
});

it('leaves no file of a discarded recording', async () => {
  await (await expoRecorder.startRecording()).discard();

  expect(mockFileUris.size).toBe(0);
});

it.each(['save', 'discard'])('releases the microphone on %s', async (method) => {
  await (await expoRecorder.startRecording())[method]();

  expect(mockAudioRecorder.release).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});

it('releases the microphone when the recording cannot start', async () => {
  mockAudioRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('microphone in use'));

  await expect(expoRecorder.startRecording()).rejects.toThrow('microphone in use');
  expect(mockAudioRecorder.release).toHaveBeenCalledTimes(1);
});

it('reports a missing file as invalid audio', async () => {
  await expect(expoRecorder.getUploadPart('missing.m4a')).rejects.toMatchObject({
    code: 'invalid_audio',
  });
});
