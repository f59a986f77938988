import { TextInput } from 'react-native';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles, browserPrinter } from './browserFiles';
import { browserRecorder } from './browserRecorder';

/** Replaces the device features that a browser lacks. */
export function createBrowserStandIns(): Partial<PlatformAdapters> {
  correctBrowserStyles();
  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    links: {
      openUrl: async (url) => alert(`A phone would open ${decodeURIComponent(url)}`),
      openSettings: async () => alert('A phone would open its settings.'),
    },
    files: browserFiles,
    printer: browserPrinter,
    camera: browserCamera,
    recorder: browserRecorder,
    playHaptic: () => undefined,
    subscribeToReconnection: (listener) => {
      addEventListener('online', listener);
      return () => removeEventListener('online', listener);
    },
    subscribeToBackButton,
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  };
}

const backListeners: (() => void)[] = [];

/** Escape stands in for Android's back button, which reaches only the newest listener. */
function subscribeToBackButton(listener: () => void): () => void {
  backListeners.push(listener);
  onkeyup = ({ key }) => key === 'Escape' && backListeners.at(-1)?.();
  return () => void backListeners.splice(backListeners.indexOf(listener), 1);
}

function correctBrowserStyles(): void {
  const styleSheet = new CSSStyleSheet();
  // A browser scrolls even hidden overflow to reveal a focused input, which displaces a sheet.
  styleSheet.insertRule('[role="dialog"] > div { overflow: clip !important }');
  // react-native-web ignores `thumbColor` while a switch is on.
  styleSheet.insertRule('div:has(+ input[role="switch"]) { background-color: white !important }');
  document.adoptedStyleSheets.push(styleSheet);
}
