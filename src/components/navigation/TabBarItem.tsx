import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../themes';
import { CountBadge } from '../badges/CountBadge';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { BAR_TEXT_PROPS } from '../texts/bar-text';
import { joinLabels } from '../texts/join-labels';
import { Text } from '../texts/Text';

export interface TabBarItemProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
  /** Hidden when `count` is 0. `label` is for screen readers, as in "2 open". */
  badge?: { count: number; label: string };
}

export function TabBarItem({
  label,
  icon,
  isSelected,
  onPress,
  badge,
}: TabBarItemProps) {
  const tone = isSelected ? 'accent' : 'primary';
  const hasBadge = badge !== undefined && badge.count > 0;
  return (
    <Touchable
      role="tab"
      label={joinLabels(label, hasBadge && badge.label)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon icon={icon} size="large" tone={tone} />
        {hasBadge && (
          <View style={styles.badge}>
            <CountBadge count={badge.count} />
          </View>
        )}
      </View>
      <Text {...BAR_TEXT_PROPS} variant="small" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 1,
    justifyContent: 'center',
  },
  badge: {
    alignItems: 'flex-start',
    left: 17,
    position: 'absolute',
    top: -5,
    width: sizes.touchTarget,
  },
});
