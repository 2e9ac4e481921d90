import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  motion,
  radii,
  sizes,
  spacing,
} from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { CardHeading } from '../cards/CardHeading';
import { useEasedValue } from '../graphics/useEasedValue';
import {
  BottomInsetContext,
  CONTENT_COLUMN_STYLE,
  FIT_CONTENT_PROPS,
  SCROLL_VIEW_PROPS,
} from '../layout/body-layout';
import { ModalLayer } from './ModalLayer';
import { useSheetDrag } from './useSheetDrag';

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** Requests closing; the sheet stays until `visible` is false. */
  onClose: () => void;
  /** Set to false when the child is a `List` with `fitContent`, which scrolls itself. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Sheet(props: SheetProps) {
  const { visible } = props;
  const [wasVisible, setWasVisible] = useState(visible);

  // Keeps the content mounted while it slides out.
  useEffect(() => {
    if (visible) {
      setWasVisible(true);
    } else if (wasVisible) {
      const timer = setTimeout(() => setWasVisible(false), motion.durationMs);
      return () => clearTimeout(timer);
    }
  }, [visible, wasVisible]);

  return visible || wasVisible ? <SheetContent {...props} /> : null;
}

function SheetContent({
  visible,
  title,
  subtitle,
  onClose,
  scrollable = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const progress = useEasedValue(visible ? 1 : 0, 0);
  const { dragGesture, dragOffset } = useSheetDrag(onClose);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: (1 - progress.get()) * sheetHeight.get() + dragOffset.get(),
      },
    ],
  }));

  return (
    <ModalLayer
      label={title}
      scrim="sheetScrim"
      progress={progress}
      onRequestClose={onClose}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
      />
      <Animated.View
        onLayout={event => sheetHeight.set(event.nativeEvent.layout.height)}
        style={[
          styles.sheet,
          !visible && styles.closing,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.heading}>
                <CardHeading title={title} subtitle={subtitle} />
              </View>
              <IconButton
                label={t('common.close')}
                icon={X}
                tone="secondary"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {scrollable ? (
          <ScrollView
            {...SCROLL_VIEW_PROPS}
            {...FIT_CONTENT_PROPS}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <BottomInsetContext value={0}>{children}</BottomInsetContext>
        )}
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flexGrow: 1 },
  sheet: {
    alignSelf: 'center',
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    width: '100%',
  },
  closing: { pointerEvents: 'box-only' },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.switchTrack,
    borderRadius: radii.pill,
    height: 4,
    marginTop: spacing.sm,
    width: 36,
  },
  header: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    paddingLeft: sizes.gutter,
    paddingRight: 6,
  },
  heading: { flex: 1, paddingTop: 10 },
  content: {
    ...CONTENT_COLUMN_STYLE,
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingTop: spacing.md,
  },
}));
