import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { PrintableDocument, Printer } from '../printer';
import { expoFiles } from './expoFiles';

async function printDocument({ html, pageSize }: PrintableDocument): Promise<void> {
  await printAsync({ html, ...pageSize });
}

async function sharePdf({ fileName, html, pageSize }: PrintableDocument): Promise<void> {
  const file = new File((await printToFileAsync({ html, ...pageSize })).uri);
  const bytes = await file.bytes();
  file.delete();
  await expoFiles.shareFile({ name: fileName, mimeType: 'application/pdf', bytes });
}

export const expoPrinter: Printer = { printDocument, sharePdf };
