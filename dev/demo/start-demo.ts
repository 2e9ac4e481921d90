import type { DesktopServer } from '../../test/desktop';
import { createDemoNetwork, describeSite } from './demo-network';
import { STUDIO_FIRM } from './firms/studio-firm';
import { WORKSHOP_FIRM } from './firms/workshop-firm';
import { createOutageScenario } from './outage-scenario';
import { startFirm, type FirmOptions } from './start-firm';

// Supports both a reboot and a power cycle, and has no node behind it.
const DEFAULT_HUNG_NODE_ID = 'studio-nas';

export interface DemoOptions extends FirmOptions {
  /** The loopback port that every node's SSH port resolves to. */
  sshPort?: number;
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;

/** Starts an independent demo on free loopback ports. Server options apply to Studio Mac. */
export async function startDemo({ sshPort, ...firmOptions }: DemoOptions = {}) {
  const studio = await startFirm(STUDIO_FIRM, firmOptions);
  const runningFirms = [studio];
  let secondServer: Promise<DesktopServer> | undefined;

  async function startWorkshop(): Promise<DesktopServer> {
    const { now, delayFactor } = firmOptions;
    const workshop = await startFirm(WORKSHOP_FIRM, { now, delayFactor });
    runningFirms.push(workshop);
    return workshop.server;
  }

  return {
    server: studio.server,
    desktop: studio.server.desktop,
    /** Studio Mac's four sites, then the second desktop's. */
    sites: [...STUDIO_FIRM.sites, ...WORKSHOP_FIRM.sites].map(describeSite),
    ...createDemoNetwork(runningFirms, sshPort),
    ...createOutageScenario(studio),
    /** Stops a running node until it is rebooted or power cycled. */
    hangNode(nodeId = DEFAULT_HUNG_NODE_ID): void {
      if (studio.getNodeState(nodeId) !== 'off') {
        studio.setNodeState(nodeId, 'hung');
      }
    },
    /** Starts Workshop Mac on the first call, and returns the same server after that. */
    startSecondDesktop(): Promise<DesktopServer> {
      secondServer ??= startWorkshop();
      return secondServer;
    },
    async close(): Promise<void> {
      await secondServer;
      await Promise.all(runningFirms.map(runningFirm => runningFirm.close()));
    },
  };
}
