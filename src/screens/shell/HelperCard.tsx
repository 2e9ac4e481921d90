import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CodeBlock,
  Spinner,
  SummaryCard,
  Text,
  type BadgeProps,
} from '../../components';
import type { HelperProblem, HelperResult } from '../../types';

/** `quote` is what the host printed, where the explanation does not already hold it. */
export function describeHelperProblem(
  t: TFunction,
  { kind, detail }: HelperProblem,
) {
  const isDetailExplained =
    kind === 'toolMissing' || kind === 'unsupportedSystem';
  return {
    explanation: t(`helper.problem.${kind}`, { detail }),
    quote: isDetailExplained ? '' : detail,
  };
}

export function HelperProblemText({ problem }: { problem: HelperProblem }) {
  const { t } = useTranslation();
  const { explanation, quote } = describeHelperProblem(t, problem);
  return (
    <>
      <Text tone="secondary">{explanation}</Text>
      {quote !== '' && <CodeBlock code={quote} />}
    </>
  );
}

interface HelperCardProps<Value> {
  title: string;
  subtitle?: string;
  /** Shown only with a value. */
  badge?: BadgeProps;
  /** Undefined while the section is being checked. */
  result: HelperResult<Value> | undefined;
  children: (value: Value) => ReactNode;
}

/** One section of the report: its figures, or why it has none. */
export function HelperCard<Value>({
  title,
  result,
  children,
  ...headingProps
}: HelperCardProps<Value>) {
  const { t } = useTranslation();
  if (!result) {
    return (
      <SummaryCard
        title={title}
        trailing={<Spinner label={t('common.loading')} />}
      />
    );
  }
  if (result.problem) {
    return (
      <SummaryCard
        title={title}
        badge={{ label: t('helper.notChecked'), tone: 'unknown' }}
      >
        <HelperProblemText problem={result.problem} />
      </SummaryCard>
    );
  }
  return (
    <SummaryCard title={title} {...headingProps}>
      {children(result.value)}
    </SummaryCard>
  );
}
