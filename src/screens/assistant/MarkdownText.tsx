import { lazy, Suspense } from 'react';
import { Text } from '../../components';
import type { MarkdownProps } from './FormattedMarkdown';

// Loaded at first use, so that the Markdown libraries add nothing to launch time.
const FormattedMarkdown = lazy(() => import('./FormattedMarkdown'));

export function MarkdownText(props: MarkdownProps) {
  return (
    <Suspense fallback={<Text variant="body">{props.markdown}</Text>}>
      <FormattedMarkdown {...props} />
    </Suspense>
  );
}
