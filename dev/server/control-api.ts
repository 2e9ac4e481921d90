import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import {
  API_PATH,
  type PreviewActions,
  type PreviewSession,
  type PreviewStatus,
} from '../preview-api';

export interface ControlBackend {
  getStatus(): PreviewStatus;
  actions: PreviewActions;
}

/** Sends no CORS headers, so only the preview's own origin can read the session token. */
export function createControlApi(
  session: PreviewSession,
  backend: ControlBackend,
) {
  const actions = new Map(Object.entries(backend.actions));
  const api = new Hono()
    .basePath(API_PATH)
    .get('/session', context => context.json(session))
    .use(bearerAuth({ token: session.token }))
    .get('/status', context => context.json(backend.getStatus()))
    .post('/actions/:name', async context => {
      const action = actions.get(context.req.param('name'));
      if (!action) {
        return context.notFound();
      }
      await action(...(await context.req.json()));
      return context.json(backend.getStatus());
    })
    .onError((error, context) =>
      'getResponse' in error
        ? error.getResponse()
        : context.text(error.message, 400),
    );
  return getRequestListener(api.fetch, { overrideGlobalObjects: false });
}
