import { Fragment } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  useIsLargeText,
  useTheme,
  type StatusTone,
} from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Column';
import { Divider } from '../layout/Divider';
import { Caption } from '../texts/Caption';
import { Text } from '../texts/Text';

interface Figure {
  label: string;
  value: string;
  tone?: StatusTone;
  /** Makes the figure a toggle, such as a filter. */
  onPress?: () => void;
  isSelected?: boolean;
}

interface FiguresRowProps {
  figures: readonly Figure[];
  compact?: boolean;
}

/** With large text, four figures form two rows of two. */
export function FiguresRow({ figures, compact }: FiguresRowProps) {
  const isLargeText = useIsLargeText();
  return isLargeText && figures.length === 4 ? (
    <Column gap="sm">
      <FigureLine figures={figures.slice(0, 2)} compact={compact} />
      <FigureLine figures={figures.slice(2)} compact={compact} />
    </Column>
  ) : (
    <FigureLine figures={figures} compact={compact} />
  );
}

function FigureLine({ figures, compact }: FiguresRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <Divider vertical />}
          <FigureCell
            {...figure}
            compact={compact}
            isHalfWidth={figures.length === 2}
          />
        </Fragment>
      ))}
    </View>
  );
}

function FigureCell({
  label,
  value,
  tone,
  onPress,
  isSelected = false,
  compact,
  isHalfWidth,
}: Figure & { compact?: boolean; isHalfWidth: boolean }) {
  const styles = useStyles();
  const cellStyle = [styles.cell, isHalfWidth && styles.halfWidth];
  const { text, tint } = useTheme().status[tone ?? 'unknown'];
  const content = (
    <View style={styles.content}>
      <Text
        variant={compact ? 'row' : 'figure'}
        font="regular"
        tone={tone}
        align="center"
      >
        {value}
      </Text>
      <Caption align="center">{label}</Caption>
    </View>
  );

  return onPress ? (
    <Touchable
      role="checkbox"
      label={`${value} ${label}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        cellStyle,
        isSelected && { backgroundColor: tint, borderColor: text },
      ]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={cellStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin borrows the card's padding, so that four figures fit a 320-point screen.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginHorizontal: -8 },
  cell: {
    borderColor: colors.transparent,
    borderRadius: radii.tile,
    borderWidth: 1,
    flexGrow: 1,
    flexShrink: 1,
  },
  halfWidth: { flexBasis: 0 },
  content: { minWidth: 52 },
}));
