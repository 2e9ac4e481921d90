import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useIsLargeText,
  useTheme,
  type StatusTone,
} from '../../themes';
import { Divider } from '../layout/Divider';
import { Surface, type OptionalPressProps } from '../layout/Surface';
import { Caption } from '../texts/Caption';
import { Text } from '../texts/Text';

interface LeadFigureProps {
  value: string;
  caption?: string;
}

type StatusCardProps = OptionalPressProps & {
  tone: StatusTone;
  lead?: LeadFigureProps;
  /** Buttons. They sit outside the pressable area, where screen readers can reach them. */
  footer?: ReactNode;
  children: ReactNode;
};

export function StatusCard({
  tone,
  lead,
  footer,
  children,
  ...pressProps
}: StatusCardProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().status[tone].fill;
  return (
    <View style={styles.card}>
      <View style={[styles.bar, { backgroundColor }]} />
      <View style={styles.panel}>
        <Surface {...pressProps} style={styles.main}>
          {lead && <LeadFigure {...lead} />}
          <View style={styles.content}>{children}</View>
        </Surface>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

function LeadFigure({ value, caption }: LeadFigureProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={isLargeText ? styles.leadLine : styles.lead}>
        <Text variant="figure" align="center">
          {value}
        </Text>
        <Caption align="center">{caption}</Caption>
      </View>
      {!isLargeText && <Divider vertical />}
    </>
  );
}

const CARD_PADDING = 15;

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  bar: { width: 5 },
  panel: {
    borderBottomRightRadius: radii.card,
    borderColor: colors.cardBorder,
    borderLeftWidth: 0,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    flex: 1,
  },
  main: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  lead: { maxWidth: '40%', minWidth: 76 },
  leadLine: {
    alignItems: 'baseline',
    flexDirection: 'row',
    gap: spacing.md,
    width: '100%',
  },
  content: { flex: 1, gap: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingBottom: CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
  },
}));
