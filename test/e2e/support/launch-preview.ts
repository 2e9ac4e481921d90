import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import type { Page } from '@playwright/test';
import { Hono } from 'hono';
import {
  startEnvironment,
  type EnvironmentOptions,
} from '../../../dev/environment/start-environment';
import type { CameraTarget } from '../../../dev/preview-api';
import { startPreviewServer } from '../../../dev/server/preview-server';
import type { Settings } from '../../../src/redux';
import type { DesktopData, DesktopServer } from '../../desktop';
import type { PhoneSettings } from '../../support/simulated/phone-state';
import { createPhoneRemote, createStoreRemote, waitForApp } from './app-remote';
import { BUILD_DIRECTORY } from './build-preview';

export interface PreviewOptions extends EnvironmentOptions {
  /** Pairs through the app's pairing thunk, with the one-time offers already answered. */
  paired?: boolean;
  /** The app's own settings, such as `{ theme: 'light', language: 'es' }`. */
  settings?: Partial<Settings>;
  /** Replaces the demo's data. Checks then run only on `desktop.runChecks()`. */
  fleet?: DesktopData;
  phone?: PhoneSettings;
  /** Defaults to `nothing`. */
  camera?: CameraTarget;
  /** Opens the page with the phone frame and the panel, instead of the app alone. */
  withPanel?: boolean;
}

export type Preview = Awaited<ReturnType<typeof launchPreview>>;

const PAIRED_SETTINGS: Partial<Settings> = {
  answeredPrompts: ['welcome', 'appLock', 'notifications', 'localNetwork'],
};

function createStaticHandler() {
  const pages = new Hono().use(serveStatic({ root: BUILD_DIRECTORY }));
  return getRequestListener(pages.fetch, { overrideGlobalObjects: false });
}

async function startServers(options: PreviewOptions) {
  const fleetOptions = options.fleet && {
    data: options.fleet,
    probe: undefined,
    equipment: undefined,
    checkIntervalMs: undefined,
    firstAllClearAt: undefined,
  };
  const environment = await startEnvironment({
    ...options,
    demo: { ...fleetOptions, ...options.demo },
  });
  environment.actions.setCameraTarget(options.camera ?? 'nothing');
  const previewServer = await startPreviewServer({
    port: 0,
    backend: environment,
    phoneSettings: options.phone ?? {},
    createPageHandler: createStaticHandler,
  });

  return {
    ...environment.actions,
    url: previewServer.url,
    demo: environment.demo,
    server: environment.demo.server,
    desktop: environment.demo.desktop,
    ssh: environment.ssh,
    mapAddress: environment.mapAddress,
    async stop() {
      previewServer.stop();
      await environment.stop();
    },
  };
}

async function waitForPhoneFrame(page: Page) {
  await page
    .frameLocator('[name=app]')
    .locator('#root')
    .waitFor({ state: 'attached' });
  return page.frame('app')!;
}

async function openPage(
  page: Page,
  url: string,
  firstServer: DesktopServer,
  options: PreviewOptions,
) {
  await page.goto(options.withPanel ? url : `${url}/app.html`);
  const frame = options.withPanel
    ? await waitForPhoneFrame(page)
    : page.mainFrame();
  await waitForApp(frame);
  const store = createStoreRemote(frame);

  function pairDesktop(server = firstServer) {
    return frame.evaluate(
      link => window.previewApp!.pairWithLink(link),
      server.getPairingOffer().link,
    );
  }

  /** Saves pending changes, then starts a new app process on the same storage and keychain. */
  async function restartApp() {
    await store.dispatch('flushStorage');
    await frame.evaluate(() => window.previewApp!.closeDatabase());
    await frame.goto(`${url}/app.html`);
    await waitForApp(frame);
  }

  if (options.paired || options.settings) {
    await store.dispatch('settingsChanged', {
      ...(options.paired && PAIRED_SETTINGS),
      ...options.settings,
    });
  }
  if (options.paired) {
    await pairDesktop();
  } else if (options.settings?.answeredPrompts?.includes('welcome')) {
    // The app chooses its first screen only at launch.
    await restartApp();
  }

  return {
    ...store,
    /** The frame that holds the app: the page itself, unless `withPanel` is set. */
    frame,
    phone: await createPhoneRemote(frame),
    pairDesktop,
    restartApp,
  };
}

/** Starts an isolated demo and bridge, and opens the built app in `page`. Call `stop()` when done. */
export async function launchPreview(page: Page, options: PreviewOptions = {}) {
  const servers = await startServers(options);
  try {
    return {
      ...servers,
      ...(await openPage(page, servers.url, servers.server, options)),
    };
  } catch (error) {
    await servers.stop();
    throw error;
  }
}
