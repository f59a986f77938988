/** Runs `--runs` histories, whose seeds count up from `--seed`, and exits 1 on a violation. */
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { startTemporaryServer } from '../../dev/processes';
import { runHistory } from './runHistory';

const PROGRESS_INTERVAL = 100;

const optionsSchema = z.object({
  seed: z.coerce.number().pipe(z.int32().min(0)).default(1),
  runs: z.coerce.number().pipe(z.int32().min(1)).default(100),
});

function parseOptions() {
  const { values } = parseArgs({ options: { seed: { type: 'string' }, runs: { type: 'string' } } });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new RangeError(z.prettifyError(error));
  return data;
}

function printCounts(title, values) {
  const countsByValue = {};
  for (const value of values.toSorted()) countsByValue[value] = (countsByValue[value] ?? 0) + 1;
  console.log(`${title}: ${values.length}`, countsByValue);
}

async function runHistories() {
  const { seed, runs } = parseOptions();
  const { url, stopServer } = await startTemporaryServer();
  const results = [];
  try {
    while (results.length < runs) {
      results.push(await runHistory(url, seed + results.length));
      if (results.length % PROGRESS_INTERVAL === 0) console.log(`${results.length} of ${runs}`);
    }
  } finally {
    await stopServer();
  }

  if (runs === 1) console.log(results[0].history);
  printCounts(
    'Mutations',
    results.flatMap(({ savedNames }) => savedNames),
  );
  printCounts(
    'Rejections',
    results.flatMap(({ rejections }) => rejections),
  );
  printCounts(
    'Flags',
    results.flatMap(({ flagKinds }) => flagKinds),
  );
  console.log(`No violation with the seeds ${seed} to ${seed + runs - 1}.`);
}

runHistories().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
