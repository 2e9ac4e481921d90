// The set-up file removes what Hermes lacks and installs React Native's own web APIs.
import * as ed from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import {
  configureStore,
  createListenerMiddleware,
  TaskAbortError,
} from '@reduxjs/toolkit';
import { base64, utf8 } from '@scure/base';
import uri from 'fast-uri';
import { createInstance } from 'i18next';
import pMap from 'p-map';
import { flushPromises } from './support/native-events';

test('noble signs without WebCrypto', () => {
  ed.hashes.sha512 = sha512;
  const seed = Uint8Array.from({ length: 32 }, (_, index) => index + 1);

  const signature = ed.sign(
    utf8.decode('GET/fleet?since=411800000000000'),
    seed,
  );

  expect(base64.encode(signature)).toBe(
    'vznoXEHrOhOXB7698vFK9WVyADairDwRzsqL7G+dfWDui0ljRpGhq9sEBAIQo8LiOgej+songq1qG8HqPxwUBg==',
  );
});

test('scure decodes UTF-8 without TextDecoder', () => {
  expect(utf8.encode(base64.decode('QWxtYWPDqW4='))).toBe('Almacén');
});

test.each([
  ['https://192.168.1.10:7443', '192.168.1.10'],
  ['https://[fd7a:115c:a1e0::1]:7443', 'fd7a:115c:a1e0::1'],
  ['https://Mac-Mini2.local:7443', 'mac-mini2.local'],
  ['https://mac.tail1234.ts.net:7443/?q=a@b.com', 'mac.tail1234.ts.net'],
])("fast-uri parses %s beside React Native's URL", (url, host) => {
  const parsed = uri.parse(url);

  expect([parsed.host, parsed.port, parsed.error]).toEqual([
    host,
    7443,
    undefined,
  ]);
});

test.each(['en', 'es'])(
  'i18next selects %s plurals without Intl.PluralRules',
  async lng => {
    const translation = { node_one: 'singular', node_other: 'plural' };

    const t = await createInstance().init({
      lng,
      resources: { [lng]: { translation } },
    });

    expect([0, 1, 2].map(count => t('node', { count }))).toEqual([
      'plural',
      'singular',
      'plural',
    ]);
  },
);

test('p-map rejects with undefined, because an AbortSignal has no reason', async () => {
  const controller = new AbortController();
  const results = pMap([1], () => new Promise(() => {}), {
    signal: controller.signal,
  });

  controller.abort(new Error('Stopped'));

  await expect(results).rejects.toBeUndefined();
});

test('Redux Toolkit cancels a listener without an abort reason', async () => {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: () => null,
    middleware: () => [listeners.middleware],
  });
  const onError = jest.fn();
  const unsubscribe = listeners.startListening({
    type: 'started',
    effect: (_action, api) => api.delay(10).catch(onError),
  });

  store.dispatch({ type: 'started' });
  unsubscribe({ cancelActive: true });
  await flushPromises();

  expect(onError).toHaveBeenCalledWith(expect.any(TaskAbortError));
});
