import { containsSpeech, shouldStopRecording } from './silenceDetector.model';

function createLevels(seconds, level, offsets) {
  return Array.from(
    { length: seconds * 10 },
    (_value, index) => level + offsets[index % offsets.length],
  );
}

const createNoise = (seconds, level) => createLevels(seconds, level, [0, 2, -1, 1, -2]);
const createSpeech = (seconds, level) => createLevels(seconds, level, [-12, -2, 0, -3, -1]);

/** Feeds `levels` in one by one, and returns when the recording stops. */
function findStopTimeMs(levels) {
  const stopIndex = levels.findIndex((_level, index) =>
    shouldStopRecording({ levels: levels.slice(0, index + 1), durationMs: (index + 1) * 100 }),
  );
  return (stopIndex + 1) * 100;
}

describe('containsSpeech', () => {
  it.each([
    ['no samples', []],
    ['a quiet room', createNoise(3, -60)],
    ['a loud fan', createNoise(3, -25)],
    ['a fan after the microphone’s start-up', [-160, -160, -160, ...createNoise(3, -25)]],
    ['a dropped tool', [...createNoise(1, -60), -5, -20, ...createNoise(1, -60)]],
  ])('finds none in %s', (_title, levels) => {
    expect(containsSpeech(levels)).toBe(false);
  });

  it.each([
    ['over a loud fan', [...createNoise(1, -25), ...createSpeech(1, -12)]],
    ['from the first sample on', createSpeech(2, -15)],
  ])('finds speech %s', (_title, levels) => {
    expect(containsSpeech(levels)).toBe(true);
  });
});

describe('shouldStopRecording', () => {
  it.each([
    ['a quiet room', createNoise(1, -60), createNoise(5, -60)],
    ['a noisy shop', createNoise(1, -28), createNoise(5, -28)],
    ['distant talk', createNoise(1, -55), createSpeech(5, -38)],
    ['a compressor that starts meanwhile', createNoise(1, -60), createNoise(5, -22)],
  ])('stops 2 s after a sentence, with %s', (_title, levelsBefore, levelsAfter) => {
    expect(findStopTimeMs([...levelsBefore, ...createSpeech(3, -12), ...levelsAfter])).toBe(6000);
  });

  it('waits through a pause of 1.5 s', () => {
    const phrase = [...createNoise(1.5, -50), ...createSpeech(2, -15)];

    expect(findStopTimeMs([...phrase, ...phrase, ...createNoise(5, -50)])).toBe(9000);
  });

  it('stops after 10 s with no speech', () => {
    expect(findStopTimeMs(createNoise(20, -40))).toBe(10_000);
  });

  it('stops continuous speech at 60 s', () => {
    expect(findStopTimeMs(createSpeech(70, -15))).toBe(60_000);
  });
});
