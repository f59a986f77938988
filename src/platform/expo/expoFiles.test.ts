import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoFiles } from './expoFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);

describe('pickFile', () => {
  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFiles.pickFile()).toBeNull();
  });

  it('reads the cached copy under the original name', async () => {
    const cachedFile = new File(Paths.cache, '5f2c.xlsx');
    cachedFile.write(BYTES);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: cachedFile.uri, name: 'Stok.xlsx' }] });

    const file = await expoFiles.pickFile();

    expect(file).toMatchObject({ name: 'Stok.xlsx', byteCount: 3 });
    expect(await file.readBytes()).toEqual(BYTES);
  });
});

describe('shareFile', () => {
  it('shares the newest bytes of a name that was shared before', async () => {
    const file = { name: 'stok.csv', mimeType: 'text/csv' };
    await expoFiles.shareFile({ ...file, bytes: new Uint8Array([9, 9, 9, 9]) });

    await expoFiles.shareFile({ ...file, bytes: BYTES });

    expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(BYTES);
  });

  it('keeps a name with slashes inside the cache directory', async () => {
    await expoFiles.shareFile({ name: 'Ali / Veli.csv', mimeType: 'text/csv', bytes: BYTES });

    expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'Ali-Veli.csv').uri, {
      mimeType: 'text/csv',
    });
  });
});

describe('shareStreamedFile', () => {
  const file = { name: 'kayitlar.xlsx', mimeType: 'application/zip' };

  it('shares the chunks in order', async () => {
    await expoFiles.shareStreamedFile({
      ...file,
      writeContent: async (writeChunk) => {
        writeChunk(Uint8Array.of(1, 2));
        writeChunk(Uint8Array.of(3));
      },
    });

    expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(BYTES);
  });

  it('deletes a file whose content fails', async () => {
    const writeContent = () => Promise.reject(new Error('no content'));

    await expect(expoFiles.shareStreamedFile({ ...file, writeContent })).rejects.toThrow(
      'no content',
    );

    expect(new File(Paths.cache, file.name).exists).toBe(false);
  });
});
