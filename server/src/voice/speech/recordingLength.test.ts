import { expect, it } from 'vitest';
import { assertRecordingLength } from './recordingLength.js';

function createM4a(seconds: number) {
  const movieHeader = Buffer.alloc(24);
  movieHeader.write('mvhd');
  movieHeader.writeUInt32BE(1000, 16);
  movieHeader.writeUInt32BE(seconds * 1000, 20);
  return Buffer.concat([Buffer.from('\0\0\0\0ftypM4A '), movieHeader]);
}

function createWav(seconds: number) {
  const audio = Buffer.alloc(44 + seconds * 8000);
  audio.write('RIFF\0\0\0\0WAVEfmt ');
  audio.writeUInt32LE(8000, 28);
  return audio;
}

it('accepts a recording that was stopped just past the limit', () => {
  expect(() => assertRecordingLength(createM4a(60.5))).not.toThrow();
});

it.each([
  ['m4a', createM4a(75)],
  ['WAV', createWav(75)],
])('refuses a %s recording of 75 s and names the limit', (_format, audio) => {
  expect(() => assertRecordingLength(audio)).toThrow('audio lasts 75 s; the limit is 60 s');
});

it('refuses an empty recording', () => {
  expect(() => assertRecordingLength(Buffer.alloc(0))).toThrow('audio has 0 bytes');
});

it('leaves a truncated header for the recogniser to judge', () => {
  expect(() => assertRecordingLength(createM4a(75).subarray(0, 20))).not.toThrow();
});
