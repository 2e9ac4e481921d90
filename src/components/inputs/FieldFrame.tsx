import type { ReactNode } from 'react';
import { Column } from '../layout/Column';
import { Caption } from '../texts/Caption';
import { ErrorText } from '../texts/ErrorText';
import { HighlightedText } from '../texts/HighlightedText';

export interface FieldFrameProps {
  label: string;
  /** A substring of `label` to set in bold, such as the name to type. */
  labelEmphasis?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function FieldFrame({
  label,
  labelEmphasis = '',
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const start = labelEmphasis ? label.indexOf(labelEmphasis) : -1;
  const ranges =
    start < 0 ? [] : [{ start, end: start + labelEmphasis.length }];
  return (
    <Column gap="sm">
      <HighlightedText
        variant="body"
        text={label}
        ranges={ranges}
        emphasis="bold"
      />
      {children}
      {error ? <ErrorText message={error} /> : <Caption>{hint}</Caption>}
    </Column>
  );
}
