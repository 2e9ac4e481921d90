import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type StatusTone } from '../../themes';
import { TextButton } from '../buttons/TextButton';
import { Icon } from '../graphics/Icon';
import { Surface } from '../layout/Surface';
import { Caption } from '../texts/Caption';
import { joinLabels } from '../texts/join-labels';
import { Text } from '../texts/Text';

type BannerProps = {
  tone: StatusTone;
  icon: LucideIcon;
  title: string;
  message?: string;
} & (
  | {
      /** Makes the whole banner a button with a chevron. */ onPress?: () => void;
      action?: undefined;
    }
  | { onPress?: undefined; action?: { label: string; onPress: () => void } }
);

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  action,
}: BannerProps) {
  const { border, tint } = useTheme().status[tone];
  return (
    <Surface
      label={joinLabels(title, message)}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon icon={icon} tone={tone} />
      <View style={styles.content}>
        <View aria-live="polite" style={styles.texts}>
          <Text font="medium">{title}</Text>
          <Caption>{message}</Caption>
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} />}
    </Surface>
  );
}

const VERTICAL_PADDING = 10;

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  content: {
    alignItems: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: VERTICAL_PADDING,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  // The button's touch target extends into the padding instead of adding to the height.
  action: { marginVertical: -VERTICAL_PADDING, maxWidth: '100%' },
});
