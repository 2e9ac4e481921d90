import { StyleSheet, View } from 'react-native';
import { useTheme, type StatusTone } from '../../themes';

interface BarChartProps {
  /** What the chart shows, for screen readers. */
  label: string;
  /** `heightRatio` runs from 0 to 1. */
  bars: readonly { tone: StatusTone; heightRatio: number }[];
}

const CHART_HEIGHT = 56;

export function BarChart({ label, bars }: BarChartProps) {
  const { status } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {bars.map(({ tone, heightRatio }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor: status[tone].fill,
              height: heightRatio * CHART_HEIGHT,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: 3,
    height: CHART_HEIGHT,
  },
  bar: { borderRadius: 3, flex: 1 },
});
