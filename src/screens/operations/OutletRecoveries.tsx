import { useNavigation } from '@react-navigation/native';
import { RecordLinkRow } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectRecovery } from '../../redux';
import type { Recovery } from '../../types';
import { hasSameItems } from '../../utils';
import { useNodeNames } from './useNodeNames';
import { useRecoverySteps } from './useRecoverySteps';

function RecoveryLink({ recovery }: { recovery: Recovery }) {
  const navigation = useNavigation();
  const { hostId, nodeId } = recovery;
  const nodeName = useNodeNames(hostId, [nodeId]);
  const currentStep = useRecoverySteps(recovery).at(-1);
  return (
    <RecordLinkRow
      label={nodeName}
      value={currentStep?.title ?? ''}
      onPress={() => navigation.navigate('NodeDetail', { hostId, nodeId })}
    />
  );
}

interface OutletRecoveriesProps {
  hostId: string;
  nodeIds: readonly string[];
}

/** One line for each of an outlet's nodes that has a follow-through. */
export function OutletRecoveries({ hostId, nodeIds }: OutletRecoveriesProps) {
  const recoveries = useStoreSelector(
    state =>
      nodeIds.flatMap(nodeId => selectRecovery(state, hostId, nodeId) ?? []),
    hasSameItems,
  );
  return recoveries.map(recovery => (
    <RecoveryLink key={recovery.nodeId} recovery={recovery} />
  ));
}
