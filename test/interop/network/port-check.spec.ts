import { expect } from '@playwright/test';
import {
  getHostFailure,
  listPortRows,
} from '../../../src/utils/scans/port-report';
import { PEER_ADDRESS, test } from './namespaces';

const PORTS = Array.from({ length: 50 }, (_, index) => 8000 + index);
const OPEN_PORTS = PORTS.filter(port => port % 3 === 0);
const DROPPED_PORTS = PORTS.filter(port => port % 3 === 1);
const STATE_BY_NMAP_STATE = {
  open: 'open',
  closed: 'closed',
  filtered: 'timeout',
};

async function configurePeer(peer, firewallRule) {
  await peer.startProcess([
    process.execPath,
    '--eval',
    `for (const port of [${OPEN_PORTS}]) {
       net.createServer(socket => socket.on('error', () => {})).listen(port);
     }
     console.log('ready');`,
  ]);
  await peer.runCommand(
    'nft',
    `table inet filter { chain input { type filter hook input priority 0; ${firewallRule}; }; }`,
  );
}

function getStatesByPort(report) {
  return Object.fromEntries(
    listPortRows(report).map(({ port, state }) => [port, state]),
  );
}

test('agrees with nmap on 50 open, refused and dropped ports', async ({
  network,
}) => {
  await configurePeer(network.peer, `tcp dport { ${DROPPED_PORTS} } drop`);

  const [scan] = await network.runAppScans({
    kind: 'ports',
    host: PEER_ADDRESS,
    ports: PORTS,
  });
  // `-dd` lists every port instead of summarising the most common state.
  const nmapOutput = await network.client.runCommand(
    'nmap',
    '-sT',
    '-Pn',
    '-n',
    '-dd',
    '-oG',
    '-',
    `-p${PORTS}`,
    PEER_ADDRESS,
  );

  const expectedStates = Object.fromEntries(
    [...nmapOutput.matchAll(/(\d+)\/(\w+)\/tcp/g)].map(([, port, state]) => [
      port,
      STATE_BY_NMAP_STATE[state],
    ]),
  );
  expect(Object.keys(expectedStates)).toHaveLength(50);
  expect(new Set(Object.values(expectedStates))).toEqual(
    new Set(['open', 'closed', 'timeout']),
  );
  expect(getStatesByPort(scan.result)).toEqual(expectedStates);
});

test('finds the open ports of a host that rejects the others with ICMP', async ({
  network,
}) => {
  await configurePeer(
    network.peer,
    `tcp dport != { ${OPEN_PORTS} } reject with icmp type host-prohibited`,
  );

  const [scan] = await network.runAppScans({
    kind: 'ports',
    host: PEER_ADDRESS,
    ports: [8000, 8001, 8002],
  });

  expect(getStatesByPort(scan.result)).toEqual({
    8000: 'closed',
    8001: 'open',
    8002: 'closed',
  });
});

for (const [host, expectedFailure] of [
  ['10.78.0.1', 'noRoute'],
  ['missing.invalid', 'unknownHost'],
]) {
  test(`reports ${expectedFailure} once for ${host}`, async ({ network }) => {
    const [scan] = await network.runAppScans({
      kind: 'ports',
      host,
      ports: PORTS,
    });

    expect(getHostFailure(scan.result)).toBe(expectedFailure);
    expect(listPortRows(scan.result)).toEqual([]);
  });
}
