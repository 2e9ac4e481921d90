import { formatAppLink } from '../../../src/utils/app-links';
import { expect, test } from '../support';
import {
  buildOutageFleet,
  getButton,
  getVisibleText,
  openRouterIncident,
} from './incident-steps';

const NOTE = 'Rang the <b>ISP</b>; ticket 4411 🔧';

let app;
let noteField;

test.beforeEach(async ({ page, openApp }) => {
  app = await openApp({ paired: true, fleet: buildOutageFleet(0) });
  await openRouterIncident(page);
  noteField = page.getByRole('textbox', { name: 'Note' });
});

test('moves an added note from the field to the timeline, as plain text', async ({
  page,
}) => {
  await noteField.fill(NOTE);
  await getButton(page, 'Add note').click();
  await expect(noteField).toHaveValue('');
  await expect(getVisibleText(page, NOTE)).toBeVisible();
});

test('keeps a failed note for another try', async ({ page }) => {
  await noteField.fill(NOTE);
  app.server.setFaults({ offline: true });
  await getButton(page, 'Add note').click();
  await expect(page.getByText('The note was not added')).toBeVisible();
  await expect(noteField).toHaveValue(NOTE);

  app.server.setFaults({ offline: false });
  await getButton(page, 'Add note').click();
  await expect(noteField).toHaveValue('');
  expect(app.desktop.executedCommands).toHaveLength(1);
});

for (const [kind, text, expectedError] of [
  ['a blank', ' \n ', 'Type a note first.'],
  [
    'an over-long',
    'x'.repeat(2001),
    'A note can have at most 2,000 characters.',
  ],
]) {
  test(`refuses ${kind} note without changing it`, async ({ page }) => {
    await noteField.fill(text);
    await getButton(page, 'Add note').click();
    await expect(page.getByText(expectedError)).toBeVisible();
    await expect(noteField).toHaveValue(text);
    expect(app.desktop.executedCommands).toEqual([]);
  });
}

test('keeps a draft when leaving is cancelled', async ({ page }) => {
  await noteField.fill(NOTE);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(noteField).toHaveValue(NOTE);
});

test('leaves once the draft is discarded', async ({ page }) => {
  await noteField.fill(NOTE);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('tab', { name: 'Message Log' })).toBeVisible();
});

test('keeps a draft through a licence lapse', async ({ page }) => {
  await noteField.fill(NOTE);
  app.server.setFaults({ licenceLapsed: true });
  await getVisibleText(page, 'Desktop licence required').waitFor();
  app.server.setFaults({ licenceLapsed: false });
  await app.dispatch('refreshAllDesktops');
  await expect(noteField).toHaveValue(NOTE);
});

test('asks before a link replaces a draft', async ({ page }) => {
  await noteField.fill(NOTE);
  await app.phone.links.deliverUrl(
    formatAppLink({ action: 'messages', hostId: app.desktop.host.id }),
  );
  await getButton(page, 'Discard').click();
  await expect(
    page.getByRole('tab', { name: 'Message Log', selected: true }),
  ).toBeVisible();
});
