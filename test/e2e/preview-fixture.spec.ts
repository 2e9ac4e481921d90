import { generateFleet } from '../desktop';
import { expect, test } from './support';

test('serves a custom fleet instead of the demo', async ({ openApp }) => {
  const { desktop } = await openApp({
    paired: true,
    fleet: generateFleet({ nodeCount: 7 }),
  });

  await desktop.runChecks();

  expect(desktop.getRows('nodes')).toHaveLength(7);
});

test('keeps settings across a restart', async ({ openApp }) => {
  const settings = { theme: 'light', language: 'es' } as const;
  const app = await openApp({ settings });

  await app.restartApp();

  expect(await app.getSlice('settings')).toMatchObject(settings);
});

test('controls the phone from the test process', async ({ openApp }) => {
  const app = await openApp();

  await app.phone.lifecycle.enterBackground();

  expect(await app.getSlice('session')).toMatchObject({
    lifecycle: 'background',
  });
});

test('records an uncaught page error', async ({
  page,
  openApp,
  pageProblems,
}) => {
  await openApp();

  await page.evaluate(() => {
    void Promise.reject(new Error('Deliberate failure'));
  });

  await expect.poll(() => pageProblems.shift()).toContain('Deliberate failure');
});
