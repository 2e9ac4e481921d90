import { buildTimeline } from '../../../src/utils';
import { buildIncident } from '../../desktop';

const OPENED = { kind: 'opened', at: '2027-01-08T09:00:00Z' };
const NOTE = { kind: 'note', at: '2027-01-08T10:10:00+01:00' };
const ACKNOWLEDGED_AT = '2027-01-08T09:20:00Z';

test.each([
  ['no entries', OPENED.at, [], ['opened', 'acknowledged']],
  ['no opening time', null, [], ['acknowledged']],
  [
    'unordered entries that lack the acknowledgement',
    OPENED.at,
    [NOTE, OPENED],
    ['opened', 'note', 'acknowledged'],
  ],
])('builds a timeline from %s', (_, openedAt, entries, expectedKinds) => {
  const incident = buildIncident({
    state: 'acknowledged',
    openedAt,
    ackAt: ACKNOWLEDGED_AT,
  });
  expect(buildTimeline(incident, entries).map(({ kind }) => kind)).toEqual(
    expectedKinds,
  );
});
