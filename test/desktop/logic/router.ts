import { unescape } from 'node:querystring';
import type { DesktopReply, DesktopRequest } from '../wire-types';
import { ApiError, requireFound, toErrorReply } from './api-error';
import { authenticateRequest } from './authentication';
import { readCommandReply, submitCommand } from './command-ledger';
import { COMMAND_HANDLERS } from './commands';
import { applyDeadlines } from './deadlines';
import { buildReply } from './envelope';
import { pairDevice, removeDevice } from './pairing';
import { READ_HANDLERS } from './reads';
import { getRequestPath, recordRequest } from './request-history';
import type { DesktopState } from './state';

/** Splits `/fleet/nas%201/checks` into the template `/fleet/{id}/checks` and the id `nas 1`. */
export function parsePath(path: string): { template: string; id: string } {
  const [, resource, encodedId, ...suffix] = path.split('/');
  if (
    encodedId === undefined ||
    (suffix.length === 0 && resource !== 'commands')
  ) {
    return { template: path, id: '' };
  }
  return {
    template: ['', resource, '{id}', ...suffix].join('/'),
    id: unescape(encodedId),
  };
}

async function routeRequest(
  state: DesktopState,
  request: DesktopRequest,
): Promise<DesktopReply> {
  const { method, pathWithQuery } = request;
  const path = getRequestPath(request);
  if (method === 'POST' && path === '/pair') {
    return pairDevice(state, request);
  }
  const device = authenticateRequest(state, request);
  const { template, id } = parsePath(path);
  if (method === 'DELETE' && path === '/pair') {
    removeDevice(state, device.keyId);
    return buildReply(state, device.keyId);
  }
  if (method === 'POST') {
    return submitCommand(state, {
      request,
      device,
      id,
      handler: requireFound(COMMAND_HANDLERS[template]),
    });
  }
  if (method !== 'GET') {
    throw new ApiError('notFound');
  }
  if (template === '/commands/{id}') {
    return readCommandReply(state, device, id);
  }
  const readPayload = requireFound(READ_HANDLERS[template]);
  if (state.faults.forbidReads) {
    throw new ApiError('forbidden');
  }
  if (state.faults.licenceLapsed) {
    return buildReply(state, device.keyId);
  }
  const query = new URLSearchParams(pathWithQuery.slice(path.length));
  return buildReply(state, device.keyId, readPayload(state, { id, query }));
}

export async function handleRequest(
  state: DesktopState,
  request: DesktopRequest,
): Promise<DesktopReply> {
  applyDeadlines(state);
  const recordReply = recordRequest(state, request);
  const reply = await routeRequest(state, request).catch(toErrorReply);
  recordReply(reply);
  return reply;
}
