import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { OfflinePageProps, Unsubscribe } from '../../src/types';

// A CSP in a meta element covers only what follows it, so a script placed first still runs.
const DOCUMENT_PREFIX = `<!doctype html><script>
  window.ReactNativeWebView = { postMessage: text => parent.postMessage(text, '*') };
</script>`;

export function createOfflinePage(
  subscribeToTermination: (onTerminate: () => void) => Unsubscribe,
) {
  return function OfflinePage({
    ref,
    html,
    accessibilityLabel,
    onMessage,
    onProcessTerminated,
  }: OfflinePageProps) {
    const iframeRef = useRef<HTMLIFrameElement>(null);

    useImperativeHandle(
      ref,
      () => ({
        postMessage: text =>
          iframeRef.current?.contentWindow?.postMessage(text, '*'),
      }),
      [],
    );

    useLayoutEffect(() => {
      function handleMessage(event: MessageEvent) {
        if (event.source === iframeRef.current?.contentWindow) {
          onMessage(event.data);
        }
      }
      window.addEventListener('message', handleMessage);
      return () => window.removeEventListener('message', handleMessage);
    }, [onMessage]);

    useEffect(
      () => subscribeToTermination(onProcessTerminated),
      [onProcessTerminated],
    );

    return (
      <iframe
        ref={iframeRef}
        className="offline-page"
        title={accessibilityLabel}
        sandbox="allow-scripts"
        srcDoc={DOCUMENT_PREFIX + html}
      />
    );
  };
}
