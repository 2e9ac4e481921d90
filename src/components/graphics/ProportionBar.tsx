import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type StatusTone } from '../../themes';

interface ProportionBarProps {
  /** At most one segment per tone. */
  segments: readonly { tone: StatusTone; count: number }[];
}

/** Decorative: show the same counts as text beside it. */
export function ProportionBar({ segments }: ProportionBarProps) {
  const { status } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ tone, count }) => (
          <View
            key={tone}
            style={[
              styles.segment,
              { backgroundColor: status[tone].fill, flexGrow: count },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 2,
    height: 6,
    overflow: 'hidden',
  },
  // The basis keeps one down node visible among thousands.
  segment: { flexBasis: 4 },
});
