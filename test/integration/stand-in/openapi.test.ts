import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import { parse } from 'yaml';
import { startDemo } from '../../../dev/demo';
import { buildAiMessage, generateFleet } from '../../desktop';
import { COMMAND_HANDLERS } from '../../desktop/logic/commands';
import { READ_HANDLERS } from '../../desktop/logic/reads';
import { parsePath } from '../../desktop/logic/router';
import { waitUntil } from '../../support/wait-until';
import { openLiveSocket, pairWithServer } from './server-fixture';

const document = parse(
  readFileSync(
    join(__dirname, '../../../docs/desktop-api.openapi.yaml'),
    'utf8',
  ),
);

// The API tolerates unknown fields, but the stand-in must send only documented ones.
for (const name of [
  'Envelope',
  'Host',
  'Node',
  'Place',
  'Incident',
  'AlertMessage',
  'AttentionItem',
  'PowerTarget',
  'AiMessage',
  'Check',
  'TimelineEntry',
]) {
  document.components.schemas[name].additionalProperties = false;
}

const ajv = addFormats(new Ajv({ strict: false })).addSchema(document, 'api');

const INCIDENT_ID = 'incident-mill-nas-volume';

const READ_PATHS = [
  '/fleet',
  '/fleet/studio-db/checks',
  '/places',
  '/incidents',
  `/incidents/${INCIDENT_ID}/timeline`,
  '/messages',
  '/attention',
  '/power',
  '/ai',
];

const COMMANDS = [
  ['/incidents/acknowledge', { incidentIds: [INCIDENT_ID] }],
  [`/incidents/${INCIDENT_ID}/notes`, { text: 'Ordered disks' }],
  ['/fleet/mute', { nodeIds: ['mill-nas'], until: '2099-01-01T00:00:00Z' }],
  ['/fleet/studio-db/check', {}],
  ['/fleet/studio-db/reboot', {}],
  ['/fleet/studio-db/power-cycle', {}],
  ['/power/studio-bench-plug/on', {}],
  ['/power/studio-outlet-2/off', {}],
  ['/power/studio-outlet-2/cycle', {}],
  ['/attention/approval-restart-reports/decision', { approve: true }],
  ['/ai', { question: 'What is down?', provider: 'Test AI' }],
  ['/ai/step-1/decision', { approve: false }],
];

let demo;
let client;

beforeEach(async () => {
  demo = await startDemo({
    aiProvider: 'Test AI',
    delayFactor: 0.05,
    heartbeatIntervalMs: 20,
  });
  demo.desktop.putRows('aiMessages', [
    buildAiMessage({ id: 'step-1', role: 'approval' }),
  ]);
  client = await pairWithServer(demo.server);
});

afterEach(() => demo.close());

/** `definition` is an OpenAPI response or request body, or a reference to one. */
function getSchemaErrors(definition, value) {
  const [, , group, name] = definition.$ref?.split('/') ?? [];
  const { schema } = (group ? document.components[group][name] : definition)
    .content['application/json'];
  ajv.validate(schema.$ref ? `api${schema.$ref}` : schema, value);
  return ajv.errors;
}

/** Validates the desktop's latest request, and `reply` to it. */
function expectDocumentedExchange(reply, expectedStatus) {
  const { method, path, body } = demo.desktop.requests.at(-1);
  const { responses, requestBody } =
    document.paths[parsePath(path).template][method.toLowerCase()];
  expect(reply.status).toBe(expectedStatus);
  expect(
    getSchemaErrors(responses[reply.status] ?? responses['4XX'], reply.body),
  ).toBeNull();
  expect(
    body ? getSchemaErrors(requestBody, JSON.parse(body)) : null,
  ).toBeNull();
}

test('the document, the stand-in and this suite have the same operations', () => {
  const listOperations = (readPaths, commandPaths) =>
    [
      'post /pair',
      'delete /pair',
      'get /commands/{id}',
      'get /live',
      ...readPaths.map(path => `get ${parsePath(path).template}`),
      ...commandPaths.map(path => `post ${parsePath(path).template}`),
    ].sort();
  const documented = Object.entries(document.paths)
    .flatMap(([path, item]) =>
      Object.keys(item)
        .filter(key => key !== 'parameters')
        .map(method => `${method} ${path}`),
    )
    .sort();
  expect(
    listOperations(Object.keys(READ_HANDLERS), Object.keys(COMMAND_HANDLERS)),
  ).toEqual(documented);
  expect(
    listOperations(
      READ_PATHS,
      COMMANDS.map(([path]) => path),
    ),
  ).toEqual(documented);
});

test.each([
  ['an unknown enum value', { health: 'fine' }],
  ['a missing field', { name: undefined }],
  ['an undocumented field', { colour: 'red' }],
])('validation rejects a node with %s', async (_, fields) => {
  demo.desktop.updateRow('nodes', 'studio-db', fields);
  const { body } = await client.get('/fleet');
  expect(
    getSchemaErrors(document.paths['/fleet'].get.responses[200], body),
  ).not.toBeNull();
});

test.each(READ_PATHS)('GET %s conforms in every mode', async path => {
  for (const [faults, expectedStatus] of [
    [{}, 200],
    [{ minimal: true }, 200],
    [{ licenceLapsed: true }, 200],
    [{ forbidReads: true }, 403],
    [{ clockSkew: true }, 401],
  ]) {
    demo.server.setFaults(faults);
    expectDocumentedExchange(await client.get(path), expectedStatus);
  }
});

test.each(COMMANDS)(
  'POST %s conforms when run and when refused',
  async (path, fields) => {
    for (const [faults, expectedStatus] of [
      [{}, 200],
      [{ forbidCommands: true }, 403],
      [{ licenceLapsed: true }, 402],
    ]) {
      demo.server.setFaults(faults);
      expectDocumentedExchange(
        await client.sendCommand(path, fields),
        expectedStatus,
      );
    }
  },
);

test.each([
  ['/messages?limit=201', 400],
  ['/messages?after=pruned', 404],
  ['/fleet/missing/checks', 404],
  ['/incidents/missing/timeline', 404],
  ['/commands/missing', 404],
])('GET %s conforms as a %i', async (path, expectedStatus) => {
  expectDocumentedExchange(await client.get(path), expectedStatus);
});

test('a stored command reply conforms', async () => {
  await client.sendCommand('/fleet/studio-db/check', { commandId: 'c1' });
  expectDocumentedExchange(await client.get('/commands/c1'), 200);
});

test('a delta of generated nodes with a removal conforms', async () => {
  demo.desktop.putRows('nodes', generateFleet({ nodeCount: 200 }).nodes);
  demo.desktop.removeRows('nodes', ['studio-db']);
  expectDocumentedExchange(
    await client.get(`/fleet?since=1&epoch=${demo.desktop.getEpoch()}`),
    200,
  );
});

test('POST /pair conforms', async () => {
  expectDocumentedExchange(
    await client.pair(demo.server.issuePairingCode().code),
    200,
  );
});

test('DELETE /pair conforms', async () => {
  expectDocumentedExchange(await client.unpair(), 200);
});

test('the frames of an outage conform', async () => {
  const { frames } = await openLiveSocket(demo.server, client);
  demo.startOutage();
  await waitUntil(() => frames.some(frame => frame.incidents));
  expect(
    frames.flatMap(
      frame =>
        getSchemaErrors(document.paths['/live'].get.responses[101], frame) ??
        [],
    ),
  ).toEqual([]);
});
