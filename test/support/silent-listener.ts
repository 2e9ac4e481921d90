import { once } from 'node:events';
import { connect } from 'node:net';
import { Worker } from 'node:worker_threads';

const BLOCKED_LISTENER_SOURCE = `
  const { parentPort } = require('node:worker_threads');
  const server = require('node:net').createServer();
  server.listen({ host: '127.0.0.1', port: 0, backlog: 1 }, () => {
    parentPort.postMessage(server.address().port);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  });
`;

/** A loopback port whose accept queue is full, so the kernel drops every further connection. */
export async function startSilentListener() {
  const worker = new Worker(BLOCKED_LISTENER_SOURCE, { eval: true });
  const [port] = (await once(worker, 'message')) as [number];
  // Linux queues one connection more than the backlog.
  const fillerSockets = [
    connect(port, '127.0.0.1'),
    connect(port, '127.0.0.1'),
  ];
  await Promise.race(fillerSockets.map(socket => once(socket, 'connect')));
  return {
    port,
    async stop() {
      fillerSockets.forEach(socket => socket.destroy());
      await worker.terminate();
    },
  };
}
