import type { i18n } from 'i18next';

const KEY_ROW_NAMES = [
  ['Escape', 'escape'],
  ['Tab', 'tab'],
  ['ArrowUp', 'up'],
  ['ArrowDown', 'down'],
  ['ArrowLeft', 'left'],
  ['ArrowRight', 'right'],
  ['Home', 'home'],
  ['End', 'end'],
  ['PageUp', 'pageUp'],
  ['PageDown', 'pageDown'],
] as const;

/** Makes the keys that a phone lacks press the terminal's key row, and not move a hidden caret. */
export function forwardTerminalKeys({ t }: i18n): void {
  function handleKeyDown(event: KeyboardEvent) {
    const [, name] = KEY_ROW_NAMES.find(([key]) => key === event.key) ?? [];
    const input = document.activeElement;
    if (name && !event.shiftKey && input?.ariaLabel === t('terminal.input')) {
      event.preventDefault();
      input.parentElement
        ?.querySelector<HTMLElement>(
          `[aria-label="${t(`terminal.key.${name}`)}"]`,
        )
        ?.click();
    }
  }
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}
