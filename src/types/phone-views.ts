import type { ComponentType, Ref } from 'react';

export interface QrScannerProps {
  /** May repeat for as long as a code is in view. */
  onScan(text: string): void;
  /** The phone has no usable camera, or the capture session failed. */
  onUnavailable(): void;
}

export interface OfflinePageHandle {
  /** Arrives in the page as a `message` event, on `window` (iOS) or `document` (Android). */
  postMessage(text: string): void;
}

export interface OfflinePageProps {
  ref: Ref<OfflinePageHandle>;
  /** A self-contained document. It runs in a secure context and cannot navigate. */
  html: string;
  accessibilityLabel: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(text: string): void;
  onProcessTerminated(): void;
}

/** Each view fills its parent. */
export interface PhoneViews {
  /** Mount it only after the camera permission is granted. */
  QrScanner: ComponentType<QrScannerProps>;
  OfflinePage: ComponentType<OfflinePageProps>;
}
