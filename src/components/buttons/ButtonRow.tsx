import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';

/** Lays buttons out in equal columns, and wraps them when a label does not fit its column. */
export function ButtonRow({ children }: { children: ReactNode }) {
  // Rounded down, so that floating-point error cannot wrap the last of three columns.
  const minWidth =
    `${Math.floor(100 / Children.toArray(children).length)}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button =>
          button && <View style={[styles.column, { minWidth }]}>{button}</View>,
      )}
    </View>
  );
}

const HALF_GAP = spacing.md / 2;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  column: { flexGrow: 1, flexShrink: 1, padding: HALF_GAP },
});
