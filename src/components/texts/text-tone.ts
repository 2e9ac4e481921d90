import type { StatusTone, Theme } from '../../themes';

export type TextTone =
  | StatusTone
  | 'primary'
  | 'secondary'
  | 'accent'
  | 'danger'
  | 'onAccent'
  | 'onDanger';

export function getToneColor(
  { colors, status }: Theme,
  tone: TextTone,
): string {
  switch (tone) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'accent':
      return colors.accentText;
    case 'danger':
      return colors.dangerText;
    case 'onAccent':
    case 'onDanger':
      return colors[tone];
    default:
      return status[tone].text;
  }
}
