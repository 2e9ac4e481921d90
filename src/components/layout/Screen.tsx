import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../themes';
import { BannerArea } from './BannerArea';
import { BottomInsetContext, CONTENT_COLUMN_STYLE } from './body-layout';

interface ScreenFrameProps {
  header?: ReactNode;
  /** Pinned under the header. */
  banners?: ReactNode;
  /** Pinned under the banners: segments, a search field. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, under the keyboard. A form's button belongs in its `FormBody`. */
  footer?: ReactNode;
  /** One `ScrollBody`, `FormBody` or `List`, and any dialogs. */
  children: ReactNode;
}

const TAB_BAR_CLEARANCE = sizes.tabBar + sizes.tabDisc / 2;

export function Screen({
  header,
  banners,
  toolbar,
  footer,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = insets.bottom + (isInsideTabs ? TAB_BAR_CLEARANCE : 0);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      {header}
      {banners ? <BannerArea>{banners}</BannerArea> : null}
      {toolbar ? <View style={styles.bar}>{toolbar}</View> : null}
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        {children}
      </BottomInsetContext>
      {footer ? (
        <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page, flex: 1 },
  bar: { ...CONTENT_COLUMN_STYLE, gap: spacing.md, paddingTop: spacing.md },
}));
