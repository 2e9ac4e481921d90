import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../themes';
import { getToneColor } from '../texts/text-tone';

interface BrandMarkProps {
  size?: keyof typeof MARK_SIZES;
  tone?: 'accent' | 'secondary';
}

const MARK_SIZES = { tiny: 16, small: 24, medium: 56, large: 128 };

export function BrandMark({ size = 'large', tone = 'accent' }: BrandMarkProps) {
  const color = getToneColor(useTheme(), tone);
  return (
    <View aria-hidden>
      <Svg
        width={MARK_SIZES[size]}
        height={MARK_SIZES[size]}
        viewBox="0 0 96 96"
      >
        <G
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d="M48 8 82 20v26c0 20-13 35-34 43C27 81 14 66 14 46V20Z"
            strokeWidth={6}
          />
          <Path d="M48 34v25M33 59V47h30v12" strokeWidth={4} />
        </G>
        <G fill={color}>
          <Circle cx={48} cy={32} r={6.5} />
          <Circle cx={33} cy={60} r={5} />
          <Circle cx={48} cy={60} r={5} />
          <Circle cx={63} cy={60} r={5} />
        </G>
      </Svg>
    </View>
  );
}
