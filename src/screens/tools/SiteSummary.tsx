import { useTranslation } from 'react-i18next';
import { Button, FiguresRow } from '../../components';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectNowMs } from '../../redux';
import type { StatusTone } from '../../themes';
import type { ScanState, SiteReport } from '../../types';
import {
  joinDetails,
  type SiteMatch,
  type SiteRow,
  type SiteVerdict,
} from '../../utils';
import { ScanSummary } from './ScanSummary';

interface SiteSummaryProps {
  match: SiteMatch;
  scan: ScanState<SiteReport>;
  rows: readonly SiteRow[];
  onCheck: () => void;
  onStop: () => void;
}

export function SiteSummary({
  match,
  scan,
  rows,
  onCheck,
  onStop,
}: SiteSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatter();
  const nowMs = useStoreSelector(selectNowMs);
  const { probesByNodeId, targetCount } = scan.result;
  const isRunning = scan.status === 'running';
  const countRows = (verdict: SiteVerdict) =>
    rows.filter(row => row.verdict === verdict).length;
  const disagreementCount = rows.filter(row => row.disagreement).length;

  function createFigure(label: string, count: number, tone?: StatusTone) {
    return {
      label,
      value: formatNumber(count),
      tone: count > 0 ? tone : undefined,
    };
  }

  function createVerdictFigure(verdict: SiteVerdict, tone?: StatusTone) {
    return createFigure(
      t(`onSite.verdict.${verdict}`),
      countRows(verdict),
      tone,
    );
  }

  const figures = [
    countRows('answers') > 0
      ? createVerdictFigure('answers')
      : createVerdictFigure('up', 'ok'),
    countRows('noAnswer') > 0 || scan.status !== 'complete'
      ? createVerdictFigure('noAnswer')
      : createVerdictFigure('down', 'down'),
    ...(disagreementCount > 0
      ? [createFigure(t('onSite.disagreements'), disagreementCount, 'warning')]
      : []),
  ];

  return (
    <ScanSummary
      title={match.place.name}
      subtitle={joinDetails(
        match.evidence !== 'subnet' && t(`onSite.evidence.${match.evidence}`),
        formatTime(scan.startedAtMs, nowMs),
      )}
      progressText={t('scans.checkedCount', {
        checkedCount: probesByNodeId.size,
        totalCount: targetCount,
      })}
      fraction={probesByNodeId.size / targetCount}
      status={scan.status}
    >
      <FiguresRow figures={figures} />
      <Button
        compact
        variant="secondary"
        label={t(isRunning ? 'common.stop' : 'scans.checkAgain')}
        onPress={isRunning ? onStop : onCheck}
      />
    </ScanSummary>
  );
}
