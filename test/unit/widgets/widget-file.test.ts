import { createFormatter, createI18n } from '../../../src/i18n';
import type {
  AvailableWidgetDesktop,
  UnavailableWidgetDesktop,
  WidgetDesktop,
} from '../../../src/types';
import {
  buildWidgetFile,
  createWidgetText,
  formatWidgetName,
  parseRows,
  resolveWidgetCard,
  TABLE_ROW_PARSERS,
} from '../../../src/utils';
import {
  buildIncident,
  buildNode,
  buildPlace,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toIsoTime,
  type WireNode,
  type WirePlace,
} from '../../desktop';

const SYNCED_AT_MS = new Date(2027, 0, 5, 2, 0).getTime();
const i18n = createI18n('en');

const parseNodes = (...nodes: Partial<WireNode>[]) =>
  parseRows(
    nodes.map(node => buildNode({ placeId: 'mill', ...node })),
    TABLE_ROW_PARSERS.nodes,
  );

const parsePlaces = (place: Partial<WirePlace> = {}) =>
  parseRows(
    [buildPlace({ id: 'mill', name: 'Mill Street', ...place })],
    TABLE_ROW_PARSERS.places,
  );

function buildDesktop(
  fields: Partial<AvailableWidgetDesktop> = {},
): AvailableWidgetDesktop {
  return {
    id: 'studio',
    name: 'Studio Mac',
    unavailableReason: null,
    nodes: parseNodes({ id: 'nas' }),
    places: parsePlaces(),
    incidents: [],
    checkedAt: null,
    syncedAtMs: SYNCED_AT_MS,
    hasRefreshFailed: false,
    ...fields,
  };
}

function buildFile(
  desktops: WidgetDesktop[],
  widgetPlaceId: string | null = 'mill',
) {
  return buildWidgetFile(
    { desktops, widgetHostId: 'studio', widgetPlaceId },
    createWidgetText(i18n.t, createFormatter(i18n, true)),
  );
}

test('a healthy fleet is green, with an absolute time', () => {
  expect(buildFile([buildDesktop()]).fleet).toEqual({
    tone: 'ok',
    title: 'Fleet',
    headline: 'All OK',
    figures: [
      { value: '0', label: 'Down', tone: 'unknown' },
      { value: '0', label: 'Warning', tone: 'unknown' },
      { value: '1', label: 'OK', tone: 'ok' },
    ],
    details: [],
    footer: 'Updated 5 Jan 02:00',
    staleAtMs: SYNCED_AT_MS + HOUR_MS,
    url: 'lanward://fleet',
  });
});

test.each<[string, Partial<AvailableWidgetDesktop>, string, string]>([
  ['a failed refresh', { hasRefreshFailed: true }, 'unknown', 'No contact'],
  [
    'checks that are 14 days old',
    { checkedAt: toIsoTime(SYNCED_AT_MS - 14 * DAY_MS) },
    'unknown',
    'Checks stopped',
  ],
  [
    'a stopped monitor',
    { nodes: parseNodes({ reachability: 'monitorStopped' }) },
    'unknown',
    '1 unknown',
  ],
  ['no nodes', { nodes: [] }, 'unknown', 'No nodes'],
  [
    'a warning',
    { nodes: parseNodes({ health: 'warning' }) },
    'warning',
    '1 warning',
  ],
  [
    'a down node and a failed refresh',
    { nodes: parseNodes({ health: 'down' }), hasRefreshFailed: true },
    'down',
    '1 down',
  ],
  [
    'a place reported down',
    { places: parsePlaces({ worstHealth: 'down' }) },
    'down',
    'Down',
  ],
  [
    'an incident on a healthy node',
    {
      incidents: parseRows(
        [buildIncident({ nodeId: 'nas' })],
        TABLE_ROW_PARSERS.incidents,
      ),
    },
    'warning',
    '1 incident',
  ],
])('neither widget is green with %s', (_name, fields, tone, headline) => {
  expect(buildFile([buildDesktop(fields)])).toMatchObject({
    fleet: { tone, headline },
    defaultPlace: { tone, headline },
  });
});

