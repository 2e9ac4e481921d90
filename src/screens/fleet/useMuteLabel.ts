import { useTranslation } from 'react-i18next';
import { useStoreSelector, useTimeLabel } from '../../hooks';
import { selectNowMs } from '../../redux';
import type { FleetNode } from '../../types';
import { isNodeMuted } from '../../utils';

/** "Muted until 10:00". Turns null when the mute ends, without a reply from the desktop. */
export function useMuteLabel(node: FleetNode): string | null {
  const { t } = useTranslation();
  const formatTimeLabel = useTimeLabel();
  const mutedUntil = useStoreSelector(state =>
    isNodeMuted(node, selectNowMs(state)) ? node.mutedUntil : null,
  );
  return mutedUntil === null
    ? null
    : t('fleet.mute.mutedUntil', { time: formatTimeLabel(mutedUntil) });
}
