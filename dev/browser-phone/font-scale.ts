import { Dimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../src/themes';

declare global {
  interface Window {
    /** Set by a test before the app starts. */
    previewFontScale?: number;
  }
}

// Widget previews, the terminal's keys and avatars keep their size.
const FIXED_TEXT_SELECTOR =
  '[role=img] *, [role=toolbar] *, [aria-hidden=true] > *';

function setTextScale(element: HTMLElement, scale: number) {
  element.style.setProperty('text-size-adjust', `${scale * 100}%`);
}

/**
 * Enlarges text by `window.previewFontScale`, as a phone's text size setting does. react-native-web
 * ignores that setting and `maxFontSizeMultiplier`, so this also applies the app's two limits.
 * Chromium honors `text-size-adjust` only while it emulates a mobile device.
 */
export function emulateFontScale(): void {
  const fontScale = window.previewFontScale ?? 1;
  if (fontScale === 1) {
    return;
  }

  function reportFontScale() {
    Object.assign(Dimensions.get('window'), { fontScale });
  }

  function applyScaleLimits() {
    for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      if (text.matches(FIXED_TEXT_SELECTOR)) {
        setTextScale(text, 1);
      } else if (
        text.closest('[role=banner]') ||
        getComputedStyle(text).whiteSpace === 'nowrap'
      ) {
        setTextScale(text, Math.min(fontScale, MAX_BAR_FONT_SCALE));
      }
    }
  }

  setTextScale(document.body, fontScale);
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(applyScaleLimits).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
