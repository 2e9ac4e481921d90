import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  useTheme,
  type StatusTone,
} from '../../themes';
import { BrandMark } from '../graphics/BrandMark';
import { Text } from '../texts/Text';

interface AvatarProps {
  /** Shown as initials. Without it, the avatar shows the brand mark. */
  name?: string;
  /** The color of the ring. */
  tone: StatusTone;
  size?: 'medium' | 'large';
  hasMarker?: boolean;
}

export function Avatar({
  name,
  tone,
  size = 'medium',
  hasMarker,
}: AvatarProps) {
  const styles = useStyles();
  const borderColor = useTheme().status[tone].fill;
  const isLarge = size === 'large';
  return (
    <View aria-hidden style={[styles.avatar, styles[size], { borderColor }]}>
      {name ? (
        <Text
          variant={isLarge ? 'display' : 'default'}
          font="medium"
          maxFontSizeMultiplier={1}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <BrandMark size={isLarge ? 'medium' : 'small'} />
      )}
      {hasMarker && <View style={styles.marker} />}
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.split(/[\s._-]+/).filter(Boolean);
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const useStyles = createThemedStyles(({ colors, status }) => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.avatar,
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
  medium: {
    borderWidth: 2,
    height: sizes.touchTarget,
    width: sizes.touchTarget,
  },
  large: { borderWidth: 4, height: 96, width: 96 },
  marker: {
    backgroundColor: status.down.fill,
    borderColor: colors.page,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 16,
    position: 'absolute',
    right: -5,
    top: -5,
    width: 16,
  },
}));
