import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { useBodyStyle } from './body-layout';
import type { BodyProps } from './ScrollBody';

/** For content that sizes itself to the screen, such as a camera view. */
export function FixedBody({ gap = 'md', centered, children }: BodyProps) {
  const bodyStyle = useBodyStyle(centered);
  return (
    <View style={[bodyStyle, styles.body, { gap: spacing[gap] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
});
