import { getButton } from '../support/locators';

export { getButton, getVisibleText } from '../support/locators';

/** Unpaired, past the welcome screen, with local-network and location access granted. */
export const TECHNICIAN_OPTIONS = {
  settings: { answeredPrompts: ['welcome', 'localNetwork'] },
  phone: { permissions: { location: 'granted' } },
};

export async function openNetworkCheck(page) {
  await getButton(page, 'Network Check')
    .or(getButton(page, 'Check this network'))
    .first()
    .click();
}

export async function openTool(page, name) {
  await openNetworkCheck(page);
  await getButton(page, new RegExp(`^${name},`)).click();
}

export async function openOnSite(page) {
  await page.getByRole('tab', { name: 'Operations' }).click();
  await getButton(page, /^On Site/).click();
}

export async function checkPorts(page, host, customPorts?) {
  await page.getByRole('textbox', { name: 'Host' }).fill(host);
  if (customPorts !== undefined) {
    await page.getByRole('radio', { name: 'Custom' }).click();
    await page.getByRole('textbox', { name: 'Ports' }).fill(customPorts);
  }
  await getButton(page, 'Check ports').click();
}

export async function listSavedKinds(app) {
  const { results } = await app.getSlice('scanHistory');
  return results.map(({ kind }) => kind);
}
