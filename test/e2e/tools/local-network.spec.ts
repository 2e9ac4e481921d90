import { expect, test } from '../support';
import { getButton, getVisibleText, openOnSite, openTool } from './tool-steps';

test('explains local-network access before it asks', async ({
  page,
  openApp,
}) => {
  const app = await openApp();
  await openTool(page, 'Port Check');
  await expect(
    getVisibleText(page, 'Allow local network access'),
  ).toBeVisible();
  expect(await app.phone.permissions.listRequests()).toEqual([]);

  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Check ports')).toBeVisible();
  expect(await app.phone.permissions.listRequests()).toEqual(['localNetwork']);
});

for (const [name, expectedButton] of [
  ['Port Check', 'Check ports'],
  ['Discovery', 'Search again'],
  ['On Site', 'Check again'],
]) {
  test(`${name} waits behind a denial until access is granted in the settings`, async ({
    page,
    openApp,
  }) => {
    const app = await openApp({ paired: true });
    await page.getByText(/^Live over/).waitFor();
    await app.phone.permissions.setLocalNetworkAllowed(false);
    await (name === 'On Site' ? openOnSite(page) : openTool(page, name));
    await expect(
      page.getByRole('heading', { name: 'Local network access is off' }),
    ).toBeVisible();
    expect(await app.phone.traffic.listTcpTargets()).toEqual([]);

    await getButton(page, 'Open settings').click();
    await app.phone.permissions.setLocalNetworkAllowed(true);
    await app.phone.lifecycle.suspendFor(1000);

    expect(await app.phone.permissions.getSettingsOpenCount()).toBe(1);
    await expect(getButton(page, expectedButton)).toBeVisible();
  });
}
