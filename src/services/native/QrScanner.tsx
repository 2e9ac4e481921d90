import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type CameraRef,
  type CameraViewProps,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../../types';
import { scanSnapshots } from './snapshot-scanner';

// A new array would make `useObjectOutput` reconfigure the capture session.
const SCANNED_TYPES: ScannedObjectType[] = ['qr'];

function BackCamera(props: Omit<CameraViewProps, 'device' | 'isActive'>) {
  return (
    <Camera
      device="back"
      isActive
      orientationSource="interface"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

function IosQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const output = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
  return <BackCamera outputs={[output]} onError={() => onUnavailable()} />;
}

/** Android's only native decoder is ML Kit, which reports usage metrics to its vendor. */
function AndroidQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (isPreviewRunning && cameraRef.current) {
      return scanSnapshots(cameraRef.current, text => reportScan(text));
    }
  }, [isPreviewRunning]);

  return (
    <BackCamera
      ref={cameraRef}
      // Unlike the default SurfaceView, a TextureView is clipped by its parent's corners.
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewRunning(true)}
      onPreviewStopped={() => setIsPreviewRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}

export const QrScanner =
  Platform.OS === 'ios' ? IosQrScanner : AndroidQrScanner;
