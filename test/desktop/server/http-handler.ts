import { setTimeout as delay } from 'node:timers/promises';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import type { Desktop } from '../create-desktop';
import type { DesktopRequest, Route } from '../wire-types';
import {
  isCommand,
  isRouteSilent,
  type OneShotFault,
  type TransportFaults,
} from './transport-faults';

const HTML_PAGE =
  '<!doctype html><title>Sign in</title><h1>Sign in to use this network</h1>';

export interface RouteContext {
  route: Route;
  desktop: Desktop;
  /** The server's current faults, mutated in place. */
  faults: Readonly<TransportFaults>;
  takeFault(request: DesktopRequest): OneShotFault | undefined;
}

export function createHttpHandler({
  route,
  desktop,
  faults,
  takeFault,
}: RouteContext) {
  const app = new Hono<{ Bindings: HttpBindings }>();

  app.all('*', async context => {
    const { incoming } = context.env;
    const request: DesktopRequest = {
      method: context.req.method,
      // The signature covers the request target as sent, so it must not be normalized.
      pathWithQuery: incoming.url ?? '/',
      headers: incoming.headers,
      body: await context.req.text(),
      route,
    };

    function dropConnection(): Response {
      incoming.socket.destroy();
      return RESPONSE_ALREADY_SENT;
    }

    if (isRouteSilent(faults, route)) {
      return RESPONSE_ALREADY_SENT;
    }
    if (faults.htmlPage) {
      return context.html(HTML_PAGE);
    }
    const fault = takeFault(request);
    if (
      fault?.kind === 'loseRequest' ||
      (faults.loseRequests && isCommand(request))
    ) {
      return dropConnection();
    }
    const { status, body } = await desktop.handleRequest(request);
    if (
      fault?.kind === 'loseReply' ||
      (faults.loseReplies && isCommand(request))
    ) {
      return dropConnection();
    }
    if (fault?.kind === 'stallReply') {
      context.env.outgoing.writeHead(status).write(body.slice(0, 1));
      return RESPONSE_ALREADY_SENT;
    }
    if (fault?.kind === 'holdReply') {
      await fault.waitForRelease();
    }
    if (faults.replyDelayMs > 0) {
      await delay(faults.replyDelayMs, undefined, { ref: false });
    }
    if (isRouteSilent(faults, route)) {
      return RESPONSE_ALREADY_SENT;
    }
    return new Response(
      faults.truncatedJson ? body.slice(0, body.length / 2) : body,
      {
        status,
        headers: {
          'Content-Type': 'application/json; charset=utf-8',
          'Cache-Control': 'no-store',
        },
      },
    );
  });

  return getRequestListener(app.fetch, { overrideGlobalObjects: false });
}
