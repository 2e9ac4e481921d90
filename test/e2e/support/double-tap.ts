import type { Locator } from '@playwright/test';

/** Taps `opener`, then the button named `confirmLabel` as soon as a dialog shows it. */
export function doubleTapIntoDialog(opener: Locator, confirmLabel: string) {
  return opener.evaluate(async (element: HTMLElement, label) => {
    const findButton = () =>
      document.querySelector<HTMLElement>(
        `[aria-modal] [aria-label="${label}"]`,
      );
    element.click();
    while (!findButton()) {
      await new Promise(requestAnimationFrame);
    }
    findButton()?.click();
  }, confirmLabel);
}
