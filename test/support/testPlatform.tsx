import { TextInput } from 'react-native';
import { collectFile } from '../../src/platform/collectFile';
import { createMemoryStorage } from './memoryStorage';
import { createNodeSqlite } from './nodeSqlite';
import { createTestCamera } from './testCamera';
import { createTestRecorder } from './testRecorder';

/** Device features that record their calls. The scanner and the calendar take typed text. */
export function createTestPlatform(network) {
  const backListeners = [];
  const shareFile = jest.fn(async (_file) => {});
  return {
    sqlite: createNodeSqlite(),
    secureStorage: createMemoryStorage(),
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    files: {
      pickFile: jest.fn(async () => null),
      shareFile,
      shareStreamedFile: async (file) => shareFile(await collectFile(file)),
    },
    printer: { printDocument: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    camera: createTestCamera(),
    recorder: createTestRecorder(),
    playHaptic: jest.fn(),
    subscribeToReconnection: network.subscribeToReconnection,
    subscribeToBackButton: (listener) => {
      backListeners.push(listener);
      return () => void backListeners.splice(backListeners.indexOf(listener), 1);
    },
    pressBackButton: () => backListeners.at(-1)(),
    DatePicker: ({ onSelect }) => <TextInput aria-label="Picked day" onChangeText={onSelect} />,
    SheetTextInput: TextInput,
  };
}
