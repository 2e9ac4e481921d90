import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { RefCallback } from 'react';
import {
  createShellEngine,
  getShellFailure,
} from '../../../../src/services/shell/shell-engine-service';
import {
  getShellSecretRef,
  writeShellSecret,
} from '../../../../src/services/shell/shell-secret-service';
import type {
  OfflinePageHandle,
  SavedShellHost,
  ShellConnectRequest,
  ShellEngine,
  ShellSecret,
} from '../../../../src/types';
import type { Route } from '../../../support/routing';
import { createTestPhone } from '../../../support/test-phone';
import { SHELL_PROMPT, type SshServer } from './ssh-servers';

/** The base URL of the app's web view. The request is fulfilled without a network. */
const PAGE_URL = 'https://localhost/';

export type ShellClient = Awaited<ReturnType<typeof startShellClient>>;

/** Connects `page` to `engine` as react-native-webview does: a binding out, evaluated script in. */
async function mountPage(page: Page, html: string, { pageProps }: ShellEngine) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Runtime.enable');
  await devTools.send('Runtime.addBinding', { name: 'postToApp' });
  devTools.on('Runtime.bindingCalled', event =>
    pageProps.onMessage(event.payload),
  );
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: text => postToApp(text) }',
  );

  const setHandle = pageProps.ref as RefCallback<OfflinePageHandle>;
  setHandle({
    postMessage(data) {
      const expression = `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
      // Like a web view, a closed page discards messages.
      devTools.send('Runtime.evaluate', { expression }).catch(() => {});
    },
  });
  const unmountPage = () => setHandle(null);
  page.on('close', unmountPage);
  await page.route(PAGE_URL, route =>
    route.fulfill({ contentType: 'text/html', body: html }),
  );
  await page.goto(PAGE_URL);
  return { devTools, unmountPage };
}

/** The real shell engine on a test phone, with the terminal page `html` in `page`. */
export async function startShellClient(page: Page, html: string) {
  /** Maps fixture addresses to loopback listeners or to failures. */
  const routes = new Map<string, Route>();
  const { phone, controls } = createTestPhone({
    resolveRoute: endpoint => routes.get(endpoint.host) ?? endpoint,
  });
  const engine = createShellEngine(phone);
  const savedHosts: SavedShellHost[] = [];

  /** Saves `server` with its password, unless `secret` is given. */
  async function saveHost(
    {
      port,
      username,
      password,
    }: Pick<SshServer, 'port' | 'username' | 'password'>,
    {
      secret = { authType: 'password', password },
      ...fields
    }: Partial<SavedShellHost> & { secret?: ShellSecret } = {},
  ): Promise<SavedShellHost> {
    const id = randomUUID();
    const host = {
      id,
      label: 'Test host',
      address: '127.0.0.1',
      port,
      username,
      authType: secret.authType,
      secretRef: getShellSecretRef(id),
      meshAddress: null,
      jumpHostId: null,
      trustedHostKey: null,
      ...fields,
    };
    await writeShellSecret(phone, host.secretRef, secret);
    savedHosts.push(host);
    return host;
  }

  /** By default, trusts and saves an unknown host key, and cancels a challenge. */
  function connect(
    host: SavedShellHost,
    overrides: Partial<ShellConnectRequest> = {},
  ) {
    return engine.connect({
      host,
      savedHosts,
      async confirmHostKey(confirmedHost, hostKey) {
        confirmedHost.trustedHostKey = hostKey;
        return true;
      },
      answerChallenge: async () => null,
      ...overrides,
    });
  }

  /** Resolves as soon as a visible row contains `text`. */
  function waitForText(text: string): Promise<void> {
    return page.evaluate(
      expectedText =>
        new Promise<void>(resolve => {
          const rows = document.querySelector('.xterm-rows')!;
          const observer = new MutationObserver(checkRows);
          function checkRows() {
            if (rows.textContent.includes(expectedText)) {
              observer.disconnect();
              resolve();
            }
          }
          observer.observe(rows, { childList: true, subtree: true });
          checkRows();
        }),
      text,
    );
  }

  async function openShell(host: SavedShellHost) {
    const connection = await connect(host);
    await connection.openShell();
    await waitForText(SHELL_PROMPT);
    return connection;
  }

  return {
    ...(await mountPage(page, html, engine)),
    phone,
    controls,
    routes,
    engine,
    terminal: engine.terminal,
    saveHost,
    connect,
    openShell,
    waitForText,
  };
}

/** Resolves with the failure of `operation`, or with null if it succeeds. */
export function captureFailure(operation: Promise<unknown>) {
  return operation.then(() => null, getShellFailure);
}
