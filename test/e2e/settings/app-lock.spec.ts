import { HOUR_MS, MINUTE_MS } from '../../../src/constants';
import { expect, expectAccessible, test } from '../support';
import { getButton } from '../tools/tool-steps';
import {
  answerPrompt,
  expectLocked,
  expectNoDataMounted,
  getHeading,
  getSelectedTab,
  INCIDENT_TITLE,
  LONG_ABSENCE_MS,
  openProtectedApp,
} from './settings-steps';

async function countUnlockPrompts(app) {
  const prompts = await app.phone.biometrics.listPrompts();
  return prompts.filter(prompt => prompt === 'Unlock Lanward').length;
}

async function openConfirmation(page, app) {
  await app.phone.links.deliverUrl(app.incidentUrl);
  await getButton(page, /^Acknowledge/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

/** Collects each fleet text that is drawn now, or after any later change to the document. */
function recordDrawnData(page) {
  return page.evaluateHandle(() => {
    const drawnTexts = [];
    function inspectDocument() {
      for (const element of document.querySelectorAll('body *')) {
        const isData =
          element.childElementCount === 0 &&
          /harbour|Studio/i.test(element.textContent);
        if (isData && element.checkVisibility({ opacityProperty: true })) {
          drawnTexts.push(element.textContent);
        }
      }
    }
    inspectDocument();
    new MutationObserver(inspectDocument).observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    return drawnTexts;
  });
}

test('after 6 minutes in the background, the prompt comes before any data is drawn', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await openConfirmation(page, app);
  await app.phone.lifecycle.enterBackground();
  const drawnTexts = await recordDrawnData(page);

  await app.phone.clock.advanceElapsed(LONG_ABSENCE_MS);
  await app.phone.lifecycle.setState('active');

  await expectLocked(page);
  await expect.poll(app.phone.biometrics.isPromptOpen).toBe(true);
  expect(await drawnTexts.jsonValue()).toEqual([]);
});

test('a launch is locked until the prompt succeeds', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);

  await app.restartApp();
  await expectLocked(page);
  await expectAccessible(page);
  expect(await app.phone.screen.isSplashVisible()).toBe(false);
  await answerPrompt(app, 'succeeded');

  await expect(getButton(page, /^harbour-gw/)).toBeVisible();
});

test('a background launch prompts only once the app is active', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await app.phone.lifecycle.setNextLaunchState('background');

  await app.restartApp();
  await expectLocked(page);
  expect(await countUnlockPrompts(app)).toBe(0);
  await app.phone.lifecycle.setState('active');

  await expect.poll(() => countUnlockPrompts(app)).toBe(1);
});

test('4 minutes in the background keep typed text, without a prompt', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await app.phone.links.deliverUrl(app.incidentUrl);
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('Rang the ISP');

  await app.phone.lifecycle.enterBackground();
  await app.phone.clock.advanceElapsed(4 * MINUTE_MS);
  await app.phone.lifecycle.setState('active');

  await expect(note).toHaveValue('Rang the ISP');
  expect(await countUnlockPrompts(app)).toBe(0);
});

test('setting the clock back does not postpone the lock', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);

  await app.phone.lifecycle.enterBackground();
  await app.phone.clock.advance(LONG_ABSENCE_MS);
  await app.phone.clock.shiftWallClock(-HOUR_MS);
  await app.phone.lifecycle.setState('active');

  await expectLocked(page);
});

test('an inactive moment does not restart the timeout', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);

  await app.phone.lifecycle.enterBackground();
  await app.phone.clock.advanceElapsed(3 * MINUTE_MS);
  await app.phone.lifecycle.setState('inactive');
  await app.phone.lifecycle.suspendFor(3 * MINUTE_MS);

  await expectLocked(page);
});

for (const result of ['cancelled', 'failed']) {
  test(`a ${result} prompt leaves the app locked until Unlock is pressed`, async ({
    page,
    openApp,
  }) => {
    const app = await openProtectedApp(openApp);
    await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);

    await answerPrompt(app, result);

    await expectLocked(page);
    expect(await countUnlockPrompts(app)).toBe(1);
    await getButton(page, 'Unlock').click();
    await answerPrompt(app, 'succeeded');
    await expect(getSelectedTab(page, 'Fleet')).toBeVisible();
  });
}

test('cancelling Android’s passcode screen does not prompt again', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp, {
    phone: { platform: 'android' },
  });
  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await expect.poll(app.phone.biometrics.isPromptOpen).toBe(true);

  await app.phone.lifecycle.enterBackground();
  await answerPrompt(app, 'cancelled');
  await app.phone.lifecycle.setState('active');

  await expectLocked(page);
  expect(await countUnlockPrompts(app)).toBe(1);
});

test('reopening the locked app prompts again', async ({ openApp }) => {
  const app = await openProtectedApp(openApp);
  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await answerPrompt(app, 'cancelled');

  await app.phone.lifecycle.suspendFor(MINUTE_MS);

  expect(await countUnlockPrompts(app)).toBe(2);
});

test('a phone whose passcode was removed stays locked until it has one', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await app.phone.biometrics.queueResult('unavailable');

  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await expect(getHeading(page, 'This phone has no passcode')).toBeVisible();
  await expectNoDataMounted(page);
  await getButton(page, 'Retry').click();
  await answerPrompt(app, 'succeeded');

  await expect(getSelectedTab(page, 'Fleet')).toBeVisible();
});

test('a lock discards a half-done confirmation', async ({ page, openApp }) => {
  const app = await openProtectedApp(openApp);
  await openConfirmation(page, app);

  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await answerPrompt(app, 'succeeded');

  await expect(getHeading(page, INCIDENT_TITLE)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(app.desktop.executedCommands).toEqual([]);
});

test('unlocking restores the screen and the tab under it', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Help').click();

  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await answerPrompt(app, 'succeeded');

  await expect(getHeading(page, 'Help')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSelectedTab(page, 'More')).toBeVisible();
});
