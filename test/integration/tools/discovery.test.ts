import { DISCOVERY_TYPES } from '../../../src/constants';
import { createDiscoveryScan } from '../../../src/services';
import { buildWifiNetwork, listIntegers, startScan } from '../../support/scans';
import { createTestPhone } from '../../support/test-phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildService(name, port = 22) {
  return { name, host: 'rack.local', port, addresses: ['10.0.0.5'], txt: {} };
}

async function startDiscovery(phoneOptions = {}) {
  const { phone, controls } = createTestPhone(phoneOptions);
  const task = createDiscoveryScan(phone);
  const { finalState } = startScan(phone, task);
  await jest.advanceTimersByTimeAsync(1);

  async function finishDiscovery() {
    await jest.runAllTimersAsync();
    return { status: (await finalState).status, ...task.getResult() };
  }

  return { controls, finishDiscovery };
}

describe.each([
  ['ios', 25],
  ['android', 5],
])('on %s', (platform, expectedConcurrency) => {
  test(`browses ${expectedConcurrency} types at a time`, async () => {
    const { controls } = await startDiscovery({ platform });

    expect(controls.discovery.listActiveTypes()).toHaveLength(
      expectedConcurrency,
    );
  });

  test('finds a service of every type and ends every browse', async () => {
    const services = Object.fromEntries(
      DISCOVERY_TYPES.map(type => [type, [buildService('Rack 1.2')]]),
    );
    const { controls, finishDiscovery } = await startDiscovery({
      platform,
      services,
    });

    const { report, fraction } = await finishDiscovery();

    expect(new Set(report.services.map(({ type }) => type))).toEqual(
      new Set(DISCOVERY_TYPES),
    );
    expect(report.searchedTypes).toEqual(DISCOVERY_TYPES);
    expect(fraction).toBe(1);
    expect(controls.discovery.listActiveTypes()).toEqual([]);
  });
});

test('keeps the latest answer of a service that answers twice', async () => {
  const services = {
    '_ssh._tcp': [buildService('Rack'), buildService('Rack', 2222)],
  };
  const { finishDiscovery } = await startDiscovery({ services });

  expect((await finishDiscovery()).report.services).toMatchObject([
    { port: 2222 },
  ]);
});

test('keeps listening while services resolve slowly', async () => {
  const { controls, finishDiscovery } = await startDiscovery();

  for (const index of listIntegers(1, 8)) {
    await jest.advanceTimersByTimeAsync(700);
    controls.discovery.announceService(
      '_ssh._tcp',
      buildService(`Rack ${index}`),
    );
  }

  expect((await finishDiscovery()).report.services).toHaveLength(8);
});

test('keeps the first 500 services of a flood and says so', async () => {
  const services = {
    '_ssh._tcp': listIntegers(1, 600).map(port =>
      buildService(`Rack ${port}`, port),
    ),
  };
  const { finishDiscovery } = await startDiscovery({ services });

  const { report } = await finishDiscovery();

  expect(report.services).toHaveLength(500);
  expect(report.isTruncated).toBe(true);
});

test('drops answers that arrive after a network change', async () => {
  const { controls, finishDiscovery } = await startDiscovery();

  controls.network.setSnapshot(buildWifiNetwork('Other', '10.0.5.9/22'));
  controls.discovery.announceService('_ssh._tcp', buildService('Late'));

  expect(await finishDiscovery()).toMatchObject({
    status: 'networkChanged',
    report: { services: [], searchedTypes: [] },
  });
});

test('does not count a failed type as searched', async () => {
  const { controls, finishDiscovery } = await startDiscovery({
    platform: 'android',
  });

  controls.discovery.failBrowses('failed');

  expect((await finishDiscovery()).report).toMatchObject({
    failedTypes: DISCOVERY_TYPES.slice(0, 5),
    searchedTypes: DISCOVERY_TYPES.slice(5),
  });
});

test('reports a denial', async () => {
  const { finishDiscovery } = await startDiscovery({
    isLocalNetworkAllowed: false,
  });

  expect((await finishDiscovery()).isDenied).toBe(true);
});
