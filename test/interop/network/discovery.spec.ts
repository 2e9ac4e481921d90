import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { DISCOVERY_TYPES } from '../../../src/constants';
import { PEER_ADDRESS, test } from './namespaces';

// Two services each of ten types, drawn from every batch that Android browses.
const SERVICES = Array.from({ length: 20 }, (_, index) => ({
  name: `Rack 1.${index} café`,
  type: DISCOVERY_TYPES[Math.floor((index % 10) * 2.5)],
  port: 9000 + index,
}));

// A new service is announced unasked at first, which would hide a query that gets no answer.
const ANNOUNCEMENT_PERIOD_MS = 5000;

const AVAHI_FILES = {
  'avahi-daemon.conf':
    '[server]\nhost-name=rack\nenable-dbus=no\nuse-ipv6=no\n[publish]\npublish-workstation=no\n',
  // The daemon hands its runtime directory to the `avahi` user, and the namespace maps only root.
  passwd: 'avahi:x:0:0::/:/bin/false\n',
  group: 'avahi:x:0:\n',
  ...Object.fromEntries(
    SERVICES.map(({ name, type, port }) => [
      `services/${port}.service`,
      `<service-group><name>${name}</name><service><type>${type}</type><port>${port}</port></service></service-group>`,
    ]),
  ),
};

const AVAHI_SCRIPT = `
  mount -t tmpfs tmpfs /run
  mount --bind "$1" /etc/avahi
  mount --bind "$1/passwd" /etc/passwd
  mount --bind "$1/group" /etc/group
  exec avahi-daemon --no-drop-root --no-chroot --no-rlimits`;

async function startAvahi(peer, configDirectory) {
  await mkdir(path.join(configDirectory, 'services'), { recursive: true });
  for (const [fileName, content] of Object.entries(AVAHI_FILES)) {
    await writeFile(path.join(configDirectory, fileName), content);
  }
  await peer.startProcess(
    ['sh', '-ec', AVAHI_SCRIPT, 'sh', configDirectory],
    output =>
      output.match(/successfully established/g)?.length === SERVICES.length,
  );
  await sleep(ANNOUNCEMENT_PERIOD_MS);
}

for (const platform of ['ios', 'android']) {
  test(`lists 20 of 20 avahi services on ${platform}, and again on an immediate rescan`, async ({
    network,
  }, testInfo) => {
    await startAvahi(network.peer, testInfo.outputPath('avahi'));

    const scanRequest = { kind: 'discovery', platform };
    const scans = await network.runAppScans(scanRequest, scanRequest);

    const expectedServices = SERVICES.map(service => ({
      ...service,
      hostName: 'rack.local',
      addresses: expect.arrayContaining([PEER_ADDRESS]),
    }));
    const serviceLists = scans.map(scan =>
      scan.result.report.services.sort((left, right) => left.port - right.port),
    );
    expect(serviceLists).toMatchObject([expectedServices, expectedServices]);
  });
}
