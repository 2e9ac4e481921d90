import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { spacing, type SpacingStep } from '../../themes';
import { SCROLL_VIEW_PROPS, useBodyStyle } from './body-layout';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

export interface BodyProps {
  gap?: SpacingStep;
  /** Centers the content vertically, between the wider form gutters. */
  centered?: boolean;
  children: ReactNode;
}

interface ScrollBodyProps extends BodyProps, RefreshProps {
  ref?: Ref<ScrollView>;
}

export function ScrollBody({
  gap = 'md',
  centered,
  onRefresh,
  ref,
  children,
}: ScrollBodyProps) {
  const bodyStyle = useBodyStyle(centered);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      {...SCROLL_VIEW_PROPS}
      ref={ref}
      refreshControl={refreshControl}
      contentContainerStyle={[bodyStyle, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}
