import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Markdown from 'react-native-markdown-display';
import { Caption, Column, Text } from '../../components';
import { useCopyText } from '../../hooks';
import { LinkDialog } from './LinkDialog';
import { createMarkdownParser, findExceededLimit } from './markdown-parser';
import { createMarkdownRules } from './markdown-rules';
import { useMarkdownStyles } from './useMarkdownStyles';

export interface MarkdownProps {
  markdown: string;
  /** Wraps code instead of scrolling it, so that no part of a step is out of view. */
  wrapCode?: boolean;
}

const parser = createMarkdownParser();

/** Import `MarkdownText` instead, which loads this module lazily. */
export default function FormattedMarkdown({
  markdown,
  wrapCode = false,
}: MarkdownProps) {
  const { t } = useTranslation();
  const styles = useMarkdownStyles();
  const copyText = useCopyText();
  const [pressedUrl, setPressedUrl] = useState<string | null>(null);
  const exceededLimit = useMemo(
    () => findExceededLimit(parser, markdown),
    [markdown],
  );
  const rules = useMemo(
    () =>
      createMarkdownRules({
        wrapCode,
        imageLabel: t('assistant.markdown.image'),
        onCopyCode: copyText,
        onLinkPress: setPressedUrl,
      }),
    [copyText, t, wrapCode],
  );

  if (exceededLimit) {
    const note = (
      <Caption tone="warning">
        {t(`assistant.markdown.${exceededLimit}`)}
      </Caption>
    );
    // The chat opens at the end of a long text, so the note is at both ends.
    return (
      <Column gap="sm">
        {exceededLimit === 'tooLarge' && note}
        <Text variant="body" selectable>
          {markdown}
        </Text>
        {note}
      </Column>
    );
  }
  return (
    <>
      <Markdown
        markdownit={parser}
        rules={rules}
        style={styles}
        mergeStyle={false}
      >
        {markdown}
      </Markdown>
      {pressedUrl !== null && (
        <LinkDialog url={pressedUrl} onClose={() => setPressedUrl(null)} />
      )}
    </>
  );
}
