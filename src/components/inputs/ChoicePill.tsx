import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../texts/Text';

interface ChoicePillProps {
  variant: 'segment' | 'chip';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a `SegmentedControl` or a `ChipRow`. The pill is inset within its touch target. */
export function ChoicePill({
  variant,
  label,
  isSelected,
  onPress,
}: ChoicePillProps) {
  const styles = useStyles();
  const isChip = variant === 'chip';
  const roleProps = isChip
    ? ({ role: 'radio', 'aria-checked': isSelected } as const)
    : ({ role: 'tab', 'aria-selected': isSelected } as const);

  return (
    <Touchable
      {...roleProps}
      label={label}
      onPress={onPress}
      style={styles[variant]}
    >
      <View
        style={[
          styles.pill,
          isChip && styles.chipPill,
          isSelected && styles.selected,
        ]}
      >
        <Text
          font="medium"
          tone={isSelected ? 'onAccent' : 'primary'}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  chip: { flexShrink: 1, paddingVertical: spacing.xs },
  pill: {
    backgroundColor: colors.field,
    borderRadius: radii.pill,
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  chipPill: { minHeight: 36, paddingHorizontal: 14 },
  selected: { backgroundColor: colors.accent },
}));
