import { DEMO_SSH_LOGIN } from '../../../dev/demo/ssh/demo-ssh-server';
import { buildShellHost } from '../../support/shell-hosts';
import { expect } from '../support';
import { getButton, getVisibleText } from '../tools/tool-steps';

export { getButton, getVisibleText };

export const { password: DEMO_PASSWORD } = DEMO_SSH_LOGIN;
export const NAS_MESH_ADDRESS = '100.84.10.21';

export function getField(page, label) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'));
}

export function getTerminalRows(page) {
  return page.frameLocator('[title="Terminal output"]').locator('.xterm-rows');
}

/** Saves a host that leads to the demo SSH server, without using the form. */
export function saveHost(app, name = 'nas', fields = {}) {
  return app.dispatch('saveShellHost', buildShellHost(name, fields), {
    authType: 'password',
    password: DEMO_PASSWORD,
  });
}

export async function openShellHosts(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Shell/).click();
}

export async function trustHostKey(page, name = 'nas') {
  await expect(page.getByText(`Trust ${name}?`)).toBeVisible();
  await getButton(page, 'Trust').click();
}

export async function expectConnected(page) {
  await expect(getField(page, 'Terminal input')).toBeAttached();
  await expect(getTerminalRows(page)).toContainText('admin@nas:~$');
}

export async function startConnecting(page, name = 'nas') {
  await openShellHosts(page);
  await getButton(page, `Connect to ${name}`).click();
}

export async function openTerminal(page) {
  await startConnecting(page);
  await trustHostKey(page);
  await expectConnected(page);
}

export async function typeLine(page, text) {
  await expect(getField(page, 'Terminal input')).toBeFocused();
  await page.keyboard.type(`${text}\n`);
}

/** A row that holds only `text`, as the output of a command does and its echo does not. */
export function getOutputRow(page, text) {
  return getTerminalRows(page).locator('> div', {
    hasText: new RegExp(`^${text}\\s*$`),
  });
}
