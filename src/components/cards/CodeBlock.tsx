import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { createThemedStyles, radii, spacing } from '../../themes';
import { CopyButton } from '../buttons/CopyButton';
import { Text } from '../texts/Text';

interface CodeBlockProps {
  code: string;
  /** Adds a Copy button. */
  onCopy?: (code: string) => void;
  /** Scrolls long lines horizontally instead of wrapping them. */
  scrollable?: boolean;
}

/** Wraps long lines by default, so that no part of a command is out of view when it is approved. */
export function CodeBlock({ code, onCopy, scrollable }: CodeBlockProps) {
  const styles = useStyles();
  const text = (
    <Text variant="caption" font="mono" selectable>
      {code}
    </Text>
  );
  return (
    <View style={styles.block}>
      {scrollable ? (
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.code}>
          {text}
        </ScrollView>
      ) : (
        <View style={[styles.code, styles.fill]}>{text}</View>
      )}
      {onCopy && <CopyButton text={code} onCopy={onCopy} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    alignItems: 'flex-start',
    backgroundColor: colors.code,
    borderRadius: radii.card,
    flexDirection: 'row',
  },
  fill: { flex: 1 },
  code: { paddingHorizontal: spacing.lg, paddingVertical: 13 },
}));
