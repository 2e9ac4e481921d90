import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  radii,
  spacing,
  type StatusTone,
} from '../../themes';
import { Button, type ButtonProps } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { IconDisc } from '../graphics/IconDisc';
import { useEasedValue } from '../graphics/useEasedValue';
import { FIT_CONTENT_PROPS, SCROLL_VIEW_PROPS } from '../layout/body-layout';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { ErrorText } from '../texts/ErrorText';
import { Text } from '../texts/Text';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** The color of the icon. `down` also makes the confirm button red. */
  tone?: StatusTone;
  /** Its label repeats the verb. While it is busy, the dialog cannot be cancelled. */
  confirm?: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  error?: string;
  children?: ReactNode;
}

// On a shorter screen, or with larger text, the icon would push the buttons out of view.
const MIN_HEIGHT_FOR_ICON = 660;

/** Closes without an animation, so that a second tap cannot reach a fading confirm button. */
export function Dialog({ visible, ...contentProps }: DialogProps) {
  return visible ? <DialogContent {...contentProps} /> : null;
}

function DialogContent({
  title,
  subtitle,
  icon,
  tone = 'ok',
  confirm,
  cancelLabel,
  onCancel,
  error,
  children,
}: Omit<DialogProps, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale, height, width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const progress = useEasedValue(1, 0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1.06, 1]) }],
  }));

  // A dialog's field and buttons come last; keep them in view when the keyboard shortens it.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function cancelUnlessBusy() {
    if (!confirm?.busy) {
      onCancel();
    }
  }

  return (
    <ModalLayer
      label={title}
      scrim="dialogScrim"
      progress={progress}
      onRequestClose={cancelUnlessBusy}
    >
      <View
        style={[
          styles.area,
          { marginBottom: insets.bottom, marginTop: insets.top },
        ]}
      >
        <Animated.View
          style={[styles.dialog, width > height && styles.landscape, zoomStyle]}
        >
          <ScrollView
            {...SCROLL_VIEW_PROPS}
            ref={scrollRef}
            {...FIT_CONTENT_PROPS}
            contentContainerStyle={styles.content}
          >
            {icon && height >= MIN_HEIGHT_FOR_ICON * fontScale && (
              <Row justify="center">
                <IconDisc icon={icon} tone={tone} variant="dialog" />
              </Row>
            )}
            <Column gap="xs">
              <Text variant="title" role="heading" align="center">
                {title}
              </Text>
              {subtitle ? (
                <Text tone="secondary" align="center">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {children}
            {error ? <ErrorText message={error} align="center" /> : null}
            <ButtonRow>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                disabled={confirm?.busy}
                onPress={onCancel}
              />
              {confirm && (
                <Button
                  variant={tone === 'down' ? 'danger' : 'primary'}
                  {...confirm}
                />
              )}
            </ButtonRow>
          </ScrollView>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  dialog: {
    backgroundColor: colors.dialog,
    borderColor: colors.dialogBorder,
    borderRadius: radii.dialog,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: 340,
    overflow: 'hidden',
    width: '100%',
  },
  landscape: { maxWidth: 520 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
}));
