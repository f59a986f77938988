import { sumBy } from '@tezgah/domain';
import type { SharedFile, StreamedFile } from './files';

/** Holds the whole of a streamed file in memory. */
export async function collectFile({ writeContent, ...file }: StreamedFile): Promise<SharedFile> {
  const chunks: Uint8Array[] = [];
  await writeContent((chunk) => chunks.push(chunk));
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return { ...file, bytes };
}
