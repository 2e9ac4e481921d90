import { version } from '../../../package.json';
import { expect, expectAccessible, test } from '../support';
import {
  getButton,
  getVisibleText,
  TECHNICIAN_OPTIONS,
} from '../tools/tool-steps';
import {
  answerPrompt,
  getHeading,
  openProtectedApp,
  pressMoreRow,
} from './settings-steps';

function getLockSwitch(page) {
  return page.getByRole('switch', { name: 'App Lock' });
}

async function openSettings(page, openApp) {
  const app = await openApp(TECHNICIAN_OPTIONS);
  await pressMoreRow(page, 'Settings');
  return app;
}

test('More and Settings hide what needs a desktop from an unpaired user', async ({
  page,
  openApp,
}) => {
  await openSettings(page, openApp);

  await expect(getVisibleText(page, version)).toBeVisible();
  await expect(getButton(page, /^(Alerts|Widgets)/)).toHaveCount(0);
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Port Check')).toBeVisible();
  await expect(getButton(page, /^(Shell|VPN)/)).toHaveCount(0);
  await expectAccessible(page);
});

test('turning App Lock on takes a successful prompt, and covers the app switcher', async ({
  page,
  openApp,
}) => {
  const app = await openSettings(page, openApp);
  await app.phone.biometrics.queueResult('unavailable');

  await getLockSwitch(page).click();
  await expect(page.getByText('This phone has no passcode.')).toBeVisible();
  await expect(getLockSwitch(page)).not.toBeChecked();
  await getLockSwitch(page).click();

  await expect(getLockSwitch(page)).toBeChecked();
  expect(await app.phone.screen.isSwitcherCoverEnabled()).toBe(true);
});

test('turning App Lock off takes a successful prompt', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await pressMoreRow(page, 'Settings');

  await getLockSwitch(page).click();
  await answerPrompt(app, 'cancelled');
  await expect(getLockSwitch(page)).toBeChecked();
  await getLockSwitch(page).click();
  await answerPrompt(app, 'succeeded');

  await expect(getLockSwitch(page)).not.toBeChecked();
});

for (const [answer, appLock] of [
  ['Turn on', true],
  ['Not now', false],
]) {
  test(`“${answer}” answers Fleet’s App Lock offer`, async ({
    page,
    openApp,
  }) => {
    const app = await openApp({
      paired: true,
      settings: { answeredPrompts: ['welcome'] },
    });

    await getButton(page, answer).click();

    await expect(page.getByText('Turn on App Lock?')).toHaveCount(0);
    expect(await app.getSlice('settings')).toMatchObject({ appLock });
  });
}

test('the theme applies at once, and after a restart', async ({
  page,
  openApp,
}) => {
  const app = await openSettings(page, openApp);

  await getButton(page, 'Theme, Dark').click();
  await page.getByRole('radio', { name: 'Light' }).click();

  await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await app.restartApp();
  await expect(getHeading(page, 'No desktop paired')).toHaveCSS(
    'color',
    'rgb(0, 0, 0)',
  );
});

test('the language applies at once, and after a restart', async ({
  page,
  openApp,
}) => {
  const app = await openSettings(page, openApp);

  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(getHeading(page, 'Ajustes')).toBeVisible();
  await app.restartApp();
  await expect(page.getByRole('tab', { name: 'Más' })).toBeVisible();
});

test('a setting that cannot be saved says so', async ({ page, openApp }) => {
  const app = await openSettings(page, openApp);
  await app.phone.storage.setFailures(['write']);

  await getLockSwitch(page).click();

  await expect(
    getVisibleText(page, 'Changes are not being saved'),
  ).toBeVisible();
});

test('a package’s licence can be found and read', async ({ page, openApp }) => {
  await openSettings(page, openApp);
  await getButton(page, 'Open-source licences').click();

  await page.getByRole('searchbox').fill('axios');
  await getButton(page, /^axios, MIT/).click();

  await expect(page.getByRole('dialog')).toContainText(
    'Permission is hereby granted',
  );
});

test('Diagnostics shares its log, without names or addresses, only when asked', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ paired: true });
  app.server.setFaults({ htmlPage: true });
  await app.dispatch('refreshDesktop', app.desktop.host.id);
  await pressMoreRow(page, 'Settings');
  await getButton(page, 'Diagnostics').click();
  await expect(page.getByText('A refresh failed')).toBeVisible();
  expect(await app.phone.sharing.listSharedTexts()).toEqual([]);

  await getButton(page, 'Share').click();

  const [report] = await app.phone.sharing.listSharedTexts();
  expect(report).toContain('refreshFailed invalidReply');
  expect(report).not.toMatch(/Studio|192\.168/);
});
