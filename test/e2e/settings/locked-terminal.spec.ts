import { MINUTE_MS } from '../../../src/constants';
import {
  expectConnected,
  getButton,
  getOutputRow,
  openTerminal,
  saveHost,
  typeLine,
} from '../shell/shell-steps';
import { expect, test } from '../support';
import {
  answerPrompt,
  expectLocked,
  LONG_ABSENCE_MS,
  openProtectedApp,
} from './settings-steps';

async function openUsedTerminal(page, openApp) {
  const app = await openProtectedApp(openApp);
  await saveHost(app);
  await openTerminal(page);
  await typeLine(page, 'echo earlier');
  await expect(getOutputRow(page, 'earlier')).toBeVisible();
  return app;
}

test('a terminal session survives a short absence that ends with a link', async ({
  page,
  openApp,
}) => {
  const app = await openUsedTerminal(page, openApp);

  await app.phone.lifecycle.enterBackground();
  await app.phone.clock.advanceElapsed(MINUTE_MS);
  await app.phone.links.deliverUrl(app.placeUrl);
  await app.phone.lifecycle.setState('active');
  await getButton(page, 'Stay').click();

  await expectConnected(page);
  await expect(getOutputRow(page, 'earlier')).toBeVisible();
});

test('a lock removes the terminal and its output', async ({
  page,
  openApp,
}) => {
  const app = await openUsedTerminal(page, openApp);

  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);

  await expectLocked(page);
  await expect(page.locator('iframe')).toHaveCount(0);
  await answerPrompt(app, 'succeeded');
  await expectConnected(page);
  await expect(getOutputRow(page, 'earlier')).toHaveCount(0);
});
