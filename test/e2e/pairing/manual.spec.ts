import { expect, expectAccessible, test } from '../support';
import {
  countPairingRequests,
  expectPaired,
  getButton,
  getVisibleText,
  openPairing,
} from './pairing-steps';

async function openForm(page, openApp) {
  const app = await openPairing(page, openApp);
  await getButton(page, 'Enter manually').click();
  return {
    ...app,
    ...app.server.getPairingOffer(),
    address: new URL(app.desktop.host.lanUrl).hostname,
  };
}

async function submitForm(page, address, code) {
  await page.getByLabel('Desktop address').fill(address);
  await page.getByLabel('Pairing code').fill(code);
  await getButton(page, 'Pair').click();
}

test('sends the code only after "Fingerprints match"', async ({
  page,
  openApp,
}) => {
  const app = await openForm(page, openApp);
  await submitForm(page, ` ${app.address} `, app.code);
  await expect(page.getByRole('dialog')).toContainText(app.server.fingerprint);
  expect(countPairingRequests(app)).toBe(0);

  await getButton(page, 'Fingerprints match').click();

  await expectPaired(page, app);
});

test('cancelling the comparison sends nothing and keeps the form', async ({
  page,
  openApp,
}) => {
  const app = await openForm(page, openApp);
  await submitForm(page, app.address, app.code);

  await getButton(page, 'Cancel').click();

  await expect(page.getByLabel('Pairing code')).toHaveValue(app.code);
  expect(countPairingRequests(app)).toBe(0);
});

test('a certificate that changes after the comparison is refused', async ({
  page,
  openApp,
}) => {
  const app = await openForm(page, openApp);
  await submitForm(page, app.address, app.code);
  await page.getByRole('dialog').waitFor();

  app.server.setFaults({ otherCertificate: true });
  await getButton(page, 'Fingerprints match').click();

  await expect(
    getVisibleText(page, 'Certificate does not match'),
  ).toBeVisible();
  expect(countPairingRequests(app)).toBe(0);
});

test('a wrong code reads "Code not accepted"', async ({ page, openApp }) => {
  const app = await openForm(page, openApp);

  await submitForm(
    page,
    app.address,
    app.code === '11112222' ? '22221111' : '11112222',
  );
  await getButton(page, 'Fingerprints match').click();

  await expect(getVisibleText(page, 'Code not accepted')).toBeVisible();
});

test('a desktop that does not answer shows no fingerprint', async ({
  page,
  openApp,
}) => {
  const app = await openForm(page, openApp);
  app.server.setFaults({ offline: true });

  await submitForm(page, app.address, app.code);

  await expect(
    getVisibleText(page, 'The desktop is not answering'),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('each invalid field has its own error', async ({ page, openApp }) => {
  await openForm(page, openApp);

  await submitForm(page, 'studio.local:99999', '123');

  await expect(
    getVisibleText(page, 'The port must be from 1 to 65535.'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Enter all 8 digits.')).toBeVisible();
  await expectAccessible(page);
});

test('a pasted pairing link needs no code', async ({ page, openApp }) => {
  const app = await openForm(page, openApp);

  await page.getByLabel('Desktop address').fill(` ${app.link} `);
  await getButton(page, 'Pair').click();
  await getButton(page, 'Fingerprints match').click();

  await expectPaired(page, app);
});

test('a truncated pairing link is named as such', async ({ page, openApp }) => {
  const app = await openForm(page, openApp);

  await submitForm(page, app.link.slice(0, -3), '');

  await expect(
    getVisibleText(page, /^This pairing link is incomplete/),
  ).toBeVisible();
});

test('Back asks before it discards what was typed', async ({
  page,
  openApp,
}) => {
  await openForm(page, openApp);
  await page.getByLabel('Desktop address').fill('studio.local');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Enter manually')).toBeVisible();
});
