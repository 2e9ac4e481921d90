import type { Server } from 'node:http';
import { parseArgs } from 'node:util';
import { startEnvironment } from './environment/start-environment';
import { startPreviewServer } from './server/preview-server';
import createViteConfig from './vite.config';

const DEFAULT_PORT = '5173';

async function createViteHandler(server: Server) {
  const { createServer } = await import('vite');
  const vite = await createServer({
    ...createViteConfig({ command: 'serve', mode: 'development' }),
    configFile: false,
    server: { middlewareMode: true, cors: false, ws: { server } },
  });
  return vite.middlewares;
}

/** Everything runs in this one process, so Ctrl-C stops it all. */
async function startPreview() {
  const { values } = parseArgs({
    options: { 'real-network': { type: 'boolean' } },
  });
  const { url } = await startPreviewServer({
    port: Number(process.env.PORT || DEFAULT_PORT),
    backend: await startEnvironment({ isRealNetwork: values['real-network'] }),
    phoneSettings: { deviceName: 'Preview phone' },
    createPageHandler: createViteHandler,
  });
  console.log(`Lanward preview: ${url}`);
}

startPreview().catch((error: NodeJS.ErrnoException) => {
  const isPortError = ['EADDRINUSE', 'EACCES', 'ERR_SOCKET_BAD_PORT'].includes(
    error.code ?? '',
  );
  console.error(
    isPortError ? `${error.message}\nSet PORT to a free port.` : error.message,
  );
  process.exit(1);
});
