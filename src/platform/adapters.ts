import { createContext, use, type ComponentType, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { Camera } from './camera';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { Printer } from './printer';
import type { Recorder } from './recorder';
import type { Sqlite } from './sqlite';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface Links {
  /** Throws `link_unavailable` when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

export type HapticKind = 'success' | 'error' | 'selection';

/** The device features that the app uses. An entry point hands them to `registerApp`. */
export interface PlatformAdapters {
  sqlite: Sqlite;
  secureStorage: SecureStorage;
  links: Links;
  files: Files;
  printer: Printer;
  camera: Camera;
  recorder: Recorder;
  playHaptic: (kind: HapticKind) => void;
  /** Calls `listener` whenever the server becomes reachable. Returns the unsubscribe function. */
  subscribeToReconnection: (listener: () => void) => () => void;
  /** Takes over Android's back button; the newest listener wins. Returns the unsubscribe function. */
  subscribeToBackButton: (listener: () => void) => () => void;
  DatePicker: ComponentType<DatePickerProps>;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('usePlatform must be called inside PlatformContext');
  return platform;
}
