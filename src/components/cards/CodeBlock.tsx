import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../themes';
import { CopyButton } from '../buttons/CopyButton';
import { Text } from '../texts/Text';

interface CodeBlockProps {
  code: string;
  /** Adds a Copy button. */
  onCopy?: (code: string) => void;
}

/** Wraps long lines, so that no part of a command is out of view when it is approved. */
export function CodeBlock({ code, onCopy }: CodeBlockProps) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.code}>
        <Text variant="caption" font="mono" selectable>
          {code}
        </Text>
      </View>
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
  code: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 13 },
}));
