import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { expoPrinter } from './expoPrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RECEIPT = {
  fileName: 'fis.pdf',
  html: '<p>Fiş</p>',
  pageSize: { width: 595, height: 842 },
  pageMargin: 36,
};

function failPrinting(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

function createRenderedFile() {
  const file = new File(Paths.cache, '5f2c.pdf');
  file.write(new Uint8Array([1, 2, 3]));
  printToFileAsync.mockResolvedValue({ uri: file.uri });
  return file;
}

describe('printDocument', () => {
  it('sets the page size, the margins and a fixed text size', async () => {
    await expoPrinter.printDocument(RECEIPT);

    expect(printAsync).toHaveBeenLastCalledWith({
      html: '<p>Fiş</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('resolves when the preview is closed without printing', async () => {
    failPrinting('ERR_PRINT_INCOMPLETE');

    await expect(expoPrinter.printDocument(RECEIPT)).resolves.toBeUndefined();
  });

  it('rejects when the job fails', async () => {
    failPrinting('ERR_PRINTING_JOB_FAILED');

    await expect(expoPrinter.printDocument(RECEIPT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('sharePdf', () => {
  it('shares the PDF under the document’s file name', async () => {
    createRenderedFile();

    await expoPrinter.sharePdf(RECEIPT);

    expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'fis.pdf').uri, {
      mimeType: 'application/pdf',
    });
  });

  it('deletes the intermediate file', async () => {
    const renderedFile = createRenderedFile();

    await expoPrinter.sharePdf(RECEIPT);

    expect(renderedFile.exists).toBe(false);
  });
});
