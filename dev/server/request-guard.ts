import type { IncomingMessage } from 'node:http';

const LOOPBACK_HOST_NAMES = ['127.0.0.1', 'localhost'];

/** The Host check stops DNS rebinding; the Origin check stops other pages in the same browser. */
export function isOwnPageRequest({
  headers,
  socket,
}: IncomingMessage): boolean {
  const isOwnHost = LOOPBACK_HOST_NAMES.some(
    name => headers.host === `${name}:${socket.localPort}`,
  );
  return (
    isOwnHost &&
    (headers.origin === undefined ||
      headers.origin === `http://${headers.host}`)
  );
}
