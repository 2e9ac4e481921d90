import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type StatusTone,
} from '../../themes';
import { Icon } from '../graphics/Icon';
import { Caption } from '../texts/Caption';
import { Text } from '../texts/Text';

interface TimelineRowProps {
  icon: LucideIcon;
  tone: StatusTone;
  title: string;
  time: string;
  text: string;
  /** Omits the line that leads to the next row. */
  isLast: boolean;
}

export function TimelineRow({
  icon,
  tone,
  title,
  time,
  text,
  isLast,
}: TimelineRowProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().status[tone].tint;
  return (
    <View accessible style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.disc, { backgroundColor }]}>
          <Icon icon={icon} size="small" tone={tone} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View style={styles.heading}>
          <Text font="medium">{title}</Text>
          <Caption>{time}</Caption>
        </View>
        {text !== '' && (
          <Text tone="secondary" selectable>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

const DISC_SIZE = 28;

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  disc: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: DISC_SIZE,
    justifyContent: 'center',
    width: DISC_SIZE,
  },
  line: { backgroundColor: colors.divider, flex: 1, width: 1 },
  content: { flex: 1, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.md },
  heading: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
