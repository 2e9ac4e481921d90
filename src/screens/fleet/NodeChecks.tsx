import { useTranslation } from 'react-i18next';
import {
  BarChart,
  Caption,
  FiguresRow,
  Row,
  SectionHeading,
  Spinner,
  StaleContent,
  SummaryCard,
  Text,
  TextButton,
} from '../../components';
import { useCommand, useStoreSelector, useTimeLabel } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectAreChecksExpired, selectIsFresh } from '../../redux';
import type { Failure, FleetNode, NodeCheck } from '../../types';
import { joinDetails, summarizeChecks } from '../../utils';

interface NodeChecksProps {
  hostId: string;
  node: FleetNode;
  /** Newest first; null until they are read. */
  checks: readonly NodeCheck[] | null;
  failure: Failure | null;
  onReload: () => void;
}

// As many bars as stay distinct on a 320-point screen.
const MAX_CHART_CHECKS = 24;

function ChecksChart({ checks }: { checks: readonly NodeCheck[] }) {
  const { t } = useTranslation();
  const { formatLatency, formatPercent } = useFormatter();
  const formatTimeLabel = useTimeLabel();
  const newestCheck = checks[0];
  const oldestCheck = checks.at(-1);
  if (!newestCheck || !oldestCheck) {
    return <Text tone="secondary">{t('fleet.checks.none')}</Text>;
  }

  const { bars, answeredCount, medianLatencyMs, maxLatencyMs } =
    summarizeChecks(checks);
  const lossTone = answeredCount === 0 ? 'down' : 'warning';

  function createLatencyFigure(
    label: string,
    latencyMs: number | null,
    tone: 'ok' | 'warning',
  ) {
    return latencyMs === null
      ? { label, value: '–' }
      : { label, value: formatLatency(latencyMs), tone };
  }

  return (
    <>
      <BarChart
        label={t('fleet.checks.chart', {
          answered: answeredCount,
          count: checks.length,
        })}
        bars={bars}
      />
      <Row justify="space-between">
        <Caption>{formatTimeLabel(oldestCheck.at)}</Caption>
        <Caption align="right">
          {joinDetails(
            newestCheck.ok &&
              newestCheck.route &&
              t('fleet.checks.route', {
                route: t(`common.routeInline.${newestCheck.route}`),
              }),
            formatTimeLabel(newestCheck.at),
          )}
        </Caption>
      </Row>
      <FiguresRow
        compact
        figures={[
          {
            label: t('fleet.checks.answered'),
            value: formatPercent((100 * answeredCount) / checks.length),
            tone: answeredCount === checks.length ? 'ok' : lossTone,
          },
          createLatencyFigure(t('fleet.checks.typical'), medianLatencyMs, 'ok'),
          createLatencyFigure(
            t('fleet.checks.slowest'),
            maxLatencyMs,
            bars.some(bar => bar.tone === 'warning') ? 'warning' : 'ok',
          ),
        ]}
      />
    </>
  );
}

export function NodeChecks({
  hostId,
  node,
  checks,
  failure,
  onReload,
}: NodeChecksProps) {
  const { t } = useTranslation();
  const checkNow = useCommand({ kind: 'checkNode', hostId, nodeId: node.id });
  // Old successes must not look green once nothing is checking the node.
  const isMonitored = useStoreSelector(
    state =>
      selectIsFresh(state, hostId) &&
      !selectAreChecksExpired(state, hostId) &&
      node.reachability !== 'monitorStopped',
  );
  return (
    <>
      <SectionHeading
        title={t('fleet.checks.title')}
        trailing={
          checkNow.isAvailable && (
            <TextButton
              label={t(
                checkNow.isRunning
                  ? 'fleet.checks.running'
                  : 'commands.checkNode.verb',
              )}
              disabled={checkNow.isRunning}
              // A check that changes nothing about the node would not reload the chart by itself.
              onPress={() => checkNow.request().then(onReload)}
            />
          )
        }
      />
      <SummaryCard gap="sm">
        {checks && (
          <StaleContent isStale={!isMonitored || failure !== null}>
            <ChecksChart checks={checks.slice(0, MAX_CHART_CHECKS)} />
          </StaleContent>
        )}
        {!checks && !failure && <Spinner label={t('common.loading')} />}
        {failure && (
          <Row justify="space-between">
            <Caption>
              {t('fleet.checks.notRead', {
                reason: t(`failure.${failure}.title`),
              })}
            </Caption>
            <TextButton
              label={t('common.retry')}
              aria-label={t('fleet.checks.retry')}
              onPress={onReload}
            />
          </Row>
        )}
      </SummaryCard>
    </>
  );
}
