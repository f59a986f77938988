/** The level of a microphone that delivers no signal, in dBFS. */
export const NO_SIGNAL_LEVEL = -160;

/** A recording in progress. Either `save` or `discard` ends it and releases the microphone. */
export interface Recording {
  /** `level` is the current loudness in dBFS, from `NO_SIGNAL_LEVEL` to 0. */
  getStatus: () => { level: number; durationMs: number };
  /** Returns the `audioPath` of a file that outlasts restarts and updates of the app. */
  save: () => Promise<string>;
  discard: () => Promise<void>;
}

export interface Recorder {
  /** Asks the user if needed, and returns whether the microphone may be used. */
  requestPermission: () => Promise<boolean>;
  startRecording: () => Promise<Recording>;
  /** Returns the value by which `FormData` uploads the file. Throws `invalid_audio` if it is gone. */
  getUploadPart: (audioPath: string) => Promise<Blob>;
  /** Does nothing if the file is gone. */
  deleteAudio: (audioPath: string) => Promise<void>;
}
