import { buildMessage, DAY_MS, MINUTE_MS, toIsoTime } from '../../desktop';
import { expect, expectAccessible, test } from '../support';
import {
  buildOutageFleet,
  getButton,
  getVisibleText,
  openIncidentsTab,
} from './incident-steps';

/** Oldest first, a minute apart. Pairing reads only the newest 200. */
function buildHistory(messageCount) {
  return Array.from({ length: messageCount }, (_, index) =>
    buildMessage({
      id: `m${index}`,
      text: index === 0 ? 'The oldest alert' : `Alert ${index}`,
      sentAt: toIsoTime(Date.now() - (messageCount - index) * MINUTE_MS),
    }),
  );
}

async function openMessageLog({ page, openApp }, messages) {
  const app = await openApp({
    paired: true,
    fleet: { ...buildOutageFleet(0), messages },
  });
  await openIncidentsTab(page, 'Message Log');
  return app;
}

async function typeQuery(page, text) {
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').pressSequentially(text);
}

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(180, 450);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(locator).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 40_000 });
}

test('lists messages newest first under their days, and labels the all-clear', async ({
  page,
  openApp,
}) => {
  await openMessageLog({ page, openApp }, [
    buildMessage({ id: 'm1', sentAt: toIsoTime(Date.now() - DAY_MS) }),
    buildMessage({ id: 'm2', kind: 'allClear', text: 'All clear.' }),
    buildMessage({ id: 'm3' }),
  ]);
  await expect(
    getVisibleText(page, /^(Today|Yesterday|Alert m\d|Daily all-clear)$/),
  ).toHaveText([
    'Today',
    'Alert m3',
    'Daily all-clear',
    'Yesterday',
    'Alert m1',
  ]);
  await expectAccessible(page);
});

test('links a message to its incident', async ({ page, openApp }) => {
  await openMessageLog({ page, openApp }, [
    buildMessage({ incidentId: 'incident-harbour-gw' }),
  ]);
  await getButton(page, /View incident$/).click();
  await expect(
    page.getByRole('heading', { name: 'harbour-gw unreachable' }),
  ).toBeVisible();
});

test('loads older pages on scroll', async ({ page, openApp }) => {
  await openMessageLog({ page, openApp }, buildHistory(230));
  await scrollUntilVisible(page, page.getByText('The oldest alert'));
  await expect(page.getByText('No older messages')).toBeVisible();
});

test('marks matches in the original text, whatever their case and accents', async ({
  page,
  openApp,
}) => {
  await openMessageLog({ page, openApp }, [
    buildMessage({ id: 'm1', text: 'İzmir Cafe\u0301: CLÍNICA is down' }),
    buildMessage({ id: 'm2' }),
  ]);
  await typeQuery(page, 'clinica café');
  await expect(page.getByText('İzmir').locator('span')).toHaveText([
    'Cafe\u0301',
    'CLÍNICA',
  ]);
  await expect(page.getByText('Alert m2')).toBeHidden();
});

test('adds a live message to the matches', async ({ page, openApp }) => {
  const { desktop } = await openMessageLog({ page, openApp }, buildHistory(3));
  await typeQuery(page, 'zfs');
  await expect(page.getByText('No matches')).toBeVisible();
  desktop.addMessages([buildMessage({ text: 'ZFS pool degraded' })]);
  await expect(getVisibleText(page, '1 match')).toBeVisible();
});

test('says that older messages are still to load, and searches them on request', async ({
  page,
  openApp,
}) => {
  await openMessageLog({ page, openApp }, buildHistory(700));
  await typeQuery(page, 'oldest');
  await expect(
    page.getByText('Older messages are still to load'),
  ).toBeVisible();
  await getButton(page, 'Search all').click();
  await expect(page.getByText('The oldest alert')).toBeVisible();
  await expect(page.getByText('older messages')).toBeHidden();
});

test('offers a retry when older messages fail to load', async ({
  page,
  openApp,
}) => {
  const { server } = await openMessageLog({ page, openApp }, buildHistory(230));
  await typeQuery(page, 'oldest');
  server.setFaults({ offline: true });
  await getButton(page, 'Search all').click();
  await expect(page.getByText('Older messages did not load')).toBeVisible();
  server.setFaults({ offline: false });
  await getButton(page, 'Retry').last().click();
  await expect(page.getByText('The oldest alert')).toBeVisible();
});
