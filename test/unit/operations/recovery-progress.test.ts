import { advanceRecovery, getRecoveryStage } from '../../../src/utils';
import { toIsoTime } from '../../desktop';

const SENT_AT_MS = Date.parse('2027-01-08T03:00:00Z');
const getTimeMs = seconds => SENT_AT_MS + seconds * 1000;
const passAt = seconds => ({ at: toIsoTime(getTimeMs(seconds)), ok: true });
const failAt = seconds => ({ ...passAt(seconds), ok: false });

const SENT = {
  sentAtMs: SENT_AT_MS,
  baselineMs: SENT_AT_MS,
  observedAtMs: SENT_AT_MS,
  hasRun: true,
  wasDown: false,
  downAtMs: null,
  backAtMs: null,
};
const SENT_WHILE_DOWN = { ...SENT, wasDown: true };
const UNCONFIRMED = { ...SENT, hasRun: false };

function observeNode(recovery, status, checks, seconds) {
  const observation = { status, checks, nowMs: getTimeMs(seconds) };
  return { ...recovery, ...advanceRecovery(recovery, observation) };
}

// prettier-ignore
test.each([
  ['keeps answering', SENT, 'ok', [passAt(30)], 60, 'waitingForDown'],
  ['answers until the timeout', SENT, 'ok', [passAt(30)], 300, 'neverDown'],
  ['failed only before the command', SENT, 'ok', [passAt(30), failAt(-30)], 60, 'waitingForDown'],
  ['first failed after the timeout', SENT, 'ok', [passAt(930), failAt(900)], 960, 'neverDown'],
  ['failed one check and is not yet called down', SENT, 'ok', [failAt(30), passAt(1)], 40, 'waitingForReturn'],
  ['failed one check and then answered', SENT, 'ok', [passAt(60), failAt(30)], 70, 'back'],
  ['answered between two failures', SENT, 'ok', [failAt(90), passAt(60), failAt(30)], 95, 'waitingForReturn'],
  ['is down at the timeout', SENT, 'down', [failAt(30)], 300, 'notBack'],
  ['is down by checks that a slow clock dated earlier', SENT, 'down', [failAt(-10)], 40, 'waitingForReturn'],
  ['was already down and still is', SENT_WHILE_DOWN, 'down', [failAt(30)], 60, 'waitingForReturn'],
  ['was already down and answers', SENT_WHILE_DOWN, 'warning', [passAt(60), failAt(30)], 70, 'back'],
  ['was listed as down but last answered before the command', SENT_WHILE_DOWN, 'ok', [passAt(-5)], 2, 'waitingForReturn'],
  ['has a stopped monitor', SENT, 'monitorStopped', [passAt(60), failAt(30)], 400, 'unmonitored'],
  ['keeps answering after a lost reply', UNCONFIRMED, 'ok', [passAt(30)], 60, 'unconfirmed'],
  ['went down after a lost reply', UNCONFIRMED, 'down', [failAt(30)], 60, 'waitingForReturn'],
])('a node that %s', (_, recovery, status, checks, seconds, expectedStage) => {
  const observed = observeNode(recovery, status, checks, seconds);
  expect(getRecoveryStage(observed, status)).toBe(expectedStage);
});

test('the times are those of the checks, however late they are read', () => {
  const checks = [passAt(120), passAt(90), failAt(60), failAt(30)];

  expect(observeNode(SENT, 'ok', checks, 1500)).toMatchObject({
    downAtMs: getTimeMs(30),
    backAtMs: getTimeMs(90),
    isBackTimeExact: true,
  });
});

test.each([
  ['the history starts after the return', [passAt(3600)]],
  ['the desktop lists no checks', []],
])('the time of return is an upper bound when %s', (_, checks) => {
  expect(observeNode(SENT_WHILE_DOWN, 'ok', checks, 3600)).toMatchObject({
    backAtMs: getTimeMs(3600),
    isBackTimeExact: false,
  });
});

test('checks that passed while the node was down do not date its return', () => {
  const checks = [passAt(200), passAt(5), passAt(-25)];

  expect(observeNode(SENT_WHILE_DOWN, 'ok', checks, 210)).toMatchObject({
    backAtMs: getTimeMs(210),
    isBackTimeExact: false,
  });
});

test('stale data gives no verdict', () => {
  const recovery = observeNode(SENT, 'down', [failAt(30)], 400);
  expect(getRecoveryStage(recovery, null)).toBe('stale');
});

test('a node that came back and is down now is not shown as back', () => {
  const recovery = observeNode(SENT, 'ok', [passAt(60), failAt(30)], 70);
  expect(getRecoveryStage(recovery, 'down')).toBe('downAgain');
});
