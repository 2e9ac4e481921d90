import { buildNode, buildPlace, HOUR_MS } from '../../desktop';
import { expect, expectAccessible, test } from '../support';

const FLEET = {
  places: [
    ...Array.from({ length: 499 }, (_, index) =>
      buildPlace({ name: `Branch ${index}` }),
    ),
    buildPlace({ id: 'cafe', name: 'Riverside Café' }),
  ],
  nodes: [buildNode({ placeId: 'cafe' })],
};

async function openWidgetSettings(
  page,
  openApp,
  options: object = { paired: true, fleet: FLEET },
) {
  const app = await openApp(options);
  await page.getByRole('tab', { name: 'More' }).waitFor();
  await app.phone.links.deliverUrl('lanward://widgets');
  return app;
}

test('previews a lapsed licence on both widgets', async ({ page, openApp }) => {
  const { server } = await openWidgetSettings(page, openApp);

  server.setFaults({ licenceLapsed: true });

  await expect(
    page.getByRole('img', { name: /Desktop licence required/ }),
  ).toHaveCount(2);
  await expectAccessible(page);
});

test('finds one of 500 places, and gives it to the preview and the widget', async ({
  page,
  openApp,
}) => {
  const { phone } = await openWidgetSettings(page, openApp);

  await page.getByRole('button', { name: 'Place, Not chosen' }).click();
  await page.getByLabel('Search places').fill(' CAFE');
  await page.getByRole('radio', { name: /Riverside Café/ }).click();

  await expect(
    page.getByRole('img', { name: /^Riverside Café, All OK/ }),
  ).toBeVisible();
  await expect
    .poll(phone.widgets.getFile)
    .toMatchObject({ defaultPlace: { title: 'Riverside Café' } });
});

test('the preview loses its green with the desktop, then goes stale', async ({
  page,
  openApp,
}) => {
  const { phone, server } = await openWidgetSettings(page, openApp);
  await expect(page.getByRole('img', { name: /^Fleet, All OK/ })).toBeVisible();

  server.setFaults({ offline: true });
  await phone.lifecycle.suspendFor(1000);
  await expect(
    page.getByRole('img', { name: /^Fleet, No contact/ }),
  ).toBeVisible();

  await phone.clock.advance(HOUR_MS);
  await expect(
    page.getByRole('img', { name: /^Fleet, Stale, .*1 OK/ }),
  ).toBeVisible();
});

for (const [platform, expectedCount] of [
  ['ios', 1],
  ['android', 0],
] as const) {
  test(`${platform} has ${expectedCount} Lock Screen size`, async ({
    page,
    openApp,
  }) => {
    await openWidgetSettings(page, openApp, {
      paired: true,
      phone: { platform },
    });

    await expect(page.getByText('Fleet widget')).toBeVisible();
    await expect(page.getByText('Lock Screen', { exact: true })).toHaveCount(
      expectedCount,
    );
  });
}
