import { MAX_IMPORT_BYTES } from '@tezgah/domain';
import type { PickedFile } from '../../platform/files';
import { ImportFileError } from './importFileError';
import type * as CsvReader from './readCsv';
import type * as XlsxReader from './readXlsx';
import type { Table } from './table';

/** Reads a CSV or XLSX file. The inline `require`s keep the libraries out of the app's start-up. */
export async function readTables(file: PickedFile): Promise<Table[]> {
  if (file.byteCount > MAX_IMPORT_BYTES) throw new ImportFileError('too_large');
  if (/\.(csv|tsv|txt)$/i.test(file.name)) {
    const { readCsv }: typeof CsvReader = require('./readCsv');
    return [{ name: file.name, rows: readCsv(await file.readBytes()) }];
  }
  if (/\.xls[xm]$/i.test(file.name)) {
    const { readXlsx }: typeof XlsxReader = require('./readXlsx');
    return readXlsx(await file.readBytes());
  }
  throw new ImportFileError(/\.xls$/i.test(file.name) ? 'xls' : 'unsupported');
}
