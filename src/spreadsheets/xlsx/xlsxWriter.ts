import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { ChunkWriter, StreamedFile } from '../../platform/files';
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

/**
 * Compresses rows as they are added, and keeps none. write-excel-file keeps every cell until the
 * end, which takes more memory for one year's records than a phone has free.
 */
export class XlsxWriter {
  private readonly sheets: OpenSheet[] = [];
  private endedSheetCount = 0;
  /** fflate also emits chunks from microtasks, where nobody would catch a failure to write them. */
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly archive = new Zip();
  private readonly archiveEnd = new Promise<void>((resolve, reject) => {
    this.archive.ondata = (error, chunk, isFinal) => {
      if (error) return reject(error);
      this.pendingChunks.push(chunk);
      if (isFinal) resolve();
    };
  });

  constructor(private readonly writeChunk: ChunkWriter) {}

  /** The first call with a sheet's name sets its header and widths; later ones only add rows. */
  appendRows(sheet: Sheet): void {
    const openSheet = this.sheets.find(({ name }) => name === sheet.name) ?? this.openSheet(sheet);
    openSheet.stream.push(strToU8(toRowsXml(sheet.rows, openSheet.rowCount + 1)));
    openSheet.rowCount += sheet.rows.length;
    this.writePendingChunks();
  }

  /** Ends the open sheets. A sheet's bytes wait in memory until every sheet before it has ended. */
  endSheets(): void {
    for (const sheet of this.sheets.slice(this.endedSheetCount)) {
      sheet.stream.push(strToU8(createSheetEnd(sheet)), true);
    }
    this.endedSheetCount = this.sheets.length;
  }

  async endWorkbook(): Promise<void> {
    this.endSheets();
    for (const [path, xml] of Object.entries(createWorkbookFiles(this.sheets))) {
      this.openStream(path).push(strToU8(xml), true);
    }
    this.archive.end();
    await this.archiveEnd;
    this.writePendingChunks();
  }

  private writePendingChunks(): void {
    for (const chunk of this.pendingChunks.splice(0)) this.writeChunk(chunk);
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

/** Returns the file `${name}.xlsx`, whose sheets `writeSheets` adds when its content is written. */
export function createXlsxFile(
  name: string,
  writeSheets: (writer: XlsxWriter) => Promise<void>,
): StreamedFile {
  async function writeContent(writeChunk: ChunkWriter): Promise<void> {
    const writer = new XlsxWriter(writeChunk);
    await writeSheets(writer);
    await writer.endWorkbook();
  }
  return { name: `${name}.xlsx`, mimeType: XLSX_MIME_TYPE, writeContent };
}
