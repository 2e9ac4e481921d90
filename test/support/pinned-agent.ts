import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { Agent, type RequestOptions } from 'node:https';
import { Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { connect, type TLSSocket } from 'node:tls';
import type { PinsByHost } from '../../src/types';
import { PinMismatchError } from '../../src/utils/pin-mismatch-error';
import type { Endpoint } from './routing';
import type { SocketRegistry } from './socket-registry';

export interface PinnedRequestOptions extends RequestOptions {
  /** Aborts the TCP connect and TLS handshake. Node withholds `signal` from agents. */
  handshakeSignal: AbortSignal;
}

function computeLeafPin(socket: TLSSocket): string {
  const certificate = socket.getPeerX509Certificate();
  if (!certificate) {
    throw new Error('TLS peer presented no certificate');
  }
  const spki = certificate.publicKey.export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(spki).digest('base64');
}

/** Gives a request its socket only after the pin check, so a mismatch sends no request byte. */
export class PinnedAgent extends Agent {
  private readonly pins: PinsByHost;
  private readonly registry: SocketRegistry;

  constructor(pins: PinsByHost, registry: SocketRegistry) {
    // With a timeout, Node honours the server's Keep-Alive hint and retires idle sockets first.
    super({ keepAlive: true, timeout: 60_000 });
    this.pins = pins;
    this.registry = registry;
  }

  createConnection(
    options: PinnedRequestOptions,
    callback?: (error: Error | null, socket: Duplex) => void,
  ): undefined {
    const endpoint = { host: String(options.host), port: Number(options.port) };
    this.connectPinned(endpoint, options.handshakeSignal).then(
      socket => callback?.(null, socket),
      callback as (error: Error) => void,
    );
  }

  closeIdleSockets(): void {
    for (const socket of Object.values(this.freeSockets).flat()) {
      socket?.destroy();
    }
  }

  private async connectPinned(endpoint: Endpoint, signal: AbortSignal) {
    signal.throwIfAborted();
    const tcpSocket = new Socket().setNoDelay();
    const route = this.registry.registerSocket(tcpSocket, endpoint);
    let outermostSocket = tcpSocket;
    try {
      if (typeof route !== 'string') {
        tcpSocket.connect(route);
      } else if (route !== 'timeout') {
        throw new Error(
          `Cannot connect to ${endpoint.host}:${endpoint.port}: ${route}`,
        );
      }
      await once(tcpSocket, 'connect', { signal });

      // The pin replaces chain validation, because a desktop's certificate is self-signed.
      const tlsSocket = connect({
        socket: tcpSocket,
        rejectUnauthorized: false,
      });
      this.registry.replaceSocket(tcpSocket, tlsSocket);
      outermostSocket = tlsSocket;
      await once(tlsSocket, 'secureConnect', { signal });
      const presentedPin = computeLeafPin(tlsSocket);
      if (presentedPin !== this.pins[endpoint.host]) {
        throw new PinMismatchError(presentedPin);
      }
      return tlsSocket;
    } catch (error) {
      outermostSocket.destroy();
      throw error;
    }
  }
}
