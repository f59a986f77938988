import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, PickedFile, SharedFile, StreamedFile } from '../files';

/** Any type can be picked, because phones report spreadsheets under many MIME types. */
async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}

async function shareStreamedFile({ name, mimeType, writeContent }: StreamedFile): Promise<void> {
  // `name` can hold a customer's name, which must not become a path.
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-').slice(-100));
  file.create({ overwrite: true });
  try {
    await writeContent((chunk) => file.write(chunk, { append: true }));
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}

function shareFile({ bytes, ...file }: SharedFile): Promise<void> {
  return shareStreamedFile({ ...file, writeContent: async (writeChunk) => writeChunk(bytes) });
}

export const expoFiles: Files = { pickFile, shareFile, shareStreamedFile };
