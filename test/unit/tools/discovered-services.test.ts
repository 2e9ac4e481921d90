import fc from 'fast-check';
import {
  getServiceHost,
  getServiceUrl,
  groupServicesByDevice,
  sanitizeService,
} from '../../../src/utils';

function buildService({ type = '_http._tcp', ...fields } = {}) {
  return sanitizeService(type, {
    name: 'NAS',
    host: 'NAS.local.',
    port: 80,
    addresses: ['10.0.0.5'],
    txt: {},
    ...fields,
  });
}

test('keeps a name with a dot and its type whole', () => {
  expect(buildService({ name: 'Rack 1.2', type: '_ssh._tcp' })).toMatchObject({
    name: 'Rack 1.2',
    type: '_ssh._tcp',
  });
});

test('removes control characters and direction overrides', () => {
  expect(
    buildService({ name: 'a\u202eb\nc', txt: { note: '\u001b[2J' } }),
  ).toMatchObject({ name: 'abc', txt: [['note', '[2J']] });
});

test('bounds the size of a service', () => {
  const txt = Object.fromEntries(
    Array.from({ length: 1000 }, (_, index) => [
      `key${index}`,
      'x'.repeat(1000),
    ]),
  );

  expect(
    JSON.stringify(buildService({ name: 'x'.repeat(10_000), txt })).length,
  ).toBeLessThan(2000);
});

test.each([
  [{ addresses: ['fe80::1', '2001:db8::5', '10.0.0.5'] }, '10.0.0.5'],
  [{ addresses: ['169.254.1.1', '2001:db8::5'] }, '2001:db8::5'],
  [{ addresses: ['fe80::1'] }, 'nas.local'],
  [{ addresses: ['127.0.0.1'] }, 'nas.local'],
  [{ addresses: [], host: '10.0.0.6' }, '10.0.0.6'],
  [{ addresses: [], host: 'nas.local@other.example' }, null],
  [{ addresses: [], host: 'other.example/nas.local' }, null],
])('the host of %j is %s', (fields, expectedHost) => {
  expect(getServiceHost(buildService(fields))).toBe(expectedHost);
});

test.each([
  [{}, 'http://10.0.0.5:80/'],
  [
    { type: '_https._tcp', port: 5001, txt: { Path: '/ui?a=1' } },
    'https://10.0.0.5:5001/ui?a=1',
  ],
  [{ addresses: ['2001:db8::5'] }, 'http://[2001:db8::5]:80/'],
  [{ txt: { path: '@other.example/' } }, 'http://10.0.0.5:80/'],
  [{ txt: { path: 'lanward://pair' } }, 'http://10.0.0.5:80/'],
  [{ port: 70_000 }, null],
  [{ type: '_ssh._tcp' }, null],
])('the URL of %j is %s', (fields, expectedUrl) => {
  expect(getServiceUrl(buildService(fields))).toBe(expectedUrl);
});

test('no advertised path changes the origin of the URL', () => {
  const pathArbitrary = fc.string({
    unit: fc.constantFrom(...'/\\@:.#?%a1 \n'),
  });
  fc.assert(
    fc.property(pathArbitrary, path => {
      expect(
        new URL(getServiceUrl(buildService({ txt: { path } }))).origin,
      ).toBe('http://10.0.0.5');
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('groups services that share a host name or an address', () => {
  const devices = groupServicesByDevice([
    buildService({
      type: '_ipp._tcp',
      host: 'printer.local',
      addresses: ['10.0.0.9'],
      port: 631,
      txt: { ty: 'Laser' },
    }),
    buildService(),
    buildService({ type: '_ssh._tcp', port: 22, addresses: ['2001:db8::5'] }),
    buildService({ type: '_smb._tcp', port: 445, host: '10.0.0.5' }),
  ]);

  expect(
    devices.map(({ name, model, services }) => [
      name,
      model,
      services.map(({ port }) => port),
    ]),
  ).toEqual([
    ['nas', null, [22, 80, 445]],
    ['printer', 'Laser', [631]],
  ]);
});
