import * as redux from '../src/redux';
import { parsePairingLink } from '../src/utils';
import type { BrowserPhone } from './browser-phone/browser-phone';
import type { DesktopStatus } from './preview-api';

export type PreviewApp = ReturnType<typeof createPreviewApp>;

declare global {
  interface Window {
    /** Set by app.html once the app has started, for the panel and for Playwright. */
    previewApp?: PreviewApp;
  }
}

export function createPreviewApp(
  browserPhone: BrowserPhone,
  runtime: redux.Runtime,
) {
  const { dispatch, getState } = runtime.store;

  async function pairWithLink(pairingLink: string) {
    const offer = parsePairingLink(pairingLink);
    const failure =
      typeof offer === 'string'
        ? offer
        : await dispatch(redux.pairDesktop(offer));
    if (failure) {
      throw new Error(`Pairing failed: ${failure}`);
    }
  }

  /** Each run's desktop has a new certificate, so a pairing saved by an earlier run is renewed. */
  async function renewPairing({ id, pin, pairingLink }: DesktopStatus) {
    const host = redux.selectHost(getState(), id);
    if (host && host.certPinSha256 !== pin) {
      await pairWithLink(pairingLink);
    }
  }

  function waitForStartup() {
    return new Promise<void>(resolve => {
      function checkStartup() {
        if (getState().session.startup !== 'loading') {
          unsubscribe();
          resolve();
        }
      }
      const unsubscribe = runtime.store.subscribe(checkStartup);
      checkStartup();
    });
  }

  return {
    ...browserPhone,
    runtime,
    redux,
    pairWithLink,
    renewPairing,
    waitForStartup,
  };
}
