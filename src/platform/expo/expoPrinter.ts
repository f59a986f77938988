import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import type { PrintableDocument, Printer } from '../printer';
import { expoFiles } from './expoFiles';

/** iOS rejects when the preview is closed without printing, which is how a user ends viewing. */
function isPreviewClosed(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

function toPrintOptions({ html, pageSize, pageMargin }: PrintableDocument): FilePrintOptions {
  const margins = { top: pageMargin, right: pageMargin, bottom: pageMargin, left: pageMargin };
  // Without `textZoom`, Android scales the page's text by the phone's font size.
  return { html, ...pageSize, margins, textZoom: 100 };
}

async function printDocument(source: PrintableDocument): Promise<void> {
  try {
    await printAsync(toPrintOptions(source));
  } catch (error) {
    if (!isPreviewClosed(error)) throw error;
  }
}

async function sharePdf(source: PrintableDocument): Promise<void> {
  const file = new File((await printToFileAsync(toPrintOptions(source))).uri);
  const bytes = await file.bytes();
  file.delete();
  await expoFiles.shareFile({ name: source.fileName, mimeType: 'application/pdf', bytes });
}

export const expoPrinter: Printer = { printDocument, sharePdf };
