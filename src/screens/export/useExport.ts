import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../components/feedback';
import type { ExportOptions } from '../../spreadsheets/export/writeExport';

interface ExportState {
  shareExport: () => void;
  isExporting: boolean;
  /** From 0 to 1. */
  progress: number;
}

/**
 * Runs `shareFile`. A large shop's export takes minutes, so leaving the screen stops it: otherwise
 * a share sheet would open over other work, and two exports could write one file.
 */
export function useExport(shareFile: (options: ExportOptions) => Promise<void>): ExportState {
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
      await shareFile({ onProgress, signal });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });
  return { shareExport, isExporting, progress: percent / 100 };
}
