import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks';
import { selectRow } from '../../redux';

// About four lines in the dialog.
const MAX_LISTED_NAMES = 8;

/** "harbour-gw, harbour-nas and 3 more". A node that the fleet does not list is shown by its id. */
export function useNodeNames(
  hostId: string,
  nodeIds: readonly string[],
): string {
  const { t } = useTranslation();
  const names = useStoreSelector(state =>
    nodeIds
      .slice(0, MAX_LISTED_NAMES)
      .map(id => selectRow(state, hostId, 'nodes', id)?.name ?? id)
      .join(', '),
  );
  const omittedCount = nodeIds.length - MAX_LISTED_NAMES;
  return omittedCount > 0
    ? t('operations.andMore', { names, total: omittedCount })
    : names;
}
