import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing, useIsLargeText, type StatusTone } from '../../themes';
import { Button, type ButtonProps } from '../buttons/Button';
import { BrandMark } from '../graphics/BrandMark';
import { IconDisc } from '../graphics/IconDisc';
import { Spinner } from '../graphics/Spinner';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';

interface PictureProps {
  /** `brand` shows the app's mark, for the welcome and lock screens. */
  kind: 'loading' | 'brand' | keyof typeof DEFAULT_PICTURES;
  icon?: LucideIcon;
  tone?: StatusTone;
}

interface PlaceholderProps extends PictureProps {
  title: string;
  reason?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Shown between the reason and the buttons. */
  children?: ReactNode;
}

const DEFAULT_PICTURES = {
  empty: { icon: Inbox, tone: 'unknown' },
  error: { icon: CircleAlert, tone: 'down' },
  blocked: { icon: Lock, tone: 'warning' },
} as const;

// In landscape, or with large text, an icon would push the buttons out of view.
const MIN_HEIGHT_FOR_ICON = 500;

/** Centers itself in a `ScrollBody`, or in the `empty` slot of a `List`. */
export function Placeholder({
  title,
  reason,
  action,
  secondaryAction,
  children,
  ...pictureProps
}: PlaceholderProps) {
  const isLargeText = useIsLargeText();
  const { fontScale, height } = useWindowDimensions();
  const isPictureShown =
    !(pictureProps.kind in DEFAULT_PICTURES) ||
    height >= MIN_HEIGHT_FOR_ICON * fontScale;
  return (
    <View style={[styles.placeholder, !isLargeText && styles.inset]}>
      {isPictureShown && (
        <Row justify="center">
          <Picture {...pictureProps} />
        </Row>
      )}
      <Column gap="sm">
        <Text
          variant={pictureProps.kind === 'brand' ? 'display' : 'title'}
          role="heading"
          align="center"
        >
          {title}
        </Text>
        {reason ? (
          <Text variant="body" tone="secondary" align="center">
            {reason}
          </Text>
        ) : null}
      </Column>
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

function Picture({ kind, icon, tone }: PictureProps) {
  if (kind === 'loading') {
    return <Spinner size="large" />;
  }
  if (kind === 'brand') {
    return <BrandMark />;
  }
  const defaults = DEFAULT_PICTURES[kind];
  return (
    <IconDisc
      variant="picture"
      icon={icon ?? defaults.icon}
      tone={tone ?? defaults.tone}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    maxWidth: 420,
    paddingVertical: spacing.lg,
    width: '100%',
  },
  inset: { paddingHorizontal: sizes.formGutter - sizes.gutter },
  actions: { gap: spacing.lg, paddingTop: spacing.md },
});
