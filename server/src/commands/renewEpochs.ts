import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createValidationError } from '../http/validation.js';
import { renewEpochs } from '../restore/renewEpochs.js';
import { epochRenewalSchema } from '../restore/restore.dto.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (executor) => {
  const { values } = parseArgs({
    options: { skip: { type: 'string' }, 'last-numbers': { type: 'string' } },
  });
  const filePath = values['last-numbers'];
  const { data: renewal, error } = epochRenewalSchema.safeParse({
    skipCount: values.skip,
    lastNumbers: filePath && JSON.parse(await readFile(filePath, 'utf8')),
  });
  if (error) throw createValidationError(error.issues);

  const businessCount = await renewEpochs(executor, renewal);
  return `Businesses with a new epoch: ${businessCount}. Counters with no stated number skipped ${renewal.skipCount}.`;
});
