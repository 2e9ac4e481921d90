import type { TerminalColors } from '../types';
import type { Theme } from './palettes';

export function getTerminalColors({ colors, status }: Theme): TerminalColors {
  return {
    background: colors.page,
    foreground: colors.text,
    cursor: colors.accentText,
    selectionBackground: status.info.border,
    red: status.down.text,
    green: status.ok.text,
    yellow: status.warning.text,
    blue: status.info.text,
    brightRed: status.down.text,
    brightGreen: status.ok.text,
    brightYellow: status.warning.text,
    brightBlue: status.info.text,
  };
}
