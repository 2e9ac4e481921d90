import {
  confirmCommand,
  createRuntime,
  flushStorage,
  loadStoredState,
  pairDesktop,
  refreshDesktop,
  requestCommand,
  selectCache,
  selectConnection,
  selectPendingRequest,
} from '../../src/redux';
import type {
  Command,
  PairingOffer,
  Phone,
  PushChannel,
} from '../../src/types';
import { parsePairingLink } from '../../src/utils';
import {
  startDesktopServer,
  type DesktopServer,
  type DesktopServerOptions,
  type Faults,
} from '../desktop';
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from './test-phone';
import { waitUntil } from './wait-until';

interface AppOptions {
  phone?: TestPhoneOptions;
  createPushChannel?(phone: Phone): PushChannel;
}

const cleanups: (() => unknown)[] = [];

/** Stops every app and desktop started here. Call it from `afterEach`. */
export async function stopTestApps(): Promise<void> {
  for (const cleanUp of cleanups.splice(0).reverse()) {
    await cleanUp();
  }
}

export async function startTestDesktop({
  faults = {},
  ...options
}: DesktopServerOptions & { faults?: Partial<Faults> } = {}) {
  const server = await startDesktopServer(options);
  server.setFaults(faults);
  cleanups.push(server.close);
  return server;
}

export function readPairingOffer(server: DesktopServer): PairingOffer {
  return parsePairingLink(server.issuePairingCode().link) as PairingOffer;
}

/** The real runtime on a test Phone. Its fields always belong to the current app process. */
export async function startTestApp(options: AppOptions = {}) {
  function launchProcess({ phone, controls }: TestPhone) {
    const runtime = createRuntime({
      phone,
      pushChannel: options.createPushChannel?.(phone),
    });
    cleanups.push(controls.dispose, runtime.stop);
    return {
      phone,
      controls,
      runtime,
      dispatch: runtime.store.dispatch,
      getState: runtime.store.getState,
    };
  }

  const app = {
    ...launchProcess(createTestPhone(options.phone)),
    /** Starts a new process without a flush. Resolves once startup is ready or has failed. */
    async killAndRelaunch() {
      app.runtime.stop();
      Object.assign(app, launchProcess(app.controls.restartApp()));
      await app.dispatch(loadStoredState());
    },
    async restart() {
      await app.dispatch(flushStorage());
      await app.killAndRelaunch();
    },
    /** Pairs, and waits until the first refresh and the socket's catch-up have ended. */
    async pairWith(server: DesktopServer) {
      const hostId = server.desktop.host.id;
      const failure = await app.dispatch(pairDesktop(readPairingOffer(server)));
      if (failure) {
        throw new Error(`Pairing with "${hostId}" failed: ${failure}`);
      }
      if (!server.getFaults().noSocket) {
        await waitUntil(() => selectConnection(app.getState(), hostId).isLive);
      }
      await app.dispatch(refreshDesktop(hostId));
    },
  };
  await app.dispatch(loadStoredState());
  return app;
}

/** A test app that is paired and in sync with a desktop of its own. */
export async function startPairedApp({
  phone,
  createPushChannel,
  ...desktopOptions
}: AppOptions & Parameters<typeof startTestDesktop>[0] = {}) {
  const server = await startTestDesktop(desktopOptions);
  const app = await startTestApp({ phone, createPushChannel });
  await app.pairWith(server);
  const hostId = server.desktop.host.id;
  return Object.assign(app, {
    server,
    desktop: server.desktop,
    hostId,
    refresh: () => app.dispatch(refreshDesktop(hostId)),
    getCache: () => selectCache(app.getState(), hostId),
    getConnection: () => selectConnection(app.getState(), hostId),
    /** Requests `command`, confirms it if a dialog opens, and resolves its outcome. */
    async runCommand(command: Command, typedName?: string) {
      const outcome = await app.dispatch(requestCommand(command));
      return selectPendingRequest(app.getState())
        ? app.dispatch(confirmCommand(typedName))
        : outcome;
    },
  });
}
