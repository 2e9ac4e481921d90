import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { spacing, type SpacingStep } from '../../themes';

interface ColumnProps {
  gap?: SpacingStep;
  align?: 'center' | 'flex-start' | 'flex-end';
  justify?: 'center' | 'flex-end' | 'space-between';
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  children?: ReactNode;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  children,
}: ColumnProps) {
  const flexFactor = fill ? 1 : 0;
  const style: ViewStyle = {
    alignItems: align,
    flexGrow: flexFactor,
    flexShrink: flexFactor,
    gap: spacing[gap],
    justifyContent: justify,
  };
  return <View style={style}>{children}</View>;
}