describe.each<[UnavailableWidgetDesktop['unavailableReason'], string]>([
  ['neverRead', 'No data yet'],
  ['licenceInactive', 'Desktop licence required'],
  ['pinMismatch', 'Certificate does not match'],
  ['revoked', 'This phone is no longer paired'],
  ['keyMissing', 'Pair this phone again'],
])('a desktop that is unavailable as %s', (unavailableReason, headline) => {
  const desktop = { id: 'studio', name: 'Studio Mac', unavailableReason };

  test('turns every card into a message', () => {
    const card = { tone: 'unknown', headline, figures: [], staleAtMs: null };
    expect(buildFile([desktop])).toMatchObject({
      fleet: card,
      defaultPlace: card,
      missingPlace: card,
      places: [],
    });
  });

  test('keeps the fleet from being green beside a healthy desktop', () => {
    expect(
      buildFile([buildDesktop({ id: 'workshop' }), desktop]),
    ).toMatchObject({
      fleet: {
        tone: 'unknown',
        headline: 'Incomplete',
        details: [expect.stringContaining('Studio Mac')],
        url: 'lanward://fleet?hostId=studio',
      },
      defaultPlace: { headline },
      missingPlace: { headline: 'Place unavailable' },
      places: [{ key: 'workshop/mill', card: { tone: 'ok' } }],
    });
  });
});

test('every card asks an unpaired phone to pair', () => {
  const card = { headline: 'Pair to see status', staleAtMs: null };
  expect(buildFile([])).toMatchObject({
    fleet: card,
    defaultPlace: card,
    missingPlace: card,
  });
});

test.each([
  [null, 'Choose a place'],
  ['deleted', 'Place removed'],
])(
  'with place id %s, the Place widget says "%s" and opens its settings',
  (placeId, headline) => {
    expect(buildFile([buildDesktop()], placeId).defaultPlace).toMatchObject({
      tone: 'unknown',
      headline,
      url: 'lanward://widgets',
    });
  },
);

test('the fleet adds up all desktops, and leads to the one with the worst place', () => {
  const workshop = buildDesktop({
    id: 'workshop',
    nodes: parseNodes({ health: 'down' }),
    places: parsePlaces({ name: 'Quay' }),
  });
  const { fleet } = buildFile([buildDesktop(), workshop]);
  expect(fleet.figures.map(({ value }) => value)).toEqual(['1', '0', '1']);
  expect(fleet).toMatchObject({
    details: ['Quay · Down'],
    url: 'lanward://fleet?hostId=workshop',
  });
});

test('the fleet ages with its oldest desktop, and a place with its own', () => {
  const file = buildFile([
    buildDesktop(),
    buildDesktop({ id: 'workshop', syncedAtMs: SYNCED_AT_MS - DAY_MS }),
  ]);
  expect(file.fleet).toMatchObject({
    footer: 'Updated 4 Jan 02:00',
    staleAtMs: SYNCED_AT_MS - DAY_MS + HOUR_MS,
  });
  expect(file.defaultPlace.staleAtMs).toBe(SYNCED_AT_MS + HOUR_MS);
});

test('checks that were already 10 minutes old go stale 10 minutes sooner', () => {
  const desktop = buildDesktop({
    checkedAt: toIsoTime(SYNCED_AT_MS - 10 * MINUTE_MS),
  });
  expect(buildFile([desktop]).fleet.staleAtMs).toBe(
    SYNCED_AT_MS + 50 * MINUTE_MS,
  );
});

test('a place lists its router before the nodes behind it', () => {
  const children = ['a', 'b', 'c'].map(id => ({
    id,
    parentId: 'router',
    health: 'down' as const,
  }));
  const nodes = parseNodes({ id: 'nas', health: 'warning' }, ...children, {
    id: 'router',
    health: 'down',
  });
  expect(buildFile([buildDesktop({ nodes })]).defaultPlace).toMatchObject({
    details: ['router · Down', 'a · Down', 'and 3 more'],
    url: 'lanward://place?hostId=studio&id=mill',
  });
});

test('a card written at 02:00 is current at 02:59, and stale with its counts at 03:01', () => {
  const { fleet, staleLabel } = buildFile([buildDesktop()]);
  expect(
    resolveWidgetCard(fleet, staleLabel, SYNCED_AT_MS + 59 * MINUTE_MS),
  ).toBe(fleet);
  expect(
    resolveWidgetCard(fleet, staleLabel, SYNCED_AT_MS + 61 * MINUTE_MS),
  ).toMatchObject({
    tone: 'unknown',
    headline: 'Stale',
    figures: [{ value: '0' }, { value: '0' }, { value: '1', tone: 'unknown' }],
  });
});

test.each([
  ['Printer (192.168.1.40)', 'Printer (•••)'],
  ['2001:db8::5', '•••'],
  ['Camera aa:bb:cc:dd:ee:ff', 'Camera •••'],
  ['Rack 1.2 at 09:30', 'Rack 1.2 at 09:30'],
  ['😀'.repeat(100), `${'😀'.repeat(29)}…`],
])('the name %s is written as %s', (name, expected) => {
  expect(formatWidgetName(name)).toBe(expected);
});
