import jsQR from 'jsqr';
import type { Image, RawPixelData } from 'react-native-nitro-image';
import type { CameraRef } from 'react-native-vision-camera';
import type { Unsubscribe } from '../../types';

// Gives about 4 pixels per module to a pairing code that spans half of the view.
const SHORT_SIDE_PIXELS = 480;

// Decoding blocks the JavaScript thread; touches are handled during this pause.
const SNAPSHOT_INTERVAL_MS = 200;

async function readScaledPixels(image: Image): Promise<RawPixelData> {
  const scale = SHORT_SIDE_PIXELS / Math.min(image.width, image.height);
  const resized = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return resized.toRawPixelDataAsync().finally(() => resized.dispose());
}

async function decodeSnapshot(camera: CameraRef): Promise<string | undefined> {
  const snapshot = await camera.takeSnapshot();
  // A bitmap takes megabytes of native memory, so it is released without waiting for GC.
  const { buffer, width, height } = await readScaledPixels(snapshot).finally(
    () => snapshot.dispose(),
  );
  return jsQR(new Uint8ClampedArray(buffer), width, height, {
    inversionAttempts: 'dontInvert',
  })?.data;
}

/** Decodes snapshots of the camera's preview, one at a time, until unsubscribed. */
export function scanSnapshots(
  camera: CameraRef,
  onScan: (text: string) => void,
): Unsubscribe {
  let isStopped = false;
  let timer = setTimeout(scanNextSnapshot, SNAPSHOT_INTERVAL_MS);

  async function scanNextSnapshot() {
    // A snapshot fails while the preview has no frame, as during a rotation.
    const text = await decodeSnapshot(camera).catch(() => undefined);
    if (isStopped) {
      return;
    }
    timer = setTimeout(scanNextSnapshot, SNAPSHOT_INTERVAL_MS);
    if (text) {
      onScan(text);
    }
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
