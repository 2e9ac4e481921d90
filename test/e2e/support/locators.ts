import type { Frame, Page } from '@playwright/test';

export function getButton(scope: Page | Frame, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Page | Frame, name: string | RegExp) {
  return scope.getByRole('heading', { name, exact: true });
}

/** Ignores the screens that are lower in the navigation stack, which stay mounted. */
export function getVisibleText(scope: Page | Frame, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}
