import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const COLORS = {
  background: '#000010',
  foreground: '#eeeeee',
  cursor: '#eeeeee',
  selectionBackground: '#334455',
  red: '#ff8080',
};

/** Prints `setupSequence`, then shows all input in caret notation. */
async function startInputEcho(client, setupSequence = '') {
  client.terminal.typeText(
    `stty raw -echo; printf '${setupSequence}in''put:'; cat -v\n`,
  );
  await client.waitForText('input:');
}

let rows;

test.beforeEach(async ({ client, page, servers }) => {
  rows = page.locator('.xterm-rows');
  client.terminal.setAppearance({ fontSize: 14, colors: COLORS });
  await client.openShell(await client.saveHost(await servers.startDropbear()));
});

function sendTouch(client, type, point?) {
  return client.devTools.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: point ? [point] : [],
  });
}

async function dragDown(client) {
  await sendTouch(client, 'touchStart', { x: 200, y: 50 });
  for (const y of [150, 250, 350, 450]) {
    await sendTouch(client, 'touchMove', { x: 200, y });
  }
  await sendTouch(client, 'touchEnd');
}

async function getTextCenter(text) {
  const { x, y, width, height } = await rows
    .getByText(text, { exact: true })
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test("draws with the app's colors", async ({ client, page }) => {
  client.terminal.typeText("printf '\\033[31mfail''ed\\033[0m\\n'\n");
  await expect(rows.getByText('failed')).toHaveCSS(
    'color',
    'rgb(255, 128, 128)',
  );
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(0, 0, 16)',
  );
});

test('has fewer rows at a larger font size', async ({ client }) => {
  const countRows = () => rows.locator('> div').count();
  const initialRowCount = await countRows();
  client.terminal.setAppearance({ fontSize: 20, colors: COLORS });
  await expect.poll(countRows).toBeLessThan(initialRowCount);
});

test('gives an emoji two cells', async ({ client }) => {
  await startInputEcho(client, '\\033[H🥳\\033[6n');
  await expect(rows).toContainText('^[[1;3R');
});

test('sends arrows in application cursor mode', async ({ client }) => {
  await startInputEcho(client, '\\033[?1h');
  client.terminal.pressKey('up');
  await expect(rows).toContainText('input:^[OA');
});

test('keeps a paste inside its brackets', async ({ client }) => {
  await startInputEcho(client, '\\033[?2004h');
  client.terminal.pasteText('one\x1b[201~\r\ntwo');
  await expect(rows).toContainText('input:^[[200~one[201~^Mtwo^[[201~');
});

test('reports a tap, and shows a cursor without taking the focus', async ({
  client,
  page,
}) => {
  const events = [];
  client.terminal.subscribe(event => events.push(event));
  await page.touchscreen.tap(200, 200);
  await expect.poll(() => events).toContainEqual({ type: 'tap' });
  await expect(page.locator('textarea')).not.toBeFocused();
  await expect(page.locator('.xterm-cursor')).toBeVisible();
});

test('scrolls back by touch', async ({ client }) => {
  client.terminal.typeText('seq -f row%g. 100\n');
  await client.waitForText('row100.');
  await expect(rows).not.toContainText('row60.');
  await dragDown(client);
  await expect(rows).toContainText('row60.');
});

test('sends a drag to a full-screen program as arrows', async ({ client }) => {
  await startInputEcho(client, '\\033[?1049h');
  await dragDown(client);
  await expect(rows).toContainText('^[[A^[[A');
});

test('sends a drag to a program that tracks the mouse as wheel reports', async ({
  client,
}) => {
  await startInputEcho(client, '\\033[?1000;1006h');
  await dragDown(client);
  await expect(rows).toContainText('^[[<64;');
});

test('selects a word by a long press, and more by dragging', async ({
  client,
}) => {
  const readSelection = () => client.terminal.readText('selection');
  client.terminal.typeText(
    "printf 'see \\033[1m/var/log/syslog\\033[0m line \\033[1m7\\033[0m now\\n'\n",
  );

  await sendTouch(client, 'touchStart', await getTextCenter('/var/log/syslog'));
  await expect.poll(readSelection).toBe('/var/log/syslog');
  await sendTouch(client, 'touchMove', await getTextCenter('7'));
  await sendTouch(client, 'touchEnd');

  await expect.poll(readSelection).toBe('/var/log/syslog line 7');
});

test('opens no link from remote output', async ({ client, page }) => {
  const dialogs = [];
  page.on('dialog', dialog => {
    dialogs.push(dialog.message());
    return dialog.dismiss();
  });
  client.terminal.typeText(
    "printf '\\033]8;;https://localhost/link\\007li''nk text\\033]8;;\\007\\n'\n",
  );
  const { x, y } = await getTextCenter('link text');

  await page.mouse.click(x, y, { delay: 100 });

  expect(dialogs).toEqual([]);
  await expect(rows.getByText('link text')).toHaveCSS(
    'text-decoration-line',
    'none',
  );
});

test('does not answer a clipboard query from remote output', async ({
  client,
}) => {
  await startInputEcho(client, '\\033]52;c;?\\007');
  client.terminal.typeText('typed');
  await expect(rows).toContainText('input:typed');
});

test('blocks network requests from the page', async ({ page }) => {
  // The harness would answer this URL if the content security policy allowed the request.
  await expect(page.evaluate('fetch("https://localhost/")')).rejects.toThrow(
    'Failed to fetch',
  );
});
