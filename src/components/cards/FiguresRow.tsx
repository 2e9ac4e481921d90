import { Fragment } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  useTheme,
  type StatusTone,
} from '../../themes';
import { Touchable } from '../buttons/Touchable';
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

export function FiguresRow({ figures, compact }: FiguresRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <Divider vertical />}
          <FigureCell {...figure} compact={compact} />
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
}: Figure & { compact?: boolean }) {
  const styles = useStyles();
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
        styles.cell,
        isSelected && { backgroundColor: tint, borderColor: text },
      ]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.cell}>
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
  content: { minWidth: 52 },
}));
