import { Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, useTheme } from '../../themes';
import type { WidgetCard } from '../../types';
import { BrandMark } from '../graphics/BrandMark';
import { Row } from '../layout/Row';
import { formatWidgetLabel } from './widget-label';
import { WidgetLine } from './WidgetLine';

interface HomeWidgetPreviewProps {
  card: WidgetCard;
  size: 'small' | 'medium';
}

export function HomeWidgetPreview({ card, size }: HomeWidgetPreviewProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().status[card.tone].fill;
  const isSmall = size === 'small';
  const isMessage = card.figures.length === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={formatWidgetLabel(card)}
      style={[styles.widget, styles[size]]}
    >
      <View style={[styles.bar, { backgroundColor }]} />
      <View style={styles.fill}>
        <Row gap="xs" justify="space-between">
          <WidgetLine variant="title" tone="primary">
            {card.title}
          </WidgetLine>
          <BrandMark size="tiny" tone="secondary" />
        </Row>
        <View style={isSmall ? styles.stackedContent : styles.wideContent}>
          <View style={!isSmall && styles.fill}>
            <WidgetLine
              variant="headline"
              tone={card.tone}
              numberOfLines={isMessage ? 3 : 1}
            >
              {card.headline}
            </WidgetLine>
            {card.details
              .slice(0, isSmall ? 1 : undefined)
              .map((detail, index) => (
                <WidgetLine
                  key={index}
                  variant="detail"
                  numberOfLines={isMessage ? 2 : 1}
                >
                  {detail}
                </WidgetLine>
              ))}
          </View>
          {!isMessage && <WidgetFigures card={card} size={size} />}
        </View>
        {card.footer !== null && (
          <WidgetLine variant={isSmall ? 'compactCaption' : 'caption'}>
            {card.footer}
          </WidgetLine>
        )}
      </View>
    </View>
  );
}

function WidgetFigures({ card, size }: HomeWidgetPreviewProps) {
  const styles = useStyles();
  const isSmall = size === 'small';
  return (
    <View style={[styles.figures, !isSmall && styles.fill]}>
      {card.figures.map(({ value, label, tone }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.divider} />}
          <View style={styles.figure}>
            <WidgetLine
              variant={isSmall ? 'compactFigure' : 'figure'}
              tone={tone}
            >
              {value}
            </WidgetLine>
            <WidgetLine variant={isSmall ? 'compactCaption' : 'caption'}>
              {label}
            </WidgetLine>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

// The Home Screen widget sizes of a 390-point phone.
const SMALL_SIZE = 158;
const MEDIUM_WIDTH = 338;

const useStyles = createThemedStyles(({ colors }) => ({
  widget: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderRadius: 22,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 10,
    height: SMALL_SIZE,
    padding: spacing.md,
  },
  small: { width: SMALL_SIZE },
  medium: { maxWidth: '100%', width: MEDIUM_WIDTH },
  bar: { borderRadius: radii.pill, width: 5 },
  fill: { flex: 1 },
  stackedContent: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
  wideContent: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  figures: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  figure: { alignItems: 'center', flexGrow: 1, flexShrink: 1 },
  divider: { backgroundColor: colors.divider, height: 28, width: 1 },
}));
