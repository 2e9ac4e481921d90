import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const ConcealedContext = createContext(false);

/**
 * Hides its children, without unmounting them, while `ConcealedContext` is true.
 * Each native window needs its own: the root's does not cover a dialog or a sheet.
 */
export function Concealable({ children }: { children: ReactNode }) {
  const isConcealed = useContext(ConcealedContext);
  return (
    <View
      // View flattening would reparent the native children at each change of opacity.
      collapsable={false}
      aria-hidden={isConcealed}
      style={[styles.fill, isConcealed && styles.concealed]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: { opacity: 0 },
});
