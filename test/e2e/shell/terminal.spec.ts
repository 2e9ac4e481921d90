import { expect, expectAccessible, test } from '../support';
import {
  expectConnected,
  getButton,
  getField,
  getOutputRow,
  getTerminalRows,
  openTerminal,
  saveHost,
  typeLine,
} from './shell-steps';

let app;

test.beforeEach(async ({ page, openApp }) => {
  app = await openApp({ paired: true });
  await saveHost(app);
  await openTerminal(page);
});

const countRows = page => getTerminalRows(page).locator('> div').count();

async function pasteText(page, text) {
  await app.phone.clipboard.setText(text);
  await getButton(page, 'Paste').click();
}

test('edits a line with the key row', async ({ page }) => {
  await page.keyboard.type('cho b');
  await getButton(page, 'Left arrow').click();
  await getButton(page, 'Tilde').click();
  await getButton(page, 'Home').click();
  await getButton(page, 'Show keyboard').click();
  await typeLine(page, 'e');

  await expect(getOutputRow(page, '~b')).toBeVisible();
  await expectAccessible(page);
});

test('deletes recalled text, which the input field never held', async ({
  page,
}) => {
  await typeLine(page, `echo first${'x'.repeat(50)}`);
  await page.keyboard.press('ArrowUp');
  for (let count = 0; count < 50; count += 1) {
    await page.keyboard.press('Backspace');
  }
  await typeLine(page, '');

  await expect(getOutputRow(page, 'first')).toBeVisible();
});

test('applies Ctrl to the next key only', async ({ page }) => {
  const ctrlKey = page.getByRole('switch', { name: 'Ctrl' });
  await ctrlKey.click();
  await expect(ctrlKey).toBeChecked();

  await typeLine(page, 'cpwd');

  await expect(getTerminalRows(page)).toContainText('^C');
  await expect(getOutputRow(page, '/home/admin')).toBeVisible();
  await expect(ctrlKey).not.toBeChecked();
});

test('takes the keyboard on a tap', async ({ page }) => {
  await getField(page, 'Terminal input').blur();

  await page.getByTitle('Terminal output').click();

  await expect(getField(page, 'Terminal input')).toBeFocused();
});

test('pastes one line without a question', async ({ page }) => {
  await pasteText(page, 'echo año');
  await typeLine(page, '');

  await expect(getOutputRow(page, 'año')).toBeVisible();
});

test('pastes several lines only after a confirmation', async ({ page }) => {
  await pasteText(page, 'echo cancelled\necho too\n');
  await getButton(page, 'Cancel').click();
  await pasteText(page, 'echo one\r\necho two\r\n');
  await expect(page.getByText('Paste 2 lines?')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Paste').click();

  await expect(getOutputRow(page, 'two')).toBeVisible();
  await expect(getTerminalRows(page)).not.toContainText('cancelled');
});

test('also confirms several lines that come from the keyboard', async ({
  page,
}) => {
  await page.keyboard.insertText('echo one\necho two\n');

  await expect(page.getByText('Paste 2 lines?')).toBeVisible();
  await expect(getTerminalRows(page)).not.toContainText('echo one');
});

test('copies a selection', async ({ page }) => {
  const { x, y, height } = await getOutputRow(page, 'Welcome.*').boundingBox();
  await page.mouse.dblclick(x + 10, y + height / 2);

  await getButton(page, 'Copy').click();

  await expect.poll(app.phone.clipboard.getText).toBe('Welcome');
});

test('copies all output', async ({ page }) => {
  await getButton(page, 'Terminal options').click();
  await getButton(page, /^Copy all output/).click();

  await expect.poll(app.phone.clipboard.getText).toContain('Welcome to nas');
});

test('fits fewer rows with larger text, and saves the size', async ({
  page,
}) => {
  const rowCount = await countRows(page);

  await getButton(page, 'Terminal options').click();
  await getButton(page, 'Larger text').click();
  await getButton(page, 'Larger text').click();

  await expect.poll(() => countRows(page)).toBeLessThan(rowCount);
  expect((await app.getSlice('settings')).terminalFontSize).toBe(15);
});

test('resizes on rotation', async ({ page }) => {
  const rowCount = await countRows(page);

  await page.setViewportSize({ width: 812, height: 375 });

  await expect.poll(() => countRows(page)).toBeLessThan(rowCount);
  await expect(getButton(page, 'Page down')).toBeInViewport();
});

test('keeps the scrollback across a drop and a reconnect', async ({ page }) => {
  await typeLine(page, 'echo before');
  await expect(getOutputRow(page, 'before')).toBeVisible();

  app.ssh.dropConnections();
  await expect(page.getByText('Connection lost')).toBeVisible();
  await getButton(page, 'Reconnect').click();
  await typeLine(page, 'echo after');

  await expect(getOutputRow(page, 'after')).toBeVisible();
  await expect(getOutputRow(page, 'before')).toBeVisible();
});

test('reconnects after the web view’s process dies', async ({ page }) => {
  await app.phone.offlinePage.terminateProcess();

  await getButton(page, 'Reconnect').click();

  await expectConnected(page);
});

test('asks before a live session is left', async ({ page }) => {
  await getButton(page, 'Back').click();
  await getButton(page, 'Stay').click();
  expect(app.ssh.getConnectionCount()).toBe(1);

  await getButton(page, 'Back').click();
  await getButton(page, 'Disconnect').click();

  await expect(getButton(page, 'Connect to nas')).toBeVisible();
  await expect.poll(app.ssh.getConnectionCount).toBe(0);
});

test('leaves an ended session without a question', async ({ page }) => {
  await typeLine(page, 'exit');
  await expect(page.getByText('Session ended')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Connect to nas')).toBeVisible();
});
