import { createDesktop } from './create-desktop';
import {
  DEFAULT_HOST,
  NO_DESKTOP_FAULTS,
  type DesktopFaults,
  type DesktopOptions,
} from './logic/options';
import { formatFingerprint, generateCertificate } from './server/certificate';
import { createHttpHandler } from './server/http-handler';
import { startRouteListener, type ListenerMode } from './server/route-listener';
import { createSocketHandler } from './server/socket-handler';
import {
  createOneShotFaults,
  isRouteSilent,
  NO_TRANSPORT_FAULTS,
  type TransportFaults,
} from './server/transport-faults';
import type { Route } from './wire-types';

const LOOPBACK_HOST = '127.0.0.1';
const ROUTES: readonly Route[] = ['lan', 'mesh'];

export type Faults = DesktopFaults & TransportFaults;

const NO_FAULTS: Readonly<Faults> = {
  ...NO_DESKTOP_FAULTS,
  ...NO_TRANSPORT_FAULTS,
};

export interface DesktopServerOptions extends Omit<DesktopOptions, 'host'> {
  id?: string;
  name?: string;
  /** `HOST:PORT` in the pairing link and the host record. Default: the listener's own. */
  advertisedLanAddress?: string;
  /** As `advertisedLanAddress`; null advertises no mesh route. */
  advertisedMeshAddress?: string | null;
  /** Where the LAN route listens. Default: a free loopback port. */
  listenHost?: string;
  listenPort?: number;
}

export type DesktopServer = Awaited<ReturnType<typeof startDesktopServer>>;

function getListenerMode(faults: TransportFaults, route: Route): ListenerMode {
  if (faults.offline) {
    return 'resetting';
  }
  return isRouteSilent(faults, route) ? 'silent' : 'answering';
}

function pickFaults<Group extends object>(
  faults: Partial<Faults>,
  group: Group,
): Partial<Group> {
  return Object.fromEntries(
    Object.entries(faults).filter(([name]) => name in group),
  ) as Partial<Group>;
}

/** Serves one desktop over HTTPS and WSS on two ports: its LAN route and its mesh route. */
export async function startDesktopServer(options: DesktopServerOptions = {}) {
  const [certificate, otherCertificate] = await Promise.all([
    generateCertificate(),
    generateCertificate(),
  ]);
  const listeners = {
    lan: await startRouteListener(
      options.listenHost ?? LOOPBACK_HOST,
      options.listenPort ?? 0,
      certificate,
    ),
    mesh: await startRouteListener(LOOPBACK_HOST, 0, certificate),
  };
  const {
    id = DEFAULT_HOST.id,
    name = DEFAULT_HOST.name,
    advertisedLanAddress = listeners.lan.address,
    advertisedMeshAddress = listeners.mesh.address,
  } = options;
  const desktop = createDesktop({
    ...options,
    host: {
      id,
      name,
      lanUrl: `https://${advertisedLanAddress}`,
      meshUrl: advertisedMeshAddress && `https://${advertisedMeshAddress}`,
      certPinSha256: certificate.pin,
    },
  });

  const faults = { ...NO_TRANSPORT_FAULTS };
  const { takeFault, ...oneShotControls } = createOneShotFaults();
  const socketHandlers = ROUTES.map(route => {
    const context = { route, desktop, faults, takeFault };
    const socketHandler = createSocketHandler(context);
    listeners[route].httpsServer
      .on('request', createHttpHandler(context))
      .on('upgrade', socketHandler.handleUpgrade);
    return socketHandler;
  });

  function dropSockets(): void {
    socketHandlers.forEach(handler => handler.dropSockets());
  }

  /** Changes the faults named in `changedFaults` and leaves the others. */
  function setFaults(changedFaults: Partial<Faults>): void {
    const unknownName = Object.keys(changedFaults).find(
      faultName => !(faultName in NO_FAULTS),
    );
    if (unknownName) {
      throw new Error(
        `Unknown fault "${unknownName}"; expected one of ${Object.keys(NO_FAULTS).join(', ')}`,
      );
    }
    Object.assign(faults, pickFaults(changedFaults, NO_TRANSPORT_FAULTS));
    for (const route of ROUTES) {
      const isMismatched =
        faults.otherCertificate ||
        (faults.otherCertificateOnLan && route === 'lan');
      listeners[route].configure(
        getListenerMode(faults, route),
        isMismatched ? otherCertificate : certificate,
      );
    }
    if (faults.noSocket) {
      dropSockets();
    }
    desktop.setFaults(pickFaults(changedFaults, NO_DESKTOP_FAULTS));
  }

  return {
    desktop,
    /** Where the routes really listen. The advertised URLs are in `desktop.host`. */
    lanUrl: `https://${listeners.lan.address}`,
    meshUrl: `https://${listeners.mesh.address}`,
    lanPort: listeners.lan.port,
    meshPort: listeners.mesh.port,
    pin: certificate.pin,
    /** The pin presented under the `otherCertificate` fault. */
    otherPin: otherCertificate.pin,
    certificatePem: certificate.cert,
    fingerprint: formatFingerprint(certificate.pin),
    issuePairingCode: desktop.issuePairingCode,
    getPairingOffer: desktop.getPairingOffer,
    getFaults: (): Faults => ({ ...desktop.getFaults(), ...faults }),
    setFaults,
    clearFaults: () => setFaults(NO_FAULTS),
    ...oneShotControls,
    /** TCP connections accepted so far. */
    getConnectionCount: (route: Route) => listeners[route].getConnectionCount(),
    dropSockets,
    dropConnections: () =>
      ROUTES.forEach(route => listeners[route].dropConnections()),
    async close(): Promise<void> {
      desktop.stop();
      await Promise.all(ROUTES.map(route => listeners[route].close()));
    },
  };
}
