import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type StatusTone } from '../../themes';
import { Text } from '../texts/Text';

export interface BadgeProps {
  label: string;
  tone: StatusTone;
}

export function Badge({ label, tone }: BadgeProps) {
  const { text, tint } = useTheme().status[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint, borderColor: text }]}>
      <Text variant="small" font="medium" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.badge,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
