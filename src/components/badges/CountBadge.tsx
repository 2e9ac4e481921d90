import { View } from 'react-native';
import { createThemedStyles, radii } from '../../themes';
import { BAR_TEXT_PROPS } from '../texts/bar-text';
import { Text } from '../texts/Text';

const MAX_DISPLAYED_COUNT = 99;

/** Decorative: the enclosing control's label states the count. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <Text {...BAR_TEXT_PROPS} variant="small" font="medium" tone="onDanger">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.danger,
    borderRadius: radii.pill,
    minWidth: 16,
    paddingHorizontal: 4,
  },
}));
