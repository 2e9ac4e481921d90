import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import { Icon } from '../graphics/Icon';
import { Caption } from '../texts/Caption';
import { Text } from '../texts/Text';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** An avatar or a dot, in place of `icon`. */
  leading?: ReactNode;
  destructive?: boolean;
}

/** The icon and texts that settings, switch and option rows share. */
export function RowLabel({
  label,
  description,
  icon,
  leading,
  destructive,
  children,
}: RowLabelProps & { children?: ReactNode }) {
  const tone = destructive ? 'danger' : 'primary';
  return (
    <View style={styles.label}>
      {icon ? <Icon icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="row" font="regular" tone={tone}>
          {label}
        </Text>
        <Caption>{description}</Caption>
        {children ? <View style={styles.lastLine}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.settingsRow,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  lastLine: { flexDirection: 'row', paddingTop: spacing.xs },
});
