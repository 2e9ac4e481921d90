import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import type { ChoiceProps } from './choice';
import { ChoicePill } from './ChoicePill';

/** A single choice among chips, which wrap so that every option is in view. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(chip => (
        <ChoicePill
          key={chip.value}
          variant="chip"
          label={chip.label}
          isSelected={chip.value === value}
          onPress={() => onChange(chip.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
