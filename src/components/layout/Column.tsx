import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { spacing, type SpacingStep } from '../../themes';

interface ColumnProps {
  gap?: SpacingStep;
  align?: 'center' | 'flex-start' | 'flex-end';
  justify?: 'center' | 'flex-end' | 'space-between';
  /** Takes the remaining width of a `Row`, or the remaining height of a `Screen`. */
  fill?: boolean;
  /** Takes the spare height of a scrolling body, and never less than its content needs. */
  grow?: boolean;
  children?: ReactNode;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  grow,
  children,
}: ColumnProps) {
  const style: ViewStyle = {
    alignItems: align,
    flex: fill ? 1 : undefined,
    flexGrow: grow ? 1 : undefined,
    gap: spacing[gap],
    justifyContent: justify,
  };
  return <View style={style}>{children}</View>;
}
