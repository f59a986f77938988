import { sumBy } from '@tezgah/domain';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { SharedFile } from '../../platform/files';
import {
  createSheetEnd,
  createSheetStart,
  createWorkbookFiles,
  getSheetPath,
  toRowsXml,
  XLSX_MIME_TYPE,
  type Cell,
  type SheetSummary,
} from './spreadsheetXml';

const SHEET_NAME_PATTERN = /^[^[\]:*?/\\]{1,31}$/;

/**
 * Level 3 takes a tenth longer than level 1, for a tenth fewer bytes. Each open sheet has a hash
 * table, which takes 128 KB at `mem` 4 and 2 MB by default.
 */
const COMPRESSION_OPTIONS = { level: 3, mem: 4 } as const;

export interface Sheet {
  name: string;
  /** In characters. */
  columnWidths: number[];
  header: Cell[];
  rows: Cell[][];
}

interface OpenSheet extends SheetSummary {
  stream: ZipDeflate;
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function collectChunks(archive: Zip): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  return new Promise((resolve, reject) => {
    archive.ondata = (error, chunk, isFinal) => {
      if (error) return reject(error);
      chunks.push(chunk);
      if (isFinal) resolve(chunks);
    };
  });
}

/**
 * Compresses rows as they are added, and keeps only the compressed bytes. write-excel-file keeps
 * every cell until the end, which takes more memory for one year's records than a phone has free.
 */
export class XlsxWriter {
  private readonly sheets: OpenSheet[] = [];
  private readonly archive = new Zip();
  private readonly output = collectChunks(this.archive);

  /** The first call with a sheet's name sets its header and widths; later ones only add rows. */
  appendRows(sheet: Sheet): void {
    const openSheet = this.sheets.find(({ name }) => name === sheet.name) ?? this.openSheet(sheet);
    openSheet.stream.push(strToU8(toRowsXml(sheet.rows, openSheet.rowCount + 1)));
    openSheet.rowCount += sheet.rows.length;
  }

  /** Ends the workbook and returns it as the file `${name}.xlsx`. */
  async finishFile(name: string): Promise<SharedFile> {
    for (const sheet of this.sheets) sheet.stream.push(strToU8(createSheetEnd(sheet)), true);
    for (const [path, xml] of Object.entries(createWorkbookFiles(this.sheets))) {
      this.openStream(path).push(strToU8(xml), true);
    }
    this.archive.end();
    const bytes = concatenateBytes(await this.output);
    return { name: `${name}.xlsx`, mimeType: XLSX_MIME_TYPE, bytes };
  }

  private openSheet({ name, columnWidths, header }: Sheet): OpenSheet {
    if (!SHEET_NAME_PATTERN.test(name)) {
      throw new RangeError(`name must match ${SHEET_NAME_PATTERN.source}; received ${name}`);
    }
    const sheetId = this.sheets.length + 1;
    const stream = this.openStream(`xl/${getSheetPath(sheetId)}`);
    stream.push(strToU8(createSheetStart(columnWidths) + toRowsXml([header], 1)));
    const sheet = { sheetId, name, stream, columnCount: header.length, rowCount: 1 };
    this.sheets.push(sheet);
    return sheet;
  }

  private openStream(path: string): ZipDeflate {
    const stream = new ZipDeflate(path, COMPRESSION_OPTIONS);
    this.archive.add(stream);
    return stream;
  }
}
