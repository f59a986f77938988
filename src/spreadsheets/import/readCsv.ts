import { parse } from 'papaparse';
import { HEADER_SEARCH_ROW_COUNT, IMPORT_KINDS, findHeaderRow } from './headers';
import { ImportFileError } from './importFileError';
import { findMaxBy } from './findMaxBy';
import { countColumns } from './table';
import { assertTableSize, MAX_COLUMN_COUNT, MAX_TABLE_ROW_COUNT } from './tableSize';

/** The empty string leaves the choice to Papa Parse. */
const DELIMITERS = ['', ';', ',', '\t'];

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportFileError('not_utf8', { cause });
  }
}

function countKnownHeaders(text: string, delimiter: string): number {
  const { data } = parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
  const rows = data.map((cells) => cells.slice(0, MAX_COLUMN_COUNT));
  return Math.max(...IMPORT_KINDS.map((kind) => findHeaderRow(kind, rows)?.fieldCount ?? 0));
}

export function readCsv(bytes: Uint8Array): string[][] {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  // Title rows and decimal commas mislead a guess from the shape of the rows, so the headers decide.
  const delimiter = findMaxBy(DELIMITERS, (candidate) => countKnownHeaders(text, candidate));
  const { data, errors } = parse<string[]>(text, { delimiter, preview: MAX_TABLE_ROW_COUNT + 1 });
  assertTableSize(data.length, countColumns(data));
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new ImportFileError('unbalanced_quote', { rowNumber: (quoteError.row ?? 0) + 1 });
  }
  return data;
}
