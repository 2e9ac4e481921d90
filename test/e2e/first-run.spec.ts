import { expect, test } from './support';
import { getButton } from './tools/tool-steps';

// The demo's UPS runs down first, and a node is down only after two failed checks.
const OUTAGE_TIMEOUT_MS = 40_000;

test.use({ viewport: { width: 1360, height: 900 } });

test('a newcomer pairs, sees an outage and stops its escalation', async ({
  page,
  openApp,
}) => {
  test.slow();
  const { frame } = await openApp({ withPanel: true });

  await page.getByLabel('Camera points at').selectOption('firstDesktop');
  await getButton(frame, 'Pair with desktop').click();
  await getButton(frame, 'Continue').click();
  await frame.getByRole('checkbox', { name: '0 Down' }).waitFor();

  await getButton(page, 'Start an outage').click();
  await getButton(frame, /^harbour-gw, Down/).click({
    timeout: OUTAGE_TIMEOUT_MS,
  });
  await getButton(frame, /^harbour-gw unreachable, Calling/).click();
  await getButton(frame, /^Acknowledge all/).click();
  await getButton(frame.getByRole('dialog'), 'Acknowledge').click();

  await expect(page.getByRole('log')).toContainText(
    'Escalation stopped for harbour-gw',
  );
});
