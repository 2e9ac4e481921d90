import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Caption,
  KeyValueRow,
  SummaryCard,
  Text,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectAreChecksExpired,
  selectCache,
  selectIsFresh,
} from '../../redux';
import type { FleetNode } from '../../types';
import {
  countFleetHealth,
  getPowerCommandAction,
  getPowerPreview,
  type PowerCommand,
} from '../../utils';
import { useNodeNames } from '../operations/useNodeNames';

function NodesBehindRow({
  hostId,
  rootCount,
  nodes,
}: {
  hostId: string;
  rootCount: number;
  nodes: FleetNode[];
}) {
  const { t } = useTranslation();
  const count = nodes.length;
  // "Already down" makes a command look harmless, so it is never said from old data.
  const isStatusOutdated = useStoreSelector(
    state =>
      !selectIsFresh(state, hostId) || selectAreChecksExpired(state, hostId),
  );
  const downCount = useMemo(
    () => countFleetHealth(nodes, isStatusOutdated).total.down,
    [nodes, isStatusOutdated],
  );

  let value = t('commands.preview.devices', { count });
  if (downCount === count) {
    value = t('commands.preview.devicesAllDown', { count });
  } else if (downCount > 0) {
    value = t('commands.preview.devicesSomeDown', { total: count, downCount });
  }
  return (
    <KeyValueRow
      label={t('commands.preview.behind', { count: rootCount })}
      value={value}
    />
  );
}

/** "What goes dark", and the warning when that includes the means to restore power. */
export function PowerEffect({ command }: { command: PowerCommand }) {
  const { t } = useTranslation();
  const { hostId } = command;
  const cache = useStoreSelector(state => selectCache(state, hostId));
  const preview = useMemo(
    () => getPowerPreview(command, cache),
    [command, cache],
  );
  const nodeNames = useNodeNames(hostId, preview?.nodeIds ?? []);
  const action = getPowerCommandAction(command);
  if (!preview || action === 'on') {
    return null;
  }

  const { targets, nodeIds, nodesBehind, controlLoss } = preview;
  const [target] = targets;
  const source = target?.kind === 'ups' ? 'ups' : 'outlet';
  return (
    <>
      <SummaryCard gap="none">
        <Text font="medium" role="heading">
          {t('commands.preview.title')}
        </Text>
        <KeyValueRow
          label={t(`commands.preview.source.${target ? source : 'node'}`)}
          value={nodeNames || t('commands.preview.noNodes')}
        />
        {nodesBehind.length > 0 && (
          <NodesBehindRow
            hostId={hostId}
            rootCount={nodeIds.length}
            nodes={nodesBehind}
          />
        )}
        {action === 'powerCycle' && !target && (
          <Caption>{t('commands.preview.outletUnknown')}</Caption>
        )}
      </SummaryCard>
      {controlLoss && (
        <Banner
          tone={controlLoss === 'possiblyController' ? 'warning' : 'down'}
          icon={TriangleAlert}
          title={t(`commands.preview.loss.${controlLoss}`)}
          message={t(
            controlLoss === 'possiblyController' && action === 'off'
              ? 'commands.preview.consequence.possiblyOff'
              : `commands.preview.consequence.${action === 'powerCycle' ? 'cycle' : action}`,
          )}
        />
      )}
    </>
  );
}
