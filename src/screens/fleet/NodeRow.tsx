import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components';
import { usePushScreen, useStoreSelector } from '../../hooks';
import { selectAreChecksExpired, selectRow } from '../../redux';
import type { FleetNode } from '../../types';
import { joinDetails, getNodeStatus } from '../../utils';
import { useDowntimeLabel } from './useDowntimeLabel';
import { useMuteLabel } from './useMuteLabel';

interface NodeRowProps {
  hostId: string;
  node: FleetNode;
  /** Shows the LAN address instead of the place's name, in a list of one place. */
  showAddress?: boolean;
}

function NodeRowContent({ hostId, node, showAddress }: NodeRowProps) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const placeName = useStoreSelector(
    state => selectRow(state, hostId, 'places', node.placeId)?.name,
  );
  const status = useStoreSelector(state =>
    getNodeStatus(node, selectAreChecksExpired(state, hostId)),
  );
  const downtimeLabel = useDowntimeLabel(hostId, node);
  const muteLabel = useMuteLabel(node);

  function describeNode(): string {
    const reportedStatus = getNodeStatus(node, false);
    if (status !== reportedStatus) {
      return t('fleet.node.lastReported', {
        status: t(`common.status.${reportedStatus}`),
      });
    }
    if (node.reachability === 'viaMesh') {
      return t('fleet.node.viaMesh');
    }
    return downtimeLabel ?? t(`common.nodeKind.${node.kind}`);
  }

  return (
    <StatusRow
      tone={status}
      title={node.name}
      subtitle={joinDetails(
        showAddress ? node.lanAddress : placeName,
        describeNode(),
        muteLabel,
      )}
      subtitleIcon={muteLabel ? BellOff : undefined}
      status={t(`common.status.${status}`)}
      // `navigate` would replace the params of a Node Detail that lists this row.
      onPress={() => pushScreen('NodeDetail', { hostId, nodeId: node.id })}
    />
  );
}

export const NodeRow = memo(NodeRowContent);
