import { test as base } from '@playwright/test';
import {
  startDemoSshServer,
  type DemoSshServer,
} from '../../../../dev/demo/ssh/demo-ssh-server';
import { bundleTerminalPage } from '../../../../scripts/bundle-terminal-page';
import { startShellClient, type ShellClient } from './shell-client';
import {
  startDropbear,
  startOpenSsh,
  type OpenSshOptions,
  type SshServer,
} from './ssh-servers';

/** Each server stops when its test ends. */
interface Servers {
  startOpenSsh(options?: OpenSshOptions): Promise<SshServer>;
  startDropbear(): Promise<SshServer>;
  startDemo(): Promise<DemoSshServer>;
}

export const test = base.extend<{ client: ShellClient; servers: Servers }>({
  viewport: { width: 800, height: 480 },
  hasTouch: true,
  async client({ page }, provide) {
    const client = await startShellClient(page, await bundleTerminalPage());
    await provide(client);
    client.unmountPage();
    client.controls.dispose();
  },

  async servers({}, provide) {
    const startedServers: (SshServer | DemoSshServer)[] = [];
    function trackServer<Server extends SshServer | DemoSshServer>(
      server: Server,
    ) {
      startedServers.push(server);
      return server;
    }
    await provide({
      startOpenSsh: options => startOpenSsh(options).then(trackServer),
      startDropbear: () => startDropbear().then(trackServer),
      startDemo: () => startDemoSshServer().then(trackServer),
    });
    await Promise.all(startedServers.map(server => server.stop()));
  },
});

export const DAEMONS = [
  { name: 'OpenSSH', startMethod: 'startOpenSsh' },
  { name: 'Dropbear', startMethod: 'startDropbear' },
] as const;
