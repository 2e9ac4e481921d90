import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { spacing, type SpacingStep } from '../../themes';

interface RowProps {
  gap?: SpacingStep;
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline' | 'stretch';
  justify?: 'center' | 'flex-end' | 'space-between';
  wrap?: boolean;
  children: ReactNode;
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  wrap,
  children,
}: RowProps) {
  const style: ViewStyle = {
    alignItems: align,
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    justifyContent: justify,
  };
  return <View style={style}>{children}</View>;
}
