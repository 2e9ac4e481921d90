import { buildAiMessage } from '../../desktop';
import { expect, test } from '../support';
import {
  getButton,
  getDialog,
  getDialogButton,
  openOperations,
} from './operations-steps';

let app;

async function showAnswer(page, markdown, fields = {}) {
  app.desktop.putRows('aiMessages', [
    buildAiMessage({ id: 'answer', markdown, ...fields }),
  ]);
  await openOperations(page, 'AI Administrator');
}

/** Whether the nearest horizontal scroll view around `element` has content beyond its edge. */
function canScrollHorizontally(element) {
  let scrollView = element;
  while (getComputedStyle(scrollView).overflowX !== 'auto') {
    scrollView = scrollView.parentElement;
  }
  return scrollView.scrollWidth > scrollView.clientWidth;
}

test.beforeEach(async ({ openApp }) => {
  app = await openApp({ paired: true, fleet: {} });
});

test('the chat and Markdown libraries load only when the chat opens', async ({
  page,
}) => {
  const readLoadedScripts = () =>
    page.evaluate(async () => {
      const urls = performance
        .getEntriesByType('resource')
        .map(({ name }) => name);
      const scriptUrls = [...new Set(urls)].filter(url => url.endsWith('.js'));
      const sources = await Promise.all(
        scriptUrls.map(async url => (await fetch(url)).text()),
      );
      return ['function GiftedChat', 'function MarkdownIt'].filter(
        declaration => sources.some(source => source.includes(declaration)),
      );
    });
  await openOperations(page);
  expect(await readLoadedScripts()).toEqual([]);

  await showAnswer(page, '**Formatted**');
  await expect(page.getByText('Formatted', { exact: true })).toBeVisible();

  expect(await readLoadedScripts()).toHaveLength(2);
});

test('an answer grows in place', async ({ page }) => {
  await showAnswer(page, 'First half', { growing: true });
  await expect(page.getByText('Writing…')).toBeVisible();

  app.desktop.updateRow('aiMessages', 'answer', {
    markdown: 'First half, second half',
    growing: false,
  });

  await expect(page.getByText('First half')).toHaveText([
    'First half, second half',
  ]);
  await expect(page.getByText('Writing…')).toBeHidden();
});

test('long code scrolls, and Copy takes all of it', async ({ page }) => {
  const code =
    'journalctl --unit docker --since "1 hour ago" --no-pager | tail';
  await showAnswer(page, `\`\`\`sh\n${code}\n\`\`\``);

  await getButton(page, 'Copy').click();

  expect(await app.phone.clipboard.getText()).toBe(code);
  expect(await page.getByText(code).evaluate(canScrollHorizontally)).toBe(true);
});

test('a wide table scrolls', async ({ page }) => {
  await showAnswer(
    page,
    ['|Heading', '|-', '|192.168.40.1'].map(cell => cell.repeat(6)).join('\n'),
  );

  await expect(page.getByRole('cell')).toHaveCount(12);
  expect(await page.getByRole('table').evaluate(canScrollHorizontally)).toBe(
    true,
  );
});

test('an image is named and not loaded', async ({ page }) => {
  await showAnswer(
    page,
    '[![Load chart](https://example.com/chart.png)](https://example.com)',
  );

  await expect(page.getByText('[Image not loaded: Load chart]')).toBeVisible();
  await expect(page.locator('img[src*="example.com"]')).toHaveCount(0);
});

test('raw HTML and links other than http(s) stay text', async ({ page }) => {
  const text = '<b onclick="x()">bold</b> [pair](lanward://pair?code=1)';
  await showAnswer(page, `# Title\n\n${text}`);

  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('a link shows its address before it opens', async ({ page }) => {
  await showAnswer(page, '[https://bank.example](https://other.example/login)');

  await page.getByRole('link').click();
  await expect(getDialog(page)).toContainText('https://other.example/login');
  expect(await app.phone.links.listOpenedUrls()).toEqual([]);
  await getDialogButton(page, 'Open').click();

  expect(await app.phone.links.listOpenedUrls()).toEqual([
    'https://other.example/login',
  ]);
});

for (const [limit, markdown] of [
  ['too long', '**word** '.repeat(3000).trim()],
  ['nested too deeply', `${'> '.repeat(40)}**word**`],
]) {
  test(`an answer that is ${limit} is shown whole as plain text`, async ({
    page,
  }) => {
    await showAnswer(page, markdown);

    await expect(
      page.getByText(`This text is ${limit}`).last(),
    ).toBeInViewport();
    await expect(page.getByText(markdown, { exact: true })).toBeVisible();
  });
}
