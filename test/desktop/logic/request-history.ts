import type { DesktopReply, DesktopRequest } from '../wire-types';
import {
  appendHistory,
  type DesktopState,
  type ReceivedRequest,
} from './state';

export function getRequestPath(request: DesktopRequest): string {
  return request.pathWithQuery.replace(/\?.*/, '');
}

/** Records `request` on arrival. The returned function adds its reply. */
export function recordRequest(
  state: DesktopState,
  request: DesktopRequest,
): (reply: DesktopReply) => void {
  const entry: ReceivedRequest = {
    ...request,
    path: getRequestPath(request),
    status: null,
    replyByteCount: 0,
  };
  appendHistory(state.requests, entry);
  return reply => {
    entry.status = reply.status;
    entry.replyByteCount = Buffer.byteLength(reply.body);
  };
}
