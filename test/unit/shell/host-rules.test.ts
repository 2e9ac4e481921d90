import * as v from 'valibot';
import {
  createShellHostSchema,
  findShellHostForNode,
  getShellHostFields,
  getShellHostFormDefaults,
  getShellHostPrefill,
  listJumpHostCandidates,
} from '../../../src/utils';
import { buildShellHost } from '../../support/shell-hosts';

const NODE = {
  name: 'nas',
  kind: 'server',
  placeId: 'studio',
  lanAddress: '192.168.10.21',
  meshAddress: '100.84.10.21',
  sshPort: 22,
};

describe('the saved host of a node', () => {
  const twin = { ...NODE, placeId: 'mill', meshAddress: null };

  test.each([
    ['its LAN address', {}, [[NODE]], true],
    ['its mesh address', { address: '100.84.10.21' }, [[NODE, twin]], true],
    ['another port', { port: 2222 }, [[NODE]], false],
    ['another mesh address', { meshAddress: '100.84.99.9' }, [[NODE]], false],
    ['an address that another place uses', {}, [[NODE, twin]], false],
    [
      'an address that another desktop uses',
      {},
      [[NODE], [{ ...NODE }]],
      false,
    ],
    ['a reused address and its name', { label: 'nas' }, [[NODE, twin]], true],
  ])('with %s', (_case, fields, fleets, isMatch) => {
    const host = buildShellHost('saved', fields);

    expect(findShellHostForNode([host], NODE, fleets)).toBe(
      isMatch ? host : undefined,
    );
  });
});

test.each([
  [{ sshPort: null }, '192.168.10.21'],
  [{ lanAddress: null }, '100.84.10.21'],
  [{ kind: 'device' }, '192.168.10.21'],
  [{ kind: 'device', sshPort: null }, undefined],
  [{ lanAddress: null, meshAddress: null }, undefined],
])('a node with %j prefills the address %s', (fields, expectedAddress) => {
  expect(getShellHostPrefill({ ...NODE, ...fields })?.address).toBe(
    expectedAddress,
  );
});

test('no jump host is offered that would form a cycle', () => {
  const hosts = [
    buildShellHost('gateway'),
    buildShellHost('inner', { jumpHostId: 'gateway' }),
    buildShellHost('innermost', { jumpHostId: 'inner' }),
    buildShellHost('other'),
  ];

  expect(listJumpHostCandidates(hosts, 'gateway')).toEqual([hosts[3]]);
});

describe('editing a trusted host', () => {
  const trustedHostKey = { type: 'ssh-ed25519', fingerprint: 'SHA256:abc' };
  const savedHost = buildShellHost('nas', { trustedHostKey });
  const buildValues = changes => ({
    ...getShellHostFormDefaults(savedHost),
    ...changes,
  });

  function listErrors(changes, isSecretMissing = false) {
    const schema = createShellHostSchema(
      { savedHost, isSecretMissing },
      error => error,
    );
    const { issues = [] } = v.safeParse(schema, buildValues(changes));
    return issues.map(issue => issue.message);
  }

  test.each([
    [{ label: 'renamed', username: 'root', meshAddress: '100.84.10.21' }, []],
    [{ address: ' 192.168.10.21:22 ' }, []],
    [{ address: '192.168.10.99' }, ['machineMissing']],
    [{ port: '2222' }, ['machineMissing']],
    [{ jumpHostId: 'gateway' }, ['machineMissing']],
    [{ port: '0', machine: 'same' }, ['invalidPort']],
    [{ username: ' ' }, ['usernameMissing']],
    [{ meshAddress: '100.84.10.21:2222' }, ['meshPortDiffers']],
    [{ authType: 'key', keySource: 'pasted' }, ['privateKeyMissing']],
  ])('with %j gives the errors %j', (changes, expectedErrors) => {
    expect(listErrors(changes)).toEqual(expectedErrors);
  });

  test('needs the password again when the keychain has lost it', () => {
    expect(listErrors({}, true)).toEqual(['passwordMissing']);
  });

  test.each([
    [{ address: 'nas2', machine: 'same' }, trustedHostKey],
    [{ address: 'nas2', machine: 'other' }, null],
    [{ machine: 'other' }, trustedHostKey],
  ])('with %j leaves the trusted key %j', (changes, expectedKey) => {
    expect(
      getShellHostFields(buildValues(changes), savedHost).trustedHostKey,
    ).toBe(expectedKey);
  });

  test('takes the user name and port from the address field', () => {
    const values = buildValues({ address: 'root@db:2222', label: '' });

    expect(getShellHostFields(values, savedHost)).toMatchObject({
      label: 'db',
      address: 'db',
      port: 2222,
      username: 'root',
    });
  });
});
