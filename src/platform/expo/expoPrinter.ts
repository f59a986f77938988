import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { PrintableDocument, Printer } from '../printer';
import { expoFiles } from './expoFiles';

/** iOS rejects when the preview is closed without printing, which is how a user ends viewing. */
function isPreviewClosed(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

async function printDocument({ html, pageSize }: PrintableDocument): Promise<void> {
  try {
    await printAsync({ html, ...pageSize });
  } catch (error) {
    if (!isPreviewClosed(error)) throw error;
  }
}

async function sharePdf({ fileName, html, pageSize }: PrintableDocument): Promise<void> {
  const file = new File((await printToFileAsync({ html, ...pageSize })).uri);
  const bytes = await file.bytes();
  file.delete();
  await expoFiles.shareFile({ name: fileName, mimeType: 'application/pdf', bytes });
}

export const expoPrinter: Printer = { printDocument, sharePdf };
