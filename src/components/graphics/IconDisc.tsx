import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme, type StatusTone } from '../../themes';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: LucideIcon;
  tone: StatusTone;
  /** `solid` is for tiles and rows; the larger, tinted discs head a dialog or a placeholder. */
  variant?: 'solid' | 'dialog' | 'picture';
}

export function IconDisc({ icon, tone, variant = 'solid' }: IconDiscProps) {
  const { fill, tint } = useTheme().status[tone];
  const isSolid = variant === 'solid';
  return (
    <View
      style={[
        styles.disc,
        styles[variant],
        { backgroundColor: isSolid ? fill : tint },
      ]}
    >
      <Icon
        icon={icon}
        size={isSolid ? 'large' : 'picture'}
        tone={isSolid ? 'onAccent' : tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
  solid: { height: 41, width: 41 },
  dialog: { height: 64, width: 64 },
  picture: { height: sizes.picture, width: sizes.picture },
});
