import type { Locator, Page } from '@playwright/test';
import { createI18n } from '../../../src/i18n';
import type { Language } from '../../../src/types';
import type { Preview, PreviewOptions } from '../support/launch-preview';

export type Tour = ReturnType<typeof createTour>;

/** A sequence of stops that starts from a fresh app. */
export interface TourSection {
  name: string;
  options: PreviewOptions;
  /** Its data has names that the app may shorten with an ellipsis. */
  hasLongNames?: boolean;
  run(tour: Tour): Promise<void>;
}

// The app's 200 ms transitions, plus a few frames.
const TRANSITION_WAIT_MS = 300;

/** Matches a whole label, or its first part in a label such as "Power, 1 UPS on battery". */
function createLabelPattern(label: string): RegExp {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedLabel}($|,| ·)`);
}

/** The steps that sections are written in. `handleStop` inspects or captures each stop. */
export function createTour(
  page: Page,
  app: Preview,
  language: Language,
  handleStop: (stopName: string) => Promise<unknown>,
) {
  const { t } = createI18n(language);

  /** The last match, because dialogs and sheets follow the screen in the document. */
  function getControl(role: Parameters<Page['getByRole']>[0], label: string) {
    return page.getByRole(role, { name: createLabelPattern(label) }).last();
  }

  return {
    page,
    app,
    t,
    getControl,
    getText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first(),
    /** Matches only once the dialog has enabled the button. */
    getConfirmButton: (label: string) =>
      page
        .getByRole('dialog')
        .getByRole('button', { name: label, disabled: false }),
    pressButton: (label: string) => getControl('button', label).click(),
    selectTab: (label: string) => getControl('tab', label).click(),
    fillField: (label: string, text: string) =>
      getControl('textbox', label).fill(text),
    goBack: () => getControl('button', t('common.back')).click(),
    async closeModal() {
      await page.keyboard.press('Escape');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
    /** Waits until `expectedContent` is visible and still, then handles the stop. */
    async visitStop(stopName: string, expectedContent: Locator) {
      await expectedContent.waitFor();
      await page.waitForTimeout(TRANSITION_WAIT_MS);
      await handleStop(stopName);
    },
  };
}
