import {
  COMMAND_LIFETIME_MS,
  COMMAND_RETENTION_MS,
  MAX_CLOCK_SKEW_MS,
  SECOND_MS,
} from '../../constants';
import type {
  Clock,
  CommandOutcome,
  CommandRecord,
  Envelope,
  Failure,
  Route,
} from '../../types';
import {
  DesktopError,
  getFailure,
  getReplyFailure,
  parseReply,
  waitForDelay,
  type CommandRule,
} from '../../utils';
import type { DesktopClient, RoutedReply } from './desktop-client';

const STATUS_QUERY_INTERVAL_MS = SECOND_MS;
// After this many queries in a row go unanswered, the user hears "Outcome unknown" instead of waiting.
const MAX_UNANSWERED_QUERIES = 3;
// An error reply has no epoch, and this is the smallest read that does.
const EPOCH_READ_PATH = '/messages?limit=1';

/** After a POST, these failures leave open whether the desktop ran the command. */
const LOST_REPLY_FAILURES: readonly Failure[] = [
  'unreachable',
  'serverError',
  'invalidReply',
  'replyTooLarge',
  'unexpected',
];

/** A status query never fails with these itself, so they are the command's stored reply. */
const STORED_REPLY_FAILURES: readonly Failure[] = [
  'conflict',
  'licenceInactive',
];

export interface CommandResult {
  outcome: CommandOutcome;
  envelope?: Envelope;
}

interface CommandDelivery {
  client: DesktopClient;
  clock: Clock;
  record: CommandRecord;
  rule: CommandRule;
  /** The monotonic time of the confirmation. */
  confirmedAtElapsedMs: number;
  /** Evaluated immediately before each POST. A failure cancels it. */
  getRefusal(): Failure | null;
}

type QueryAnswer =
  | { state: 'settled'; result: CommandResult }
  | { state: 'unrecorded'; reply: RoutedReply }
  | { state: 'running' | 'unanswered' };

const UNKNOWN_RESULT: CommandResult = {
  outcome: { status: 'unknown', failure: null },
};

function createDoneResult(reply: RoutedReply): CommandResult {
  return {
    outcome: { status: 'done', failure: null },
    envelope: parseReply(reply),
  };
}

function requestStatus(
  client: DesktopClient,
  record: CommandRecord,
): Promise<RoutedReply> {
  return client.request({ method: 'GET', path: `/commands/${record.id}` });
}

async function queryStatus(
  client: DesktopClient,
  record: CommandRecord,
): Promise<QueryAnswer> {
  try {
    const reply = await requestStatus(client, record);
    if (reply.status === 202) {
      return { state: 'running' };
    }
    if (reply.status === 404 && getReplyFailure(reply) === 'unknownCommand') {
      return { state: 'unrecorded', reply };
    }
    return { state: 'settled', result: createDoneResult(reply) };
  } catch (error) {
    const failure = getFailure(error);
    return STORED_REPLY_FAILURES.includes(failure)
      ? {
          state: 'settled',
          result: { outcome: { status: 'refused', failure } },
        }
      : { state: 'unanswered' };
  }
}

/** A restored desktop may have lost its record of a command that it ran, so `unknownCommand` needs this check after it. */
function verifyEpoch(
  client: DesktopClient,
  record: CommandRecord,
  route: Route,
): Promise<boolean> {
  return client
    .request({ method: 'GET', path: EPOCH_READ_PATH }, route)
    .then(reply => parseReply(reply).epoch === record.epoch)
    .catch(() => false);
}

/** Asks once about a command whose reply was lost. Never sends it. */
export async function queryCommand(
  client: DesktopClient,
  record: CommandRecord,
): Promise<CommandResult> {
  const answer = await queryStatus(client, record);
  if (answer.state !== 'unrecorded') {
    return answer.state === 'settled' ? answer.result : UNKNOWN_RESULT;
  }
  const { signedAtMs, route } = answer.reply;
  const ageMs = signedAtMs - record.confirmedAtMs;
  // Earlier, a delayed POST could still arrive; later, the desktop may have forgotten the id.
  const isAbsenceConclusive =
    ageMs > COMMAND_LIFETIME_MS + MAX_CLOCK_SKEW_MS &&
    ageMs < COMMAND_RETENTION_MS - 2 * MAX_CLOCK_SKEW_MS;
  return isAbsenceConclusive && (await verifyEpoch(client, record, route))
    ? { outcome: { status: 'notSent', failure: 'unreachable' } }
    : UNKNOWN_RESULT;
}

/** Delivers a confirmed command at most once. Every POST carries the same `commandId`. */
export async function deliverCommand({
  client,
  clock,
  record,
  rule,
  confirmedAtElapsedMs,
  getRefusal,
}: CommandDelivery): Promise<CommandResult> {
  const deadlineElapsedMs = confirmedAtElapsedMs + COMMAND_LIFETIME_MS;
  const notAfterMs = record.confirmedAtMs + COMMAND_LIFETIME_MS;
  const body = JSON.stringify({
    ...rule.body,
    commandId: record.id,
    notAfter: new Date(notAfterMs).toISOString(),
  });
  // Also after the clock is set back, which would leave `notAfter` far in the future.
  const isExpired = () =>
    clock.getElapsedMs() >= deadlineElapsedMs ||
    Math.abs(clock.getWallTimeMs() - record.confirmedAtMs) >=
      COMMAND_LIFETIME_MS;

  async function postCommand(route: Route): Promise<CommandResult> {
    let wasDispatched = false;
    function checkGuards() {
      const refusal = isExpired() ? 'expired' : getRefusal();
      if (refusal) {
        throw new DesktopError(refusal);
      }
      wasDispatched = true;
    }
    try {
      return createDoneResult(
        await client.requestOnce(
          { method: 'POST', path: rule.path, body },
          route,
          checkGuards,
        ),
      );
    } catch (error) {
      const failure = getFailure(error);
      if (!wasDispatched || failure === 'pinMismatch') {
        return { outcome: { status: 'notSent', failure } };
      }
      return LOST_REPLY_FAILURES.includes(failure)
        ? UNKNOWN_RESULT
        : { outcome: { status: 'refused', failure } };
    }
  }

  async function settleLostReply(): Promise<CommandResult> {
    let unansweredCount = 0;
    do {
      const answer = await queryStatus(client, record);
      if (answer.state === 'settled') {
        return answer.result;
      }
      if (answer.state === 'unrecorded') {
        if (!(await verifyEpoch(client, record, answer.reply.route))) {
          return UNKNOWN_RESULT;
        }
        const result = await postCommand(answer.reply.route);
        // A refusal of this POST says nothing about the earlier one, which may still be in transit.
        if (result.outcome.status !== 'unknown') {
          return result.outcome.status === 'done' ? result : UNKNOWN_RESULT;
        }
      }
      unansweredCount = answer.state === 'unanswered' ? unansweredCount + 1 : 0;
      await waitForDelay(STATUS_QUERY_INTERVAL_MS);
    } while (unansweredCount < MAX_UNANSWERED_QUERIES && !isExpired());
    return UNKNOWN_RESULT;
  }

  // A read finds the working route first: a POST that times out cannot be reported as "Not sent".
  let route: Route;
  try {
    route = (await requestStatus(client, record)).route;
  } catch (error) {
    return { outcome: { status: 'notSent', failure: getFailure(error) } };
  }
  const result = await postCommand(route);
  return result.outcome.status === 'unknown' ? settleLostReply() : result;
}
