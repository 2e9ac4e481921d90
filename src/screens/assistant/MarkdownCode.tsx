import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { CodeBlock, CopyButton, Text } from '../../components';
import { useCopyText } from '../../hooks';
import { createThemedStyles, radii, spacing } from '../../themes';

interface MarkdownCodeProps {
  code: string;
  /** When false, long lines scroll horizontally. */
  wrap: boolean;
}

export function MarkdownCode({ code, wrap }: MarkdownCodeProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  if (wrap) {
    return <CodeBlock code={code} onCopy={copyText} />;
  }
  return (
    <View style={styles.block}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.code}>
        <Text variant="caption" font="mono">
          {code}
        </Text>
      </ScrollView>
      <CopyButton text={code} onCopy={copyText} />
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
  code: { padding: spacing.md },
}));
