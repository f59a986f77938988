import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../components/feedback';
import { usePlatform } from '../../platform/adapters';
import type { SharedFile } from '../../platform/files';
import type { ExportOptions } from '../../spreadsheets/export/writeExport';

interface ExportState {
  shareExport: () => void;
  isExporting: boolean;
  /** From 0 to 1. */
  progress: number;
}

/**
 * Shares the file of `writeFile`. A large shop's takes minutes, so leaving the screen stops it:
 * otherwise a share sheet would open over other work, and two exports could fill the memory.
 */
export function useExport(writeFile: (options: ExportOptions) => Promise<SharedFile>): ExportState {
  const { files } = usePlatform();
  const abortControllerRef = useRef<AbortController>(null);
  // Whole percents, so that most pages of a large export cause no render.
  const [percent, setPercent] = useState(0);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const [shareExport, isExporting] = useAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setPercent(0);
    try {
      const onProgress = (progress: number): void => setPercent(Math.floor(progress * 100));
      const file = await writeFile({ onProgress, signal });
      if (!signal.aborted) await files.shareFile(file);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });
  return { shareExport, isExporting, progress: percent / 100 };
}
