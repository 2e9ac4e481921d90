import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components';
import { useDesktopRead, useStoreSelector } from '../../hooks';
import {
  readNodeChecks,
  selectIncidentsOfNode,
  selectNodes,
  selectRecovery,
  selectRow,
} from '../../redux';
import type { FleetNode, ScreenProps } from '../../types';
import {
  listAncestors,
  listDescendants,
  sortByUrgency,
  sortIncidentsByRecency,
} from '../../utils';
import { IncidentRow } from '../incidents/IncidentRow';
import { NodeRecoveryCard } from '../operations/NodeRecoveryCard';
import { DetailFrame } from './DetailFrame';
import { DetailList } from './DetailList';
import { NodeActions } from './NodeActions';
import { NodeChecks } from './NodeChecks';
import { NodeVerdictCard } from './NodeVerdictCard';
import { useSortedNodes } from './useSortedNodes';

function useTopology(hostId: string, node: FleetNode) {
  const nodes = useStoreSelector(state => selectNodes(state, hostId));
  const ancestors = useMemo(() => listAncestors(nodes, node), [node, nodes]);
  const descendants = useMemo(() => {
    // The members of a `parentId` cycle are both ancestors and descendants.
    const ancestorSet = new Set(ancestors);
    return listDescendants(nodes, [node.id]).filter(
      descendant => !ancestorSet.has(descendant),
    );
  }, [ancestors, node.id, nodes]);
  return { ancestors, descendants: useSortedNodes(descendants) };
}

function NodeDetail({ hostId, node }: { hostId: string; node: FleetNode }) {
  const { t } = useTranslation();
  const checksRead = useDesktopRead(readNodeChecks, hostId, node);
  const { ancestors, descendants } = useTopology(hostId, node);
  const incidents = useStoreSelector(state =>
    selectIncidentsOfNode(state, hostId, node.id),
  );
  const [leadIncident, ...otherOpenIncidents] = sortByUrgency(
    incidents.filter(({ state }) => state !== 'resolved'),
  );
  const resolvedIncidents = sortIncidentsByRecency(
    incidents.filter(({ state }) => state === 'resolved'),
    incident => incident.openedAt,
  );

  const recoveryCommandId = useStoreSelector(
    state => selectRecovery(state, hostId, node.id)?.commandId,
  );

  return (
    // The key returns the list to its top, where a new recovery's card appears.
    <DetailList
      key={recoveryCommandId}
      hostId={hostId}
      header={
        <>
          <NodeRecoveryCard hostId={hostId} nodeId={node.id} />
          <NodeVerdictCard
            hostId={hostId}
            node={node}
            checks={checksRead.value ?? []}
          />
          <NodeChecks
            hostId={hostId}
            node={node}
            checks={checksRead.value}
            failure={checksRead.failure}
            onReload={checksRead.reload}
          />
          {leadIncident && (
            <>
              <SectionHeading title={t('fleet.section.openIncident')} />
              <IncidentRow hostId={hostId} incidentId={leadIncident.id} />
            </>
          )}
          <NodeActions hostId={hostId} node={node} />
        </>
      }
      sections={[
        {
          heading: t('fleet.section.otherOpenIncidents'),
          records: otherOpenIncidents,
          isCollapsible: true,
        },
        {
          heading: t('fleet.section.ancestors'),
          records: ancestors,
          isCollapsible: true,
        },
        {
          heading: t('fleet.section.descendants'),
          records: descendants,
          isCollapsible: true,
        },
        {
          heading: t('fleet.section.resolvedIncidents'),
          records: resolvedIncidents,
          isCollapsible: true,
        },
      ]}
    />
  );
}

export function NodeDetailScreen({ route }: ScreenProps<'NodeDetail'>) {
  const { hostId, nodeId } = route.params;
  const node = useStoreSelector(state =>
    selectRow(state, hostId, 'nodes', nodeId),
  );
  return (
    <DetailFrame hostId={hostId} kind="node" name={node?.name}>
      {node && <NodeDetail hostId={hostId} node={node} />}
    </DetailFrame>
  );
}
