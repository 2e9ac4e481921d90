import { useTranslation } from 'react-i18next';
import { KeyValueRow, RecordLinkRow, SummaryCard } from '../../components';
import { useCopyText, usePushScreen, useStoreSelector } from '../../hooks';
import {
  selectAreChecksExpired,
  selectConnection,
  selectIsFresh,
  selectRow,
} from '../../redux';
import type { FleetNode, NodeCheck } from '../../types';
import {
  countLatestFailures,
  getNodeStatus,
  getNodeVerdict,
} from '../../utils';
import { useDowntimeLabel } from './useDowntimeLabel';
import { useMuteLabel } from './useMuteLabel';

interface NodeVerdictCardProps {
  hostId: string;
  node: FleetNode;
  /** Newest first; empty until they are read. */
  checks: readonly NodeCheck[];
}

export function NodeVerdictCard({
  hostId,
  node,
  checks,
}: NodeVerdictCardProps) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const copyText = useCopyText();
  const place = useStoreSelector(state =>
    selectRow(state, hostId, 'places', node.placeId),
  );
  const areChecksExpired = useStoreSelector(state =>
    selectAreChecksExpired(state, hostId),
  );
  const isFresh = useStoreSelector(state => selectIsFresh(state, hostId));
  const desktopRoute = useStoreSelector(state =>
    isFresh ? selectConnection(state, hostId).route : null,
  );
  const downtimeLabel = useDowntimeLabel(hostId, node, checks);
  const muteLabel = useMuteLabel(node);
  const status = getNodeStatus(node, areChecksExpired);
  const verdict = getNodeVerdict(node, areChecksExpired);

  function describeVerdict(): string {
    if (!isFresh || verdict === 'checksExpired') {
      return t('fleet.verdict.lastReported', {
        status: t(`common.status.${getNodeStatus(node, false)}`),
      });
    }
    const failureCount = countLatestFailures(checks);
    if (verdict === 'down' && failureCount > 0) {
      return t('fleet.verdict.down.failedChecks', { count: failureCount });
    }
    return t(`fleet.verdict.${verdict}.sentence`);
  }

  return (
    <SummaryCard
      gap="none"
      title={
        verdict === 'down' && downtimeLabel
          ? t('fleet.verdict.down.titleWithDuration', {
              duration: downtimeLabel,
            })
          : t(`fleet.verdict.${verdict}.title`)
      }
      subtitle={describeVerdict()}
      badge={{ label: t(`common.status.${status}`), tone: status }}
    >
      {place && (
        <RecordLinkRow
          label={t('fleet.node.place')}
          value={place.name}
          onPress={() =>
            pushScreen('PlaceDetail', { hostId, placeId: place.id })
          }
        />
      )}
      {node.lanAddress ? (
        <KeyValueRow
          mono
          label={t('common.route.lan')}
          value={node.lanAddress}
          onCopy={copyText}
        />
      ) : null}
      {node.meshAddress ? (
        <KeyValueRow
          mono
          label={t('common.route.mesh')}
          value={node.meshAddress}
          onCopy={copyText}
        />
      ) : null}
      <KeyValueRow
        label={t('fleet.node.desktopRoute')}
        value={
          desktopRoute
            ? t(`common.route.${desktopRoute}`)
            : t('fleet.node.notConnected')
        }
      />
      {muteLabel ? (
        <KeyValueRow
          label={t('fleet.node.alerts')}
          value={muteLabel}
          tone="warning"
        />
      ) : null}
    </SummaryCard>
  );
}
