import { isIP } from 'node:net';
import { parseArgs } from 'node:util';
import ipaddr from 'ipaddr.js';
import QRCode from 'qrcode';
import type { DesktopServer, PairingOffer } from '../test/desktop';
import { startDemo } from './demo';
import { DESKTOP_PORT } from './demo/start-firm';

const USAGE = 'Usage: npm run desktop -- [--host IP_ADDRESS] [--port PORT]';
const OFFER_POLL_INTERVAL_MS = 1_000;

function parseOptions(): { host: string | undefined; port: number } {
  const { host, port } = parseArgs({
    options: {
      host: { type: 'string' },
      port: { type: 'string', default: String(DESKTOP_PORT) },
    },
  }).values;
  // The address goes into the QR code, so a wildcard would give a code that no phone can use.
  if (
    host !== undefined &&
    (!isIP(host) || ipaddr.parse(host).range() === 'unspecified')
  ) {
    throw new Error(
      `--host must be this computer's IP address on the phone's network, not "${host}"`,
    );
  }
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new Error(`--port must be an integer from 0 to 65535, not "${port}"`);
  }
  return { host, port: Number(port) };
}

async function printOffer(
  server: DesktopServer,
  offer: PairingOffer,
): Promise<void> {
  console.log(`
${await QRCode.toString(offer.link, { type: 'terminal', small: true })}
Desktop address  ${server.lanUrl.replace('https://', '')}
Pairing code     ${offer.code} (until ${new Date(offer.expiresAt).toLocaleTimeString()})
Fingerprint      ${server.fingerprint}
`);
}

async function runDesktop(): Promise<void> {
  const { host, port } = parseOptions();
  const { server, desktop } = await startDemo({
    listenHost: host,
    listenPort: port,
    // A real phone must be given the listener's own address, not the demo's fixture addresses.
    advertisedLanAddress: undefined,
    advertisedMeshAddress: null,
  });
  console.log(
    `${desktop.host.name} is running with demo data. Ctrl-C stops it.`,
  );
  if (host === undefined) {
    console.log(
      'It listens on loopback only. To pair a real phone, pass --host IP_ADDRESS.',
    );
  }
  desktop.subscribeToLog(({ at, text }) =>
    console.log(`${new Date(at).toLocaleTimeString()}  ${text}`),
  );

  let printedLink = '';
  async function printNewOffer(): Promise<void> {
    const offer = server.getPairingOffer();
    if (offer.link !== printedLink) {
      printedLink = offer.link;
      await printOffer(server, offer);
    }
  }
  await printNewOffer();
  desktop.repeatTask(OFFER_POLL_INTERVAL_MS, printNewOffer);
}

runDesktop().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
});
