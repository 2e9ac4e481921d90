import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectIncidentsOfNode, selectObservedAtMs } from '../../redux';
import type { FleetNode, NodeCheck } from '../../types';
import {
  findDowntimeStart,
  isNodeReportedDown,
  truncateDuration,
} from '../../utils';

/** "12 min" or "at least 12 min". Null unless `node` is down and there is evidence of when it began. */
export function useDowntimeLabel(
  hostId: string,
  node: FleetNode,
  checks: readonly NodeCheck[] = [],
): string | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const downtime = useStoreSelector(state => {
    const start =
      isNodeReportedDown(node) &&
      findDowntimeStart(selectIncidentsOfNode(state, hostId, node.id), checks);
    const observedAtMs = selectObservedAtMs(state, hostId);
    return start && observedAtMs !== null
      ? {
          durationMs: truncateDuration(observedAtMs - start.startMs),
          isMinimum: start.isUpperBound,
        }
      : null;
  }, shallowEqual);

  if (!downtime) {
    return null;
  }
  if (downtime.durationMs === 0) {
    return downtime.isMinimum ? null : t('fleet.downtime.underMinute');
  }
  const duration = formatDuration(downtime.durationMs);
  return downtime.isMinimum
    ? t('fleet.downtime.atLeast', { duration })
    : duration;
}
