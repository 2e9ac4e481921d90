import { useStoreSelector } from '../../hooks';
import { selectRow } from '../../redux';

export function useNodeAndPlace(hostId: string, nodeId: string | null) {
  const node = useStoreSelector(state =>
    selectRow(state, hostId, 'nodes', nodeId),
  );
  const place = useStoreSelector(state =>
    selectRow(state, hostId, 'places', node?.placeId ?? null),
  );
  return { node, place };
}
