import { MAX_IMPORT_BYTES } from '@tezgah/domain';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { ImportFileError } from './importFileError';
import type { Table } from './table';

const MAX_UNPACKED_BYTES = 10 * MAX_IMPORT_BYTES;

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
function convertErrorCellsToText(xml: Uint8Array): Uint8Array {
  return strToU8(strFromU8(xml).replace(/ t="e"(?=[^<>]*>)/g, ' t="str"'));
}

/** The library inflates a large entry in a `Worker`, which Hermes lacks, so none is compressed. */
function repackWorkbook(bytes: Uint8Array): Uint8Array {
  const entries = Object.entries(unpackXmlFiles(bytes)).map(([path, xml]) => [
    path,
    path.includes('worksheets/') ? convertErrorCellsToText(xml) : xml,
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
