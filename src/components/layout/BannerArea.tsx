import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, spacing } from '../../themes';
import { CONTENT_COLUMN_STYLE } from './body-layout';

/** Takes a limited share of a screen's height. Banners that need more scroll above a line. */
export function BannerArea({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { height: windowHeight, width: windowWidth } = useWindowDimensions();
  const [areaHeight, setAreaHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The tolerance exceeds the line's width, so that drawing the line cannot keep it drawn.
  const isOverflowing = contentHeight - areaHeight > spacing.xs;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      onLayout={event => setAreaHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[
        styles.area,
        windowWidth > windowHeight && styles.landscape,
        isOverflowing && styles.overflowing,
      ]}
      contentContainerStyle={styles.content}
    >
      {/* The gap after this view is the top padding, so banners that render nothing have no height. */}
      <View />
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  landscape: { maxHeight: '23%' },
  overflowing: { borderBottomColor: colors.divider, borderBottomWidth: 1 },
  content: { ...CONTENT_COLUMN_STYLE, gap: spacing.md },
}));
