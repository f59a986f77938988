import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { beforeAll, expect, it, vi } from 'vitest';
import { createPrompt } from '../../src/voice/speech/prompt.js';
import { assertRecordingLength } from '../../src/voice/speech/recordingLength.js';
import { WhisperRecognizer } from '../../src/voice/speech/whisperRecognizer.js';

function getPathVariable(name) {
  const path = process.env[name];
  if (!path) throw new Error(`${name} must be set; see docs/assistant.md`);
  return resolve(process.env.INIT_CWD ?? '.', path);
}

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

const modelPath = getPathVariable('SPEECH_TEST_MODEL');
const recording = await readFile(getPathVariable('SPEECH_TEST_AUDIO'));
const port = await findFreePort();
const baseUrl = `http://127.0.0.1:${port}`;
const recognizer = new WhisperRecognizer({
  url: `${baseUrl}/inference`,
  timeoutMs: 100_000,
  concurrency: 1,
  maxQueueLength: 0,
});
let workingDirectory;

function transcribeBytes(bytes, language: 'tr' | 'en' = 'tr') {
  const prompt = createPrompt(language, ['Şükrü Çağlayan']);
  return recognizer.transcribeAudio({ audio: new Blob([bytes]), language, prompt });
}

beforeAll(async () => {
  workingDirectory = await mkdtemp(join(tmpdir(), 'whisper-server-'));
  return () => rm(workingDirectory, { recursive: true });
});

beforeAll(async () => {
  const options = [
    '--model',
    modelPath,
    '--host',
    '127.0.0.1',
    '--port',
    String(port),
    '--convert',
  ];
  const speedOptions = ['--audio-ctx', '64', '--threads', '1'];
  const whisperServer = spawn('whisper-server', [...options, ...speedOptions], {
    cwd: workingDirectory,
    stdio: 'ignore',
  });
  await once(whisperServer, 'spawn');
  return () => whisperServer.kill();
});

beforeAll(async () => {
  await vi.waitFor(() => fetch(`${baseUrl}/health`), { timeout: 50_000 });
});

it.each(['tr', 'en'] as const)('gets a transcript of an m4a recording in %s', async (language) => {
  expect(await transcribeBytes(recording, language)).toBeTypeOf('string');
});

it('reports bytes that are not audio as invalid_audio', async () => {
  await expect(transcribeBytes('not audio')).rejects.toMatchObject({ code: 'invalid_audio' });
});

it('gets a transcript after a failed request', async () => {
  await expect(transcribeBytes('not audio')).rejects.toThrow('failed');

  expect(await transcribeBytes(recording)).toBeTypeOf('string');
});

it('leaves no transcribed recording on the recogniser’s disk', async () => {
  const filesBefore = await readdir(workingDirectory);

  await transcribeBytes(recording);

  expect(await readdir(workingDirectory)).toEqual(filesBefore);
});

it('finds a real m4a recording within the length limit', () => {
  expect(() => assertRecordingLength(recording)).not.toThrow();
});
