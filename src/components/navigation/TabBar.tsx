import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { CONTENT_COLUMN_STYLE } from '../layout/body-layout';
import { TabBarItem, type TabBarItemProps } from './TabBarItem';

interface TabBarProps {
  /** Half are drawn on each side of the disc. */
  tabs: readonly TabBarItemProps[];
  disc: { label: string; icon: LucideIcon; onPress: () => void };
}

/** Floats over the screens, which scroll under its disc. `Screen` keeps content clear of it. */
export function TabBar({ tabs, disc }: TabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  const height = sizes.tabBar + useSafeAreaInsets().bottom;
  const edgePath = getEdgePath(width);
  const items = tabs.map(tab => <TabBarItem key={tab.label} {...tab} />);
  const middleIndex = Math.ceil(items.length / 2);

  return (
    <View style={styles.container}>
      <View style={{ backgroundColor: colors.page, height }}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            <Path d={`${edgePath}V${height}H0Z`} fill={colors.tabBar} />
            <Path d={edgePath} fill="none" stroke={colors.tabBarEdge} />
          </Svg>
        </View>
        <View role="tablist" style={styles.tabs}>
          <View style={styles.side}>{items.slice(0, middleIndex)}</View>
          <View style={styles.side}>{items.slice(middleIndex)}</View>
        </View>
      </View>
      <View style={styles.discBackground}>
        <Touchable
          label={disc.label}
          onPress={disc.onPress}
          style={styles.discRing}
        >
          <View style={styles.disc}>
            <Icon icon={disc.icon} size="picture" tone="onAccent" />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

/** The bar's top edge: a 43-point arc around the disc, joined to the edge by two 12-point arcs. */
function getEdgePath(width: number): string {
  const center = width / 2;
  return [
    `M0 0.5H${center - 53.7}`,
    `A12 12 0 0 1 ${center - 42} 9.9`,
    `A43 43 0 0 0 ${center + 42} 9.9`,
    `A12 12 0 0 1 ${center + 53.7} 0.5`,
    `H${width}`,
  ].join('');
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The container includes the raised half of the disc, so that all of the disc receives touches.
  container: {
    bottom: 0,
    left: 0,
    paddingTop: sizes.tabDisc / 2,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  tabs: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    gap: sizes.tabDisc + spacing.sm,
    height: sizes.tabBar,
    paddingHorizontal: 2,
  },
  side: { flex: 1, flexDirection: 'row' },
  discBackground: {
    alignSelf: 'center',
    backgroundColor: colors.page,
    borderRadius: radii.pill,
    height: sizes.tabDisc,
    padding: 3,
    position: 'absolute',
    top: 0,
    width: sizes.tabDisc,
  },
  discRing: {
    borderColor: colors.text,
    borderRadius: radii.pill,
    borderWidth: 2,
    flex: 1,
    padding: 2,
  },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    flex: 1,
    justifyContent: 'center',
  },
}));
