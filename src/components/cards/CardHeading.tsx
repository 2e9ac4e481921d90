import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../themes';
import { Badge, type BadgeProps } from '../badges/Badge';
import { Caption } from '../texts/Caption';
import { Text } from '../texts/Text';

export interface CardHeadingProps {
  title: string;
  subtitle?: string;
  badge?: BadgeProps;
  trailing?: ReactNode;
}

export function CardHeading({
  title,
  subtitle,
  badge,
  trailing,
}: CardHeadingProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <View style={isLargeText && badge ? styles.wideTitle : styles.title}>
          <Text variant="title" role="heading">
            {title}
          </Text>
        </View>
        {badge && <Badge {...badge} />}
        {trailing}
      </View>
      <Caption>{subtitle}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleLine: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  title: { flexBasis: '50%', flexGrow: 1 },
  // The badge wraps before the title does.
  wideTitle: { flexGrow: 1, flexShrink: 1 },
});
