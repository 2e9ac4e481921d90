import { createDesktop, MINUTE_MS } from '../../desktop';
import {
  createDevice,
  verifyRequest,
} from '../../desktop/logic/authentication';
import { createState } from '../../desktop/logic/create-state';
import {
  createPairedDesktop,
  installFakeClock,
  moveClock,
  START_TIME,
} from './desktop-fixture';
import { buildErrorReply, createSigningClient } from './signing-client';

const CODE_NOT_ACCEPTED = buildErrorReply(401, 'codeNotAccepted');

installFakeClock();

describe('pairing codes', () => {
  let desktop;
  let client;
  let code;

  beforeEach(() => {
    desktop = createDesktop();
    client = createSigningClient(desktop.handleRequest);
    code = desktop.issuePairingCode().code;
  });

  test.each([
    [5 * MINUTE_MS - 1, 200],
    [5 * MINUTE_MS, 401],
  ])('a code that is %i ms old answers %i', async (ageMs, expectedStatus) => {
    moveClock(ageMs);
    expect((await client.pair(code)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong tries the right code answers %i',
    async (tryCount, expectedStatus) => {
      for (let index = 0; index < tryCount; index += 1) {
        await client.pair('wrong');
      }
      expect((await client.pair(code)).status).toBe(expectedStatus);
    },
  );

  test('a used code is refused for another key', async () => {
    await client.pair(code);
    expect(await createSigningClient(desktop.handleRequest).pair(code)).toEqual(
      CODE_NOT_ACCEPTED,
    );
  });

  test('the same key may repeat a code after the desktop shows a new one', async () => {
    await client.pair(code);
    expect(desktop.getPairingOffer().code).not.toBe(code);
    expect((await client.pair(code)).status).toBe(200);
  });

  test('a revoked device cannot repeat its code', async () => {
    await client.pair(code);
    desktop.revokeDevice(client.keyId);
    expect(await client.pair(code)).toEqual(CODE_NOT_ACCEPTED);
  });

  test('a 402 leaves the code unused', async () => {
    desktop.setFaults({ licenceLapsed: true });
    expect(await client.pair(code)).toEqual(
      buildErrorReply(402, 'licenceInactive'),
    );
    desktop.setFaults({ licenceLapsed: false });
    expect(
      (await createSigningClient(desktop.handleRequest).pair(code)).status,
    ).toBe(200);
  });
});

describe('signatures', () => {
  test('the documented test vector verifies', () => {
    const device = createDevice(
      Buffer.from('ebVWLo/mVPlAeLES6KmLp5AfhTrmlb7X4OORC60ElmQ=', 'base64'),
      'Phone',
    );
    const headers = {
      'X-Device-Key-Id': '65b60673d6ed884bf01c2c222d82ada0',
      'X-Timestamp': '1800000000000',
      'X-Signature':
        'vznoXEHrOhOXB7698vFK9WVyADairDwRzsqL7G+dfWDui0ljRpGhq9sEBAIQo8LiOgej+songq1qG8HqPxwUBg==',
    };
    expect(() =>
      verifyRequest(
        createState({}),
        { method: 'GET', pathWithQuery: '/fleet?since=41', headers },
        device,
      ),
    ).not.toThrow();
  });

  test.each([
    { method: 'DELETE' },
    { pathWithQuery: '/fleet?since=2' },
    { body: '{}' },
    { headers: {} },
  ])('a request altered to %j is refused', async alteration => {
    const { client } = await createPairedDesktop();
    const request = {
      ...client.signRequest('GET', '/fleet?since=1'),
      ...alteration,
    };
    expect(await client.sendRequest(request)).toEqual(
      buildErrorReply(401, 'badSignature'),
    );
  });

  test.each([
    [-60_001, 'clockSkew'],
    [-60_000, undefined],
    [60_000, undefined],
    [60_001, 'clockSkew'],
  ])('a skew of %i ms gives the error %s', async (skewMs, expectedError) => {
    const { client } = await createPairedDesktop();
    const reply = await client.sendRequest(
      client.signRequest('GET', '/fleet', undefined, START_TIME + skewMs),
    );
    expect(reply.body.error).toBe(expectedError);
  });

  test('a device is unknown after unpairing under a lapsed licence', async () => {
    const { desktop, client } = await createPairedDesktop();
    desktop.setFaults({ licenceLapsed: true });
    await client.unpair();
    expect(await client.get('/fleet')).toEqual(
      buildErrorReply(401, 'unknownDevice'),
    );
  });
});
