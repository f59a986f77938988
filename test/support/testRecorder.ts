import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';

const ROOM_LEVEL = -60;
const SENTENCE_LEVELS = [ROOM_LEVEL, ROOM_LEVEL, ROOM_LEVEL, -20, -12, -18];

/**
 * A microphone that hears its `sentence` in every recording. The audio is that sentence as text,
 * which the test server's recogniser returns as the transcript.
 */
export function createTestRecorder() {
  const recorder = {
    sentence: '',
    isRecording: false,
    audioByPath: new Map(),
    requestPermission: jest.fn(async () => true),
    startRecording: async () => {
      const levels = recorder.sentence ? [...SENTENCE_LEVELS] : [];
      const startMs = Date.now();
      recorder.isRecording = true;
      return {
        getStatus: () => ({
          level: levels.shift() ?? ROOM_LEVEL,
          durationMs: Date.now() - startMs,
        }),
        save: async () => {
          const audioPath = `${randomUUID()}.m4a`;
          recorder.audioByPath.set(audioPath, recorder.sentence);
          recorder.isRecording = false;
          return audioPath;
        },
        discard: async () => {
          recorder.isRecording = false;
        },
      };
    },
    getUploadPart: async (audioPath) => new Blob([recorder.audioByPath.get(audioPath)]),
    deleteAudio: async (audioPath) => void recorder.audioByPath.delete(audioPath),
  };
  return recorder;
}
