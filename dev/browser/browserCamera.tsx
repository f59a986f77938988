import type { ReactNode } from 'react';
import type { Camera, ScannerViewProps } from '../../src/platform/camera';

/** A typed code stands in for a scanned one. */
function ScannerView({ onDetect }: ScannerViewProps): ReactNode {
  return (
    <input
      aria-label="Scanned code"
      placeholder="Type a code, press Enter"
      style={{ position: 'absolute', padding: 8 }}
      onKeyDown={({ key, currentTarget }) => {
        if (key !== 'Enter') return;
        onDetect(currentTarget.value);
        currentTarget.value = '';
      }}
    />
  );
}

export const browserCamera: Camera = { requestPermission: async () => true, ScannerView };
