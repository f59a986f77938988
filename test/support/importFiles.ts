import writeXlsxFile from 'write-excel-file/universal-single-thread';
import { loadExistencePredicate } from '../../src/spreadsheets/import/importRecord';
import { chooseTable, detectMapping } from '../../src/spreadsheets/import/mapping';
import { planImport } from '../../src/spreadsheets/import/planImport';
import { readTables } from '../../src/spreadsheets/import/readTables';
import { saveRecords } from '../../src/spreadsheets/import/saveRecords';

export function toPickedFile({ name, bytes }) {
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createCsvFile(lines) {
  return toPickedFile({ name: 'liste.csv', bytes: new TextEncoder().encode(lines.join('\n')) });
}

export async function createXlsxFile(rows) {
  const bytes = new Uint8Array(await writeXlsxFile(rows).toArrayBuffer());
  return toPickedFile({ name: 'liste.xlsx', bytes });
}

/** Plans the import of `file`, by default into an empty shop. */
export async function planFile(kind, file, options = {}) {
  const mapping = detectMapping(kind, chooseTable(kind, await readTables(file)));
  return planImport(mapping, { isExisting: () => false, pricesIncludeVat: false, ...options });
}

/** Imports `file` into the shop of `workspace`, as the Import screen does, and returns the plan. */
export async function importFile({ workspace }, kind, file) {
  const isExisting = await workspace.database.read((executor) =>
    loadExistencePredicate(executor, kind),
  );
  const plan = await planFile(kind, file, { isExisting });
  await saveRecords(plan.records, {
    saveMutations: (drafts) => workspace.saveMutations(drafts),
    onProgress: () => {},
  });
  return plan;
}
