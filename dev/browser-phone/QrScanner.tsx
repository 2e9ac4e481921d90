import jsQR from 'jsqr';
import { toCanvas } from 'qrcode';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { QrScannerProps } from '../../src/types';
import type { PreviewStatus } from '../preview-api';
import type { PreviewClient } from '../preview-client';

const FRAME_INTERVAL_MS = 250;

// The time a user takes to aim. Without it, the scanner would close before anyone saw it.
const FIRST_DECODE_DELAY_MS = 2000;

function decodeCanvas(canvas: HTMLCanvasElement): string | undefined {
  const image = canvas
    .getContext('2d')
    ?.getImageData(0, 0, canvas.width, canvas.height);
  return image && jsQR(image.data, image.width, image.height)?.data;
}

export function createQrScanner(client: PreviewClient) {
  return function QrScanner({ onScan, onUnavailable }: QrScannerProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    const processFrame = useEffectEvent(
      async ({ camera }: PreviewStatus, shouldDecode: boolean) => {
        const canvas = canvasRef.current;
        if (!canvas) {
          return;
        }
        // The first `getContext` call fixes the options.
        canvas.getContext('2d', { willReadFrequently: true });
        canvas.hidden = camera.qrText === null;
        if (camera.target === 'noCamera') {
          onUnavailable();
        } else if (camera.qrText !== null) {
          await toCanvas(canvas, camera.qrText, { scale: 3 });
          const text = shouldDecode && decodeCanvas(canvas);
          if (text) {
            onScan(text);
          }
        }
      },
    );

    useEffect(() => {
      const firstDecodeMs = performance.now() + FIRST_DECODE_DELAY_MS;
      const frameTimer = setInterval(async () => {
        // A stopped preview server only freezes the picture.
        const status = await client.fetchStatus().catch(() => null);
        if (status) {
          await processFrame(status, performance.now() >= firstDecodeMs);
        }
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(frameTimer);
    }, []);

    return (
      <div className="camera">
        <canvas ref={canvasRef} hidden />
      </div>
    );
  };
}
