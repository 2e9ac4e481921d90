import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { Column, HighlightedText, Icon, Touchable } from '../../components';
import { createThemedStyles, radii, sizes, spacing } from '../../themes';
import { findSearchRanges, type SearchQuery } from '../../utils';
import type { HelpTopic } from './help-topics';

interface HelpTopicCardProps {
  topic: HelpTopic;
  query: SearchQuery;
}

/** While collapsed, it shows only the paragraphs that contain a word of `query`. */
export function HelpTopicCard({ topic, query }: HelpTopicCardProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const paragraphs = topic.paragraphs
    .map(text => ({ text, ranges: findSearchRanges(text, query) }))
    .filter(({ ranges }) => isExpanded || ranges.length > 0);
  return (
    <View style={styles.card}>
      <Touchable
        label={topic.title}
        aria-expanded={isExpanded}
        style={styles.heading}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon icon={topic.icon} />
        <Column fill>
          <HighlightedText
            variant="row"
            text={topic.title}
            ranges={findSearchRanges(topic.title, query)}
          />
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="secondary" />
      </Touchable>
      {paragraphs.map(paragraph => (
        <View key={paragraph.text} style={styles.paragraph}>
          <HighlightedText variant="body" {...paragraph} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.summary,
    borderRadius: radii.summary,
    paddingHorizontal: spacing.lg,
  },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.settingsRow,
    paddingVertical: spacing.sm,
  },
  paragraph: { paddingBottom: spacing.lg },
}));
