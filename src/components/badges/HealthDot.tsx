import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type StatusTone } from '../../themes';

/** Decorative: a status always has a word beside its color. */
export function HealthDot({ tone }: { tone: StatusTone }) {
  const { fill } = useTheme().status[tone];
  return (
    <View aria-hidden>
      <Svg width={10} height={10}>
        <Circle
          cx={5}
          cy={5}
          r={4}
          fill={tone === 'monitorStopped' ? 'none' : fill}
          stroke={fill}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
