import type { Page } from '@playwright/test';

export { getButton } from '../support/locators';

export const getDialog = (page: Page) => page.getByRole('dialog').last();

export const getDialogButton = (page: Page, name: string) =>
  getDialog(page).getByRole('button', { name, exact: true });

/** Skips the screens that the stack keeps mounted under the current one. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function openOperations(page: Page, tileName?: string) {
  await page.getByRole('tab', { name: 'Operations' }).click();
  if (tileName) {
    await page.getByRole('button', { name: `${tileName},` }).click();
  }
}

export async function openNode(page: Page, name: string) {
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).click();
}
