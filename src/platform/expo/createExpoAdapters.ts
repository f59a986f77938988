import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { getRandomValues } from 'expo-crypto';
import type { PlatformAdapters } from '../adapters';
import { subscribeToBackButton } from './backButton';
import { expoCamera } from './expoCamera';
import { expoFiles } from './expoFiles';
import { playHaptic } from './expoHaptics';
import { expoPrinter } from './expoPrinter';
import { expoRecorder } from './expoRecorder';
import { expoSecureStorage } from './expoSecureStorage';
import { expoSqlite } from './expoSqlite';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeLinks } from './nativeLinks';
import { configureReachability, subscribeToReconnection } from './reachability';

export function createExpoAdapters(apiUrl: string): PlatformAdapters {
  // Hermes has no Web Crypto, from which `uuid` takes its random bytes.
  globalThis.crypto ??= { getRandomValues } as Crypto;
  configureReachability(apiUrl);

  return {
    sqlite: expoSqlite,
    secureStorage: expoSecureStorage,
    links: nativeLinks,
    files: expoFiles,
    printer: expoPrinter,
    camera: expoCamera,
    recorder: expoRecorder,
    playHaptic,
    subscribeToReconnection,
    subscribeToBackButton,
    DatePicker: NativeDatePicker,
    // Its ref is React Native's `TextInput`, although the library types it as gesture-handler's.
    SheetTextInput: BottomSheetTextInput as PlatformAdapters['SheetTextInput'],
  };
}
