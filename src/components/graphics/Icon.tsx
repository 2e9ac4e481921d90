import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../themes';
import { getToneColor, type TextTone } from '../texts/text-tone';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  tone?: TextTone;
}

const ICON_SIZES = { small: 16, medium: 20, large: 24, picture: 32 };

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 'medium',
  tone = 'primary',
}: IconProps) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size]} color={getToneColor(theme, tone)} />
    </View>
  );
}
