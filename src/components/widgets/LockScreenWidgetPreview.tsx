import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../themes';
import type { WidgetCard } from '../../types';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Row';
import { formatWidgetLabel, listFigureTexts } from './widget-label';
import { WidgetLine } from './WidgetLine';

const TONE_ICONS = {
  ok: ShieldCheck,
  warning: TriangleAlert,
  down: OctagonX,
  unknown: CircleQuestionMark,
};

/** The iOS Lock Screen is monochrome, so an icon carries the tone. */
export function LockScreenWidgetPreview({ card }: { card: WidgetCard }) {
  const styles = useStyles();
  const isMessage = card.figures.length === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={formatWidgetLabel(card)}
      style={styles.widget}
    >
      <WidgetLine variant="detail" tone="primary">
        {card.title}
      </WidgetLine>
      <Row gap="xs">
        <Icon icon={TONE_ICONS[card.tone]} size="small" />
        <WidgetLine
          variant="headline"
          tone="primary"
          numberOfLines={isMessage ? 2 : 1}
        >
          {card.headline}
        </WidgetLine>
      </Row>
      {!isMessage && (
        <WidgetLine variant="compactCaption" tone="primary">
          {listFigureTexts(card).join(' · ')}
        </WidgetLine>
      )}
      {card.footer !== null && (
        <WidgetLine variant="compactCaption">{card.footer}</WidgetLine>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  widget: {
    backgroundColor: colors.summary,
    borderRadius: radii.summary,
    height: 86,
    justifyContent: 'center',
    padding: spacing.sm,
    width: 160,
  },
}));
