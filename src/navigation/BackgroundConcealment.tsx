import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Concealable, ConcealedContext } from '../components';
import { useStoreSelector } from '../hooks';
import { selectIsConcealed } from '../redux';
import { createThemedStyles } from '../themes';

/**
 * A returning app draws its old views before JavaScript learns that it is locked. So with App Lock
 * on they are hidden on leaving, and stay mounted for a terminal or a form to survive a short absence.
 */
export function BackgroundConcealment({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isConcealed = useStoreSelector(selectIsConcealed);
  return (
    <View style={styles.page}>
      <ConcealedContext value={isConcealed}>
        <Concealable>{children}</Concealable>
      </ConcealedContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page, flex: 1 },
}));
