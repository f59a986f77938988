import { collectFile } from '../../src/platform/collectFile';
import type { Files, PickedFile, SharedFile } from '../../src/platform/files';
import type { PrintableDocument, Printer } from '../../src/platform/printer';

async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

async function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Downloads the HTML that a phone would turn into a PDF. */
function downloadDocument({ fileName, html }: PrintableDocument): Promise<void> {
  return downloadFile({
    name: `${fileName}.html`,
    mimeType: 'text/html',
    bytes: new TextEncoder().encode(html),
  });
}

export const browserFiles: Files = {
  pickFile,
  shareFile: downloadFile,
  shareStreamedFile: async (file) => downloadFile(await collectFile(file)),
};
export const browserPrinter: Printer = {
  printDocument: downloadDocument,
  sharePdf: downloadDocument,
};
