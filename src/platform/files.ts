export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export type ChunkWriter = (chunk: Uint8Array) => void;

/** A file that may be too large for memory. */
export interface StreamedFile extends Omit<SharedFile, 'bytes'> {
  writeContent: (writeChunk: ChunkWriter) => Promise<void>;
}

export interface Files {
  /** Returns null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the system's share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the share sheet once `writeContent` has succeeded. */
  shareStreamedFile: (file: StreamedFile) => Promise<void>;
}
