import { useImperativeHandle, useState, type ReactNode } from 'react';
import type { Camera, PhotoViewProps, ScannerViewProps } from '../../src/platform/camera';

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

/** Draws a phone with a cracked screen on a bench, and returns it as a JPEG data URI. */
function drawDevicePhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the canvas has no 2d context');
  context.fillStyle = '#5b7c99';
  context.fillRect(0, 0, 600, 800);
  context.fillStyle = '#111827';
  context.roundRect(165, 130, 270, 540, 40);
  context.fill();
  context.strokeStyle = '#e2e8f0';
  context.lineWidth = 3;
  context.stroke(
    new Path2D('M350 270L190 380M350 270L300 470L340 650M350 270L430 340M350 270L280 135'),
  );
  return canvas.toDataURL('image/jpeg');
}

/** A drawing stands in for the camera's picture. */
function PhotoView({ ref, onReady }: PhotoViewProps): ReactNode {
  const [uri] = useState(drawDevicePhoto);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  }));
  return (
    <img
      alt=""
      src={uri}
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const browserCamera: Camera = {
  // No real camera is opened, but blocking the site's camera shows the refused state.
  requestPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  ScannerView,
  PhotoView,
};
