import { MAX_IMPORT_BYTES } from '@tezgah/domain';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { toColumnIndex } from '../columnLetters';
import { ImportFileError } from './importFileError';
import type { Table } from './table';
import { assertTableSize } from './tableSize';

const MAX_UNPACKED_BYTES = 10 * MAX_IMPORT_BYTES;

/** The address of a row or a cell, and the slash that closes an empty one. */
const ADDRESS = / r="([A-Z]*)(\d+)"[^<>]{0,300}?(\/?)>/g;

function unpackXmlFiles(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      byteCount += originalSize;
      if (byteCount > MAX_UNPACKED_BYTES) throw new ImportFileError('too_large');
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** The library reads `#N/A` as an empty cell, which would import as 0; as text it is reported. */
function convertErrorCellsToText(xml: string): string {
  return xml.replace(/ t="e"(?=[^<>]{0,300}>)/g, ' t="str"');
}

/** The library allocates every row, and every cell above and to the left of a filled one. */
function assertWorksheetSize(xml: string): void {
  let columnCount = 0;
  for (const [, columnLetters = '', rowNumber, closingSlash] of xml.matchAll(ADDRESS)) {
    const isFilledCell = columnLetters !== '' && closingSlash === '';
    if (isFilledCell) columnCount = Math.max(columnCount, toColumnIndex(columnLetters) + 1);
    assertTableSize(Number(rowNumber), isFilledCell ? columnCount : 0);
  }
}

function prepareWorksheet(bytes: Uint8Array): Uint8Array {
  const xml = strFromU8(bytes);
  assertWorksheetSize(xml);
  return strToU8(convertErrorCellsToText(xml));
}

/** The library inflates a large entry in a `Worker`, which Hermes lacks, so none is compressed. */
function repackWorkbook(bytes: Uint8Array): Uint8Array {
  const entries = Object.entries(unpackXmlFiles(bytes)).map(([path, xml]) => [
    path,
    path.includes('worksheets/') ? prepareWorksheet(xml) : xml,
  ]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

export async function readXlsx(bytes: Uint8Array): Promise<Table[]> {
  try {
    const sheets = await readXlsxFile(repackWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (cause) {
    throw cause instanceof ImportFileError ? cause : new ImportFileError('damaged', { cause });
  }
}
