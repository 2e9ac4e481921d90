import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radii, useTheme } from '../../themes';

interface ViewfinderProps {
  label: string;
  /** The camera view. */
  children: ReactNode;
}

const CORNER_MARKS_PATH =
  'M12 28V17a5 5 0 0 1 5-5h11M72 12h11a5 5 0 0 1 5 5v11M88 72v11a5 5 0 0 1-5 5H72M28 88H17a5 5 0 0 1-5-5V72';

export function Viewfinder({ label, children }: ViewfinderProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      {children}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeLinecap="round"
            strokeWidth={1.4}
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Takes the spare height of its body, so that the controls below stay in view on a short phone.
  frame: {
    backgroundColor: colors.summary,
    borderRadius: radii.dialog,
    flexGrow: 1,
    maxHeight: 420,
    minHeight: 180,
    overflow: 'hidden',
  },
}));
