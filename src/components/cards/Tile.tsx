import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  type StatusTone,
} from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { IconDisc } from '../graphics/IconDisc';
import { Row } from '../layout/Row';
import { Caption } from '../texts/Caption';
import { joinLabels } from '../texts/join-labels';
import { Text } from '../texts/Text';

interface TileProps {
  label: string;
  caption?: string;
  icon: LucideIcon;
  tone: StatusTone;
  onPress: () => void;
}

// Fits the longest word of a label at a font scale of 1. Large text therefore gets one column.
const MIN_TILE_WIDTH = 128;

export function Tile({ label, caption, icon, tone, onPress }: TileProps) {
  const styles = useStyles();
  const { fontScale, width } = useWindowDimensions();
  const minWidth = Math.min(MIN_TILE_WIDTH * fontScale, width / 2);
  return (
    <Touchable
      label={joinLabels(label, caption)}
      onPress={onPress}
      style={[styles.tile, { minWidth }]}
    >
      <IconDisc icon={icon} tone={tone} />
      <View>
        <Text variant="body" font="medium">
          {label}
        </Text>
        <Caption>{caption}</Caption>
      </View>
    </Touchable>
  );
}

/** Lays `Tile`s out two to a row. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <Row align="stretch" wrap>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    backgroundColor: colors.tile,
    borderColor: colors.hairline,
    borderRadius: radii.tile,
    borderWidth: 1,
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.sm,
    padding: 14,
  },
}));
