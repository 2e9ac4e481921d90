import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { PHONE_CONTEXT_OPTIONS } from '../test/e2e/support/browser-options';
import buildPreview from '../test/e2e/support/build-preview';
import { launchPreview } from '../test/e2e/support/launch-preview';
import { SCREEN_SECTIONS } from '../test/e2e/tour/sections';
import { createTour } from '../test/e2e/tour/tour';
import { findChromium } from '../test/support/find-chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../docs/images');

const STOP_NAMES_BY_IMAGE = {
  overview: ['fleet', 'outage', 'power-dialog', 'port-check', 'terminal'],
  pairing: ['welcome', 'scanner', 'manual-pairing', 'fingerprint'],
  fleet: ['fleet', 'node', 'places', 'place'],
  incidents: ['outage', 'acknowledge', 'incident', 'message-log'],
  operations: ['operations', 'attention', 'power', 'power-dialog'],
  'ai-administrator': [
    'assistant-intro',
    'assistant-consent',
    'assistant-answer',
    'assistant-step',
  ],
  'network-tools': ['network-check', 'discovery', 'port-check', 'on-site'],
  shell: ['host-form', 'host-key', 'terminal', 'helper'],
  vpn: ['vpn-guide', 'vpn'],
  alerts: ['alerts', 'message-log'],
  widgets: ['widget-place', 'wide-widgets', 'small-widgets'],
  settings: ['more', 'settings', 'desktop', 'help'],
};

const { width: PHONE_WIDTH, height: PHONE_HEIGHT } =
  PHONE_CONTEXT_OPTIONS.viewport;
const PHONE_GAP = 16;
const PREVIEW_VIEWPORT = { width: 1440, height: 900 };
// A palette makes each file about a third of its true-color size.
const PNG_OPTIONS = { palette: true, dither: 0 };

function drawPhoneShape(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${PHONE_WIDTH}" height="${PHONE_HEIGHT}"><rect width="100%" height="100%" rx="36" ${attributes}/></svg>`,
  );
}

/** Rounds the corners, and adds an edge that shows on a dark page. */
function frameScreenshot(screenshot: Buffer): Promise<Buffer> {
  return sharp(screenshot)
    .composite([
      { input: drawPhoneShape('fill="none" stroke="#555" stroke-width="4"') },
      { input: drawPhoneShape(''), blend: 'dest-in' },
    ])
    .toBuffer();
}

async function captureStops(browser: Browser): Promise<Map<string, Buffer>> {
  const imageByStopName = new Map<string, Buffer>();
  for (const { options, run } of SCREEN_SECTIONS) {
    const page = await browser.newPage(PHONE_CONTEXT_OPTIONS);
    const app = await launchPreview(page, options);
    await run(
      createTour(page, app, 'en', async stopName =>
        imageByStopName.set(
          stopName,
          await frameScreenshot(await page.screenshot()),
        ),
      ),
    );
    await page.close();
    await app.stop();
  }
  return imageByStopName;
}

async function capturePreviewPage(browser: Browser): Promise<Buffer> {
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    viewport: PREVIEW_VIEWPORT,
  });
  const app = await launchPreview(page, { paired: true, withPanel: true });
  await app.frame.getByText(/^Live over/).waitFor();
  const screenshot = await page.screenshot();
  await page.close();
  await app.stop();
  return screenshot;
}

function writeImage(name: string, image: ReturnType<typeof sharp>) {
  return image
    .png(PNG_OPTIONS)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

async function takeScreenshots() {
  await buildPreview();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // A phone draws text without hinting or colored fringes.
    args: ['--font-render-hinting=none', '--disable-lcd-text'],
  });
  const imageByStopName = await captureStops(browser);
  await writeImage('preview', sharp(await capturePreviewPage(browser)));
  await browser.close();

  for (const [name, stopNames] of Object.entries(STOP_NAMES_BY_IMAGE)) {
    const images = stopNames.map(stopName => imageByStopName.get(stopName)!);
    const join = {
      across: images.length,
      shim: PHONE_GAP,
      background: 'transparent',
    };
    await writeImage(name, sharp(images, { join }));
  }
}

void takeScreenshots();
