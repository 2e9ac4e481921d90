import { useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { OfflinePageProps } from '../../types';

// WebCrypto needs a secure origin. Nothing is fetched from it.
const BASE_URL = 'https://localhost/';

// The library hands any URL outside this list to the system, which would open it.
const ALL_ORIGINS = ['*'];

/** iOS asks before loading the `html` source itself. Android asks only about later navigation. */
function isSourceLoad({ url, navigationType }: WebViewNavigation): boolean {
  return (
    Platform.OS === 'ios' && url === BASE_URL && navigationType === 'other'
  );
}

export function OfflinePage({
  ref,
  html,
  accessibilityLabel,
  onMessage,
  onProcessTerminated,
}: OfflinePageProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);

  useImperativeHandle(
    ref,
    () => ({ postMessage: text => webViewRef.current?.postMessage(text) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isSourceLoad}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onProcessTerminated()}
      onRenderProcessGone={() => onProcessTerminated()}
      incognito
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      fraudulentWebsiteWarningEnabled={false}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  // The default white would flash before a dark page is painted.
  page: { backgroundColor: 'transparent' },
});
