import { View } from 'react-native';
import { createThemedStyles, sizes } from '../../themes';
import type { ChoiceProps } from './choice';
import { ChoicePill } from './ChoicePill';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(segment => (
        <ChoicePill
          key={segment.value}
          variant="segment"
          label={segment.label}
          isSelected={segment.value === value}
          onPress={() => onChange(segment.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.field,
    borderRadius: sizes.touchTarget / 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
}));
