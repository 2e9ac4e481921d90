import { once } from 'node:events';
import { request as requestHttps } from 'node:https';
import { text } from 'node:stream/consumers';
import WebSocket from 'ws';
import { createSigningClient } from './signing-client';

/** Trusts only the server's own certificate. */
export async function sendHttps(
  server,
  request,
  { url = server.lanUrl, timeoutMs = 10_000 } = {},
) {
  const outgoing = requestHttps(url, {
    method: request.method,
    path: request.pathWithQuery,
    headers: request.headers,
    ca: server.certificatePem,
    servername: 'localhost',
  });
  outgoing.setTimeout(timeoutMs, () => outgoing.destroy(new Error('timeout')));
  const [incoming] = await once(outgoing.end(request.body), 'response');
  return { status: incoming.statusCode, body: await text(incoming) };
}

export async function pairWithServer(server) {
  const client = createSigningClient(request => sendHttps(server, request));
  await client.pair(server.issuePairingCode().code);
  return client;
}

export async function openLiveSocket(server, client) {
  const socket = new WebSocket(`${server.lanUrl}/live`, {
    headers: client.signRequest('GET', '/live').headers,
    ca: server.certificatePem,
    servername: 'localhost',
  });
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  await once(socket, 'open');
  return { socket, frames };
}
