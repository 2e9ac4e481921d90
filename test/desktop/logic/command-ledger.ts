import * as v from 'valibot';
import { DAY_MS } from '../time';
import type { DesktopReply, DesktopRequest } from '../wire-types';
import { ApiError, parseJsonBody, toErrorReply } from './api-error';
import { ISO_TIME_SCHEMA, type CommandHandler } from './commands';
import { buildReply, getPermissions } from './envelope';
import { getRequestPath } from './request-history';
import {
  appendHistory,
  type DesktopState,
  type Device,
  type LedgerEntry,
} from './state';

const COMMAND_BODY_SCHEMA = v.looseObject({
  commandId: v.pipe(v.string(), v.nonEmpty()),
  notAfter: ISO_TIME_SCHEMA,
});

interface Command {
  request: DesktopRequest;
  device: Device;
  handler: CommandHandler;
  /** The `{id}` segment of the path. */
  id: string;
}

function getLedgerKey(device: Device, commandId: string): string {
  return `${device.keyId}/${commandId}`;
}

async function executeCommand(
  state: DesktopState,
  { request, device, handler, id }: Command,
  body: v.InferOutput<typeof COMMAND_BODY_SCHEMA>,
): Promise<DesktopReply> {
  if (state.faults.licenceLapsed) {
    throw new ApiError('licenceInactive');
  }
  const isPermitted =
    handler.permission === null ||
    getPermissions(state, device.keyId).includes(handler.permission);
  if (state.faults.forbidCommands || !isPermitted) {
    throw new ApiError('forbidden');
  }
  if (state.now() > Date.parse(body.notAfter)) {
    throw new ApiError('conflict');
  }
  // Yields even without a gate, so that the ledger entry exists before the command acts.
  await state.commandGate;
  const payload = handler.run(state, { id, body, device });
  // A synchronous result is serialized at once, so that its rows match the envelope's revision.
  const reply = buildReply(
    state,
    device.keyId,
    payload instanceof Promise ? await payload : payload,
  );
  appendHistory(state.executedCommands, {
    commandId: body.commandId,
    path: getRequestPath(request),
    body,
    keyId: device.keyId,
  });
  return reply;
}

/** Runs a command at most once per `commandId`. A repeat gets the first reply, refusals included. */
export async function submitCommand(
  state: DesktopState,
  command: Command,
): Promise<DesktopReply> {
  const body = parseJsonBody(COMMAND_BODY_SCHEMA, command.request.body);
  const key = getLedgerKey(command.device, body.commandId);
  const existingEntry = state.ledger.get(key);
  if (existingEntry) {
    return existingEntry.completion;
  }
  const entry: LedgerEntry = {
    receivedAt: state.now(),
    reply: null,
    completion: executeCommand(state, command, body).catch(toErrorReply),
  };
  state.ledger.set(key, entry);
  entry.reply = await entry.completion;
  return entry.reply;
}

export function readCommandReply(
  state: DesktopState,
  device: Device,
  commandId: string,
): DesktopReply {
  const entry = state.ledger.get(getLedgerKey(device, commandId));
  if (!entry) {
    throw new ApiError('unknownCommand');
  }
  return entry.reply ?? { ...buildReply(state, device.keyId), status: 202 };
}

export function pruneLedger(state: DesktopState): void {
  for (const [key, entry] of state.ledger) {
    if (state.now() - entry.receivedAt <= DAY_MS) {
      return;
    }
    state.ledger.delete(key);
  }
}
