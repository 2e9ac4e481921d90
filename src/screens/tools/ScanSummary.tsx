import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ProgressBar, SummaryCard } from '../../components';
import type { ScanStatus } from '../../types';

interface ScanSummaryProps {
  title: string;
  subtitle?: string;
  progressText: string;
  fraction: number;
  status: ScanStatus;
  children?: ReactNode;
}

/** The card that heads a scan's results. An interrupted scan always says that it is incomplete. */
export function ScanSummary({
  title,
  subtitle,
  progressText,
  fraction,
  status,
  children,
}: ScanSummaryProps) {
  const { t } = useTranslation();
  const isInterrupted = status !== 'running' && status !== 'complete';
  return (
    <SummaryCard
      title={title}
      subtitle={subtitle}
      trailing={<Caption>{progressText}</Caption>}
    >
      {status !== 'complete' && (
        <ProgressBar
          label={t('scans.progress')}
          fraction={fraction}
          tone={isInterrupted ? 'unknown' : 'ok'}
        />
      )}
      {isInterrupted && (
        <Caption role="alert" tone="warning">
          {t(`scans.interrupted.${status}`)}
        </Caption>
      )}
      {children}
    </SummaryCard>
  );
}
