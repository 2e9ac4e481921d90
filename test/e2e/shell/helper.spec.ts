import { createDemoHelper } from '../../../dev/demo/ssh/demo-helper';
import { MINUTE_MS } from '../../../src/constants';
import { expect, expectAccessible, test } from '../support';
import { doubleTapIntoDialog } from '../support/double-tap';
import {
  getButton,
  getField,
  getVisibleText,
  openShellHosts,
  saveHost,
  trustHostKey,
} from './shell-steps';

let app;
let demoHelper;
/** Replaces the demo's answers, by the call that they answer. */
let answerByCall;

const listActionCalls = () =>
  demoHelper.receivedCalls.filter(call => !call.startsWith('read_'));

function handleExec(request) {
  const result = demoHelper.handleExec(request);
  return answerByCall[demoHelper.receivedCalls.at(-1)] ?? result;
}

async function typeRebootConfirmation(page) {
  await getButton(page, 'Reboot host').click();
  await expect(getButton(page, 'Reboot')).toBeDisabled();
  await getField(page, 'Type nas to confirm').fill('nas');
  await expect(getButton(page, 'Reboot')).toBeEnabled();
}

test.beforeEach(async ({ page, openApp }) => {
  demoHelper = createDemoHelper();
  answerByCall = {};
  app = await openApp({ paired: true, ssh: { handleExec } });
  await saveHost(app);
  await openShellHosts(page);
  await getButton(page, 'Helper for nas').click();
  await trustHostKey(page);
  await expect(getVisibleText(page, 'postgres')).toBeVisible();
});

test('draws the report as cards', async ({ page }) => {
  for (const text of [
    '41 d',
    '0.42',
    '6.2 GB used, 9.1 GB free',
    '/srv',
    '91%',
    'backup.service',
    'reports',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expectAccessible(page);
});

test('says what it could not check', async ({ page }) => {
  answerByCall.read_services = {
    stdout: 'lanward-helper:Linux\nsystemctl\n',
    exitStatus: 98,
  };

  await getButton(page, 'Refresh').click();

  await expect(
    page.getByText('systemctl was not found on this host.'),
  ).toBeVisible();
  await expect(page.getByText('Not checked')).toBeVisible();
  await expect(page.getByText('No service has failed.')).toBeHidden();
});

for (const { kind, name, logText, textAfterRestart } of [
  {
    kind: 'service',
    name: 'backup.service',
    logText: 'Quota exceeded',
    textAfterRestart: 'No service has failed.',
  },
  {
    kind: 'container',
    name: 'reports',
    logText: 'Starting reports',
    textAfterRestart: 'Up 1 second',
  },
]) {
  test(`shows the last log lines of a ${kind}`, async ({ page }) => {
    await getButton(page, new RegExp(`^${name}`)).click();

    await expect(page.getByText(logText)).toBeVisible();
  });

  test(`restarts a ${kind} after a confirmation`, async ({ page }) => {
    await getButton(page, new RegExp(`^${name}`)).click();
    await getButton(page, `Restart ${kind}`).click();
    await expect(page.getByText(`Restart ${name}?`)).toBeVisible();
    expect(listActionCalls()).toEqual([]);

    await getButton(page, 'Restart').click();

    await expect(page.getByText(`${name} was restarted`)).toBeVisible();
    await expect(page.getByText(textAfterRestart)).toBeVisible();
    expect(listActionCalls()).toEqual([`restart_${kind} ${name}`]);
  });
}

test('a double tap on "Restart service" does not confirm it', async ({
  page,
}) => {
  await getButton(page, /^backup.service/).click();

  await doubleTapIntoDialog(getButton(page, 'Restart service'), 'Restart');
  await getButton(page, 'Cancel').click();

  expect(listActionCalls()).toEqual([]);
});

test('reboots once for a double tap', async ({ page }) => {
  await typeRebootConfirmation(page);

  await getButton(page, 'Reboot').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(page.getByText('nas accepted the reboot command')).toBeVisible();
  expect(listActionCalls()).toEqual(['reboot_host']);
});

test('neither claims nor repeats a reboot whose connection dropped', async ({
  page,
}) => {
  answerByCall.reboot_host = new Promise(() => {});
  await typeRebootConfirmation(page);
  await getButton(page, 'Reboot').click();
  await expect.poll(listActionCalls).toHaveLength(1);

  app.ssh.dropConnections();
  await expect(page.getByText('nas may or may not be rebooting')).toBeVisible();
  await getButton(page, 'Reconnect').click();

  await expect(getVisibleText(page, /^\d+ s$/)).toBeVisible();
  expect(listActionCalls()).toEqual(['reboot_host']);
});

test('stops offering a reboot when the power permission goes', async ({
  page,
}) => {
  await typeRebootConfirmation(page);

  app.desktop.setPermissions(['shell']);
  await app.dispatch('refreshDesktop', app.desktop.host.id);

  await expect(getButton(page, 'Reboot')).toBeDisabled();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Reboot host')).toBeHidden();
});

test('discards a half-done confirmation when the app locks', async ({
  page,
}) => {
  await app.dispatch('userAuthenticated');
  await app.dispatch('settingsChanged', { appLock: true });
  await typeRebootConfirmation(page);
  await app.phone.biometrics.queueResult('cancelled');

  await app.phone.lifecycle.suspendFor(6 * MINUTE_MS);
  await getButton(page, 'Unlock').click();

  await expect(getButton(page, 'Reboot host')).toBeVisible();
  await expect(page.getByText('Reboot nas?')).toBeHidden();
  expect(listActionCalls()).toEqual([]);
});
