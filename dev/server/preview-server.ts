import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import type { PhoneSettings } from '../../test/support/simulated/phone-state';
import {
  serveBridgeSession,
  type BridgeNetwork,
} from '../bridge/bridge-session';
import { BRIDGE_PATH } from '../bridge/protocol';
import { API_PATH, type PreviewSession } from '../preview-api';
import { createControlApi, type ControlBackend } from './control-api';
import { isOwnPageRequest } from './request-guard';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface PreviewServerOptions {
  port: number;
  backend: ControlBackend & { network: BridgeNetwork };
  phoneSettings: PhoneSettings;
  createPageHandler(server: Server): RequestListener | Promise<RequestListener>;
}

/** Serves the pages, the panel's API and the bridge on one loopback port. */
export async function startPreviewServer({
  port,
  backend,
  phoneSettings,
  createPageHandler,
}: PreviewServerOptions) {
  const session: PreviewSession = {
    token: randomUUID(),
    isRealNetwork: backend.network.allowNonLoopback,
    phoneSettings,
  };
  const server = createServer();
  const bridge = new WebSocketServer({ noServer: true });
  const handleApiRequest = createControlApi(session, backend);
  const handlePageRequest = await createPageHandler(server);

  server.on('request', (request, response) => {
    if (!isOwnPageRequest(request)) {
      response.writeHead(403).end('Forbidden Host or Origin');
    } else if (request.url?.startsWith(`${API_PATH}/`)) {
      void handleApiRequest(request, response);
    } else {
      response.setHeader('X-Frame-Options', 'SAMEORIGIN');
      handlePageRequest(request, response);
    }
  });

  server.on('upgrade', (request, socket, head) => {
    // Vite handles the upgrade of its own hot-reload socket.
    if (!request.url?.startsWith(BRIDGE_PATH)) {
      return;
    }
    const isAuthorized =
      request.headers.origin !== undefined &&
      isOwnPageRequest(request) &&
      request.url === `${BRIDGE_PATH}?token=${session.token}`;
    if (isAuthorized) {
      bridge.handleUpgrade(request, socket, head, client =>
        serveBridgeSession(client, backend.network),
      );
    } else {
      socket
        .on('error', () => socket.destroy())
        .end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
  });

  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    stop() {
      bridge.clients.forEach(client => client.terminate());
      server.close();
      server.closeAllConnections();
    },
  };
}
