import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../components/feedback';
import type { ImportRecord } from '../../spreadsheets/import/importRecord';
import { saveRecords } from '../../spreadsheets/import/saveRecords';
import { useSaveMutations } from '../../store/hooks';

export interface ImportRun {
  status: 'idle' | 'running' | 'ended';
  savedCount: number;
  startImport: (records: ImportRecord[]) => void;
  stopImport: () => void;
}

/** Runs one import. If it fails or is stopped, the chunks that it has saved stay. */
export function useImportRun(): ImportRun {
  const saveMutations = useSaveMutations();
  const [abortController] = useState(() => new AbortController());
  const [status, setStatus] = useState<ImportRun['status']>('idle');
  const [savedCount, setSavedCount] = useState(0);

  const [startImport] = useAction(async (records: ImportRecord[]) => {
    setStatus('running');
    try {
      await saveRecords(records, {
        saveMutations: (drafts) => saveMutations(...drafts),
        onProgress: setSavedCount,
        signal: abortController.signal,
      });
    } finally {
      setStatus('ended');
    }
  });
  const stopImport = (): void => abortController.abort();

  // Going back stops the import instead, so that the user sees how far it came.
  usePreventRemove(status === 'running', stopImport);

  return { status, savedCount, startImport, stopImport };
}
