import { useTranslation } from 'react-i18next';
import { CodeBlock, Placeholder } from '../../components';
import type { HostReport, HostWorkload } from '../../types';
import { describeHelperProblem } from './HelperCard';
import { ProcessesCard } from './ProcessesCard';
import { DisksCard, OverviewCard } from './ResourceCards';
import { WorkloadsCard } from './WorkloadsCard';

/** The problem that keeps every task from running on this host, if there is one. */
export function findBlockingProblem({ overview }: HostReport) {
  const problem = overview?.problem;
  return problem?.kind === 'noShell' || problem?.kind === 'unsupportedSystem'
    ? problem
    : undefined;
}

interface HostReportCardsProps {
  report: HostReport;
  onSelect?: (workload: HostWorkload) => void;
}

export function HostReportCards({ report, onSelect }: HostReportCardsProps) {
  const { t } = useTranslation();
  const blockingProblem = findBlockingProblem(report);
  if (blockingProblem) {
    const { explanation, quote } = describeHelperProblem(t, blockingProblem);
    return (
      <Placeholder
        kind="error"
        title={t('helper.cannotRun')}
        reason={explanation}
      >
        {quote !== '' && <CodeBlock code={quote} />}
      </Placeholder>
    );
  }
  return (
    <>
      <OverviewCard result={report.overview} />
      <WorkloadsCard
        section="services"
        result={report.services}
        onSelect={onSelect}
      />
      <WorkloadsCard
        section="containers"
        result={report.containers}
        onSelect={onSelect}
      />
      <DisksCard result={report.disks} />
      <ProcessesCard result={report.processes} />
    </>
  );
}
