/**
 * Scores the parser on JSON Lines files of commands or numerals, and fails when the share of fully
 * correct examples in any file is below `--min-accuracy`.
 */
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readExamples, scoreExample } from '../speech/scoring.js';

function formatShare(correctCount: number, totalCount: number): string {
  return `${correctCount}/${totalCount} (${((100 * correctCount) / totalCount).toFixed(1)}%)`;
}

/** Prints each mistake and a summary, and returns the accuracy. */
function scoreFile(path: string): number {
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const examples = readExamples(resolve(process.env.INIT_CWD ?? '.', path));
  if (examples.length === 0) throw new Error(`${path} holds no examples`);
  const startTime = performance.now();
  const results = examples.map(scoreExample);
  const meanMs = (performance.now() - startTime) / results.length;

  const mistakes = results.filter(({ differences }) => differences.length > 0);
  for (const { text, differences } of mistakes)
    console.log([`  ${text}`, ...differences].join('\n    '));

  const correctCount = results.length - mistakes.length;
  const intents = results.flatMap(({ isIntentCorrect }) => isIntentCorrect ?? []);
  const intentSummary =
    intents.length > 0
      ? `intent ${formatShare(intents.filter(Boolean).length, intents.length)}, `
      : '';
  console.log(
    `${path}: ${intentSummary}fully correct ${formatShare(correctCount, results.length)}, ${meanMs.toFixed(2)} ms each`,
  );
  return correctCount / results.length;
}

const { values, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: { 'min-accuracy': { type: 'string', default: '1' } },
});
const minAccuracy = Number(values['min-accuracy']);

if (paths.length === 0 || !(minAccuracy >= 0 && minAccuracy <= 1)) {
  console.error('Usage: npm run voice:score -- [--min-accuracy 0..1] FILE...');
  process.exitCode = 2;
} else if (Math.min(...paths.map(scoreFile)) < minAccuracy) {
  console.error(`A file's accuracy is below --min-accuracy ${minAccuracy}`);
  process.exitCode = 1;
}
