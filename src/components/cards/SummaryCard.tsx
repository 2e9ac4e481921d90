import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  type SpacingStep,
} from '../../themes';
import { Column } from '../layout/Column';
import { CardHeading, type CardHeadingProps } from './CardHeading';

interface SummaryCardProps extends Partial<CardHeadingProps> {
  /** Between the children. Use `none` for `KeyValueRow`s, which have their own padding. */
  gap?: SpacingStep;
  children?: ReactNode;
}

export function SummaryCard({
  title,
  gap,
  children,
  ...headingProps
}: SummaryCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title ? <CardHeading title={title} {...headingProps} /> : null}
      {children ? <Column gap={gap}>{children}</Column> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.summary,
    borderRadius: radii.summary,
    gap: spacing.sm,
    padding: 15,
  },
}));
