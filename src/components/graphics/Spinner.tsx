import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../themes';
import { getToneColor, type TextTone } from '../texts/text-tone';

interface SpinnerProps {
  /** Omit it only when adjacent text or `aria-busy` already describes the wait. */
  label?: string;
  size?: 'small' | 'large';
  tone?: TextTone;
}

export function Spinner({
  label,
  size = 'small',
  tone = 'accent',
}: SpinnerProps) {
  const color = getToneColor(useTheme(), tone);
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      color={color}
      size={size}
    />
  );
}
