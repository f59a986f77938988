/**
 * Prints, as JSON, the mutations that importing a file into an empty shop would save. Whatever is
 * not imported is named on standard error. The exit code is 1 if the file or a row has a problem.
 */
import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { setLanguage } from '../src/i18n';
import { IMPORT_KINDS, type ImportKind } from '../src/spreadsheets/import/headers';
import { formatImportFileError, ImportFileError } from '../src/spreadsheets/import/importFileError';
import { toMutationDrafts } from '../src/spreadsheets/import/importRecord';
import { chooseTable, detectMapping } from '../src/spreadsheets/import/mapping';
import {
  formatIgnoredData,
  formatMappingError,
  formatNoticeLocation,
} from '../src/spreadsheets/import/notices';
import { planImport } from '../src/spreadsheets/import/planImport';
import { readTables } from '../src/spreadsheets/import/readTables';

const EXIT_CODES = { success: 0, invalidFile: 1, invalidArguments: 2 };

let idCount = 0;

/** Sequential ids make the output of two runs comparable. */
function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-7000-8000-${String(idCount).padStart(12, '0')}`;
}

async function printPreview(kind: ImportKind, filePath: string): Promise<number> {
  const tables = await readTables({
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  const mapping = detectMapping(kind, chooseTable(kind, tables));
  const plan = await planImport(mapping, { isExisting: () => false, pricesIncludeVat: false });
  const drafts = plan.records.flatMap((record) => toMutationDrafts(record, createSequentialId));
  console.log(JSON.stringify(drafts, null, 2));

  const mappingError = formatMappingError(mapping);
  const rowMessages = [...plan.problems, ...plan.skippedRows].map(
    (notice) => `${formatNoticeLocation(notice)}: ${notice.message}`,
  );
  for (const message of [mappingError, ...rowMessages, formatIgnoredData(mapping, tables)]) {
    if (message) console.error(message);
  }
  return mappingError || plan.problems.length > 0 ? EXIT_CODES.invalidFile : EXIT_CODES.success;
}

async function runCommand([kindName, fileName]: string[]): Promise<number> {
  const kind = IMPORT_KINDS.find((name) => name === kindName);
  if (!kind || !fileName) {
    console.error('Usage: npm run import:preview -- customers|stock FILE');
    return EXIT_CODES.invalidArguments;
  }
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  if (!existsSync(filePath)) {
    console.error(`FILE does not exist: ${filePath}`);
    return EXIT_CODES.invalidArguments;
  }

  await setLanguage('en');
  try {
    return await printPreview(kind, filePath);
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    console.error(formatImportFileError(error));
    return EXIT_CODES.invalidFile;
  }
}

void runCommand(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
