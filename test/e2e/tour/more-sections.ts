import { expect } from '@playwright/test';
import { DEMO_SSH_LOGIN } from '../../../dev/demo/ssh/demo-ssh-server';
import { MINUTE_MS } from '../../desktop';
import type { Tour, TourSection } from './tour';

async function visitShell(tour: Tour) {
  const { page, app, t, getText, pressButton, fillField, visitStop } = tour;
  const name = 'studio-nas';
  const terminalRows = page
    .getByTitle(t('terminal.output'))
    .contentFrame()
    .locator('.xterm-rows');
  await tour.selectTab(t('common.tab.more'));
  await pressButton(t('shell.title'));
  await visitStop('no-hosts', getText(t('shell.empty.title')));
  await pressButton(t('shell.empty.action'));
  await fillField(t('shell.authType.password'), DEMO_SSH_LOGIN.password);
  await fillField(t('shellForm.label'), name);
  await fillField(t('shellForm.username'), DEMO_SSH_LOGIN.username);
  await fillField(t('shellForm.address'), '192.168.10.21');
  await visitStop('host-form', getText(t('shellForm.addressHint')));
  await pressButton(t('common.save'));
  await pressButton(t('shell.connectNamed', { name }));
  await visitStop('host-key', tour.getConfirmButton(t('shell.hostKey.trust')));
  await pressButton(t('shell.hostKey.trust'));

  await terminalRows.getByText('admin@nas').waitFor();
  await page.keyboard.type('ls\ndf\nfree\nsystemctl\n');
  await visitStop('terminal', terminalRows.getByText('ssh.service'));
  await pressButton(t('terminal.menu'));
  await visitStop('terminal-menu', getText(t('terminal.textSize')));
  await tour.closeModal();
  await pressButton(t('terminal.showKeyboard'));
  await page.keyboard.type('exit\n');
  await visitStop('session-ended', getText(t('shellFailure.exited.title')));
  await tour.goBack();

  await visitStop('hosts', getText('admin@192.168.10.21'));
  await pressButton(t('shell.helperNamed', { name }));
  await visitStop('helper', getText(t('helper.overview.uptime')));
  await pressButton('backup.service');
  await visitStop('helper-log', getText(t('helper.log.title')));
  await tour.closeModal();
  await tour.goBack();

  app.ssh.changeHostKey();
  await pressButton(t('shell.connectNamed', { name }));
  await visitStop('changed-key', getText(t('shell.changedKey.reason')));
}

async function visitSettings(tour: Tour) {
  const { app, t, getText, pressButton, goBack, visitStop } = tour;
  await pressButton('Studio Mac');
  await visitStop('desktops', getText(t('desktop.pairAnother')));
  await tour.closeModal();
  await tour.selectTab(t('common.tab.more'));
  await visitStop('more', getText(t('settings.more.remoteAccess')));
  await pressButton(t('vpn.title'));
  await visitStop('vpn-guide', getText(t('vpn.ios.guideTitle')));
  await tour.fillField(t('vpn.ios.field'), t('vpn.ios.placeholder'));
  await pressButton(t('vpn.saveAndConnect'));
  await getText(t('vpn.status.mesh')).waitFor();
  await expect.poll(app.phone.lifecycle.getState).toBe('active');
  await visitStop('vpn', getText(t('common.done')));
  await goBack();
  await pressButton(t('help.title'));
  await pressButton(t('help.topic.verdicts.title'));
  await visitStop('help', getText(t('common.status.monitorStopped')));
  await goBack();

  await pressButton(t('settings.title'));
  await visitStop('settings', getText(t('lock.description')));
  await pressButton(t('settings.theme.title'));
  await visitStop('theme', tour.getControl('radio', t('settings.theme.dark')));
  await tour.closeModal();
  for (const [stopName, rowLabel, expectedText] of [
    ['alerts', t('alerts.settings.title'), t('alerts.settings.channels')],
    ['desktop', 'Studio Mac', t('settings.desktop.access')],
    ['diagnostics', t('diagnostics.title'), t('diagnostics.privacy')],
    ['licences', t('settings.licences.title'), t('settings.licences.scope')],
  ] as const) {
    await pressButton(rowLabel);
    await visitStop(stopName, getText(expectedText));
    await goBack();
  }

  await pressButton(t('widgets.settings.title'));
  await pressButton(t('widgets.place'));
  const placeOption = tour.getControl('radio', 'Mill Street');
  await visitStop('widget-place', placeOption);
  await placeOption.click();
  await visitStop('wide-widgets', tour.getControl('img', 'Mill Street'));
  await tour.selectTab(t('widgets.settings.sizes.small'));
  await visitStop('small-widgets', tour.getControl('img', 'Mill Street'));

  await app.dispatch('requestAuthentication', 'enableLock');
  await app.phone.biometrics.setDefaultResult('failed');
  await app.phone.lifecycle.suspendFor(6 * MINUTE_MS);
  await visitStop('locked', getText(t('lock.title')));
}

export const MORE_SECTIONS: TourSection[] = [
  { name: 'shell', options: { paired: true }, run: visitShell },
  { name: 'settings', options: { paired: true }, run: visitSettings },
];
