import type { DesktopServer } from '../../test/desktop';
import { startDemo, type DemoOptions } from '../demo';
import { SSH_PORT } from '../demo/node-roles';
import { createDemoHelper } from '../demo/ssh/demo-helper';
import {
  DEMO_SSH_LOGIN,
  startDemoSshServer,
  type DemoSshServer,
} from '../demo/ssh/demo-ssh-server';
import type {
  CameraTarget,
  DesktopStatus,
  PreviewActions,
  PreviewStatus,
} from '../preview-api';
import { REAL_NETWORK } from './real-network';
import { createSimulatedNetwork } from './simulated-network';

const LOG_ENTRY_COUNT = 200;
const DEFAULT_FOREIGN_QR_TEXT = 'https://example.com/menu';

// The address of studio-nas. Every demo node with an SSH port leads to the same server.
const DEMO_SSH_ADDRESS = '192.168.10.21';

// On a real network the demo's addresses may belong to real hosts.
const LOOPBACK_DESKTOP_OPTIONS: DemoOptions = {
  advertisedLanAddress: undefined,
  advertisedMeshAddress: undefined,
};

export interface EnvironmentOptions {
  isRealNetwork?: boolean;
  demo?: DemoOptions;
  ssh?: Parameters<typeof startDemoSshServer>[0];
}

function describeDesktop(server: DesktopServer): DesktopStatus {
  const { desktop } = server;
  const offer = server.getPairingOffer();
  return {
    id: desktop.host.id,
    name: desktop.host.name,
    address: new URL(desktop.host.lanUrl).host,
    code: offer.code,
    pin: server.pin,
    fingerprint: server.fingerprint,
    pairingLink: offer.link,
    pairedDeviceCount: desktop.getDevices().length,
    faults: server.getFaults(),
    permissions: desktop.getPermissions(),
    log: desktop.log.slice(-LOG_ENTRY_COUNT),
  };
}

/** Starts everything outside the phone: the desktops, their nodes, the SSH server and the network. */
export async function startEnvironment(options: EnvironmentOptions = {}) {
  const { isRealNetwork = false } = options;
  const ssh: DemoSshServer = await startDemoSshServer({
    handleExec: createDemoHelper().handleExec,
    // As a jump host, the server reaches the SSH port of every node, which is the server itself.
    resolveForwardPort: (_host, port) => (port === SSH_PORT ? ssh.port : null),
    ...options.ssh,
  });
  const demo = await startDemo({
    sshPort: ssh.port,
    ...(isRealNetwork && LOOPBACK_DESKTOP_OPTIONS),
    ...options.demo,
  });
  const servers = [demo.server];
  const simulatedNetwork = createSimulatedNetwork(demo);
  let cameraTarget: CameraTarget = 'firstDesktop';
  let foreignQrText = DEFAULT_FOREIGN_QR_TEXT;

  function getServer(desktopIndex: number) {
    const server = servers[desktopIndex];
    if (!server) {
      throw new Error(`No desktop is running at desktopIndex ${desktopIndex}`);
    }
    return server;
  }

  function getStatus(): PreviewStatus {
    const desktops = servers.map(describeDesktop);
    const qrTexts: Partial<Record<CameraTarget, string>> = {
      firstDesktop: desktops[0]?.pairingLink,
      secondDesktop: desktops[1]?.pairingLink,
      foreignCode: foreignQrText,
    };
    return {
      desktops,
      isOutageActive: demo.isOutageActive(),
      camera: { target: cameraTarget, qrText: qrTexts[cameraTarget] ?? null },
      network: simulatedNetwork.getStatus(),
      sshLogin: {
        ...DEMO_SSH_LOGIN,
        address: isRealNetwork ? `127.0.0.1:${ssh.port}` : DEMO_SSH_ADDRESS,
      },
    };
  }

  const actions = {
    setFaults: (desktopIndex, faults) =>
      getServer(desktopIndex).setFaults(faults),
    setPermissions: (desktopIndex, permissions) =>
      getServer(desktopIndex).desktop.setPermissions(permissions),
    revokeDevices: desktopIndex =>
      getServer(desktopIndex).desktop.revokeDevice(),
    async startSecondDesktop() {
      if (isRealNetwork) {
        throw new Error(
          'The second desktop is unavailable with --real-network',
        );
      }
      servers[1] = await demo.startSecondDesktop();
      simulatedNetwork.notifyChange();
      return servers[1];
    },
    setOutageActive: isActive =>
      isActive ? demo.startOutage() : demo.endOutage(),
    hangNode: demo.hangNode,
    setLocation: simulatedNetwork.setLocation,
    setMeshEnabled: simulatedNetwork.setMeshEnabled,
    setCameraTarget(target, foreignText = DEFAULT_FOREIGN_QR_TEXT) {
      cameraTarget = target;
      foreignQrText = foreignText;
    },
  } satisfies PreviewActions;

  return {
    demo,
    ssh,
    network: isRealNetwork ? REAL_NETWORK : simulatedNetwork,
    mapAddress: simulatedNetwork.mapAddress,
    getStatus,
    actions,
    async stop() {
      await Promise.all([demo.close(), ssh.stop()]);
    },
  };
}
