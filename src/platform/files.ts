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

export interface Files {
  /** Returns null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the system's share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
}
