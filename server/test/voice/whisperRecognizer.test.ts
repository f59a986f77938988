import { expect, it, onTestFinished } from 'vitest';
import { startFakeWhisperServer } from '../../dev/speech/fakeWhisperServer.js';
import { WhisperRecognizer } from '../../src/voice/speech/whisperRecognizer.js';

const REQUEST = { audio: new Blob(['audio']), language: 'tr', prompt: '' } as const;

async function createRecognizer(createReply, overrides = {}) {
  const { url, close } = await startFakeWhisperServer(createReply);
  onTestFinished(close);
  return new WhisperRecognizer({
    url,
    timeoutMs: 30_000,
    concurrency: 1,
    maxQueueLength: 0,
    ...overrides,
  });
}

it('sends every field, even an empty prompt', async () => {
  const recognizer = await createRecognizer(async (form) => ({ text: [...form.keys()].join(' ') }));

  expect(await recognizer.transcribeAudio(REQUEST)).toBe('file language prompt response_format');
});

it.each([
  ['FFmpeg conversion failed.', 'invalid_audio'],
  ['failed to read audio data', 'invalid_audio'],
  ['failed to process audio', 'speech_unavailable'],
])('reports the error "%s" as %s', async (error, code) => {
  const recognizer = await createRecognizer(async () => ({ error }));

  await expect(recognizer.transcribeAudio(REQUEST)).rejects.toMatchObject({ code });
});

it('reports a reply that is not JSON as speech_unavailable', async () => {
  const recognizer = await createRecognizer(() => Promise.reject(new Error('out of memory')));

  await expect(recognizer.transcribeAudio(REQUEST)).rejects.toMatchObject({
    code: 'speech_unavailable',
  });
});

it('reports a timeout as speech_unavailable', async () => {
  const recognizer = await createRecognizer(() => new Promise(() => {}), { timeoutMs: 20 });

  await expect(recognizer.transcribeAudio(REQUEST)).rejects.toMatchObject({
    code: 'speech_unavailable',
    cause: { name: 'TimeoutError' },
  });
});

it('reports a full queue as speech_unavailable', async () => {
  const recognizer = await createRecognizer(async () => ({ text: 'ciro' }));

  const results = await Promise.allSettled([
    recognizer.transcribeAudio(REQUEST),
    recognizer.transcribeAudio(REQUEST),
  ]);

  expect(results).toMatchObject([{ value: 'ciro' }, { reason: { code: 'speech_unavailable' } }]);
});
