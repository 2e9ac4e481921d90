import { View } from 'react-native';
import { createThemedStyles } from '../../themes';

export function Divider({ vertical }: { vertical?: boolean }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.divider, vertical ? styles.vertical : styles.horizontal]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { alignSelf: 'stretch', backgroundColor: colors.divider },
  horizontal: { height: 1 },
  vertical: { width: 1 },
}));
