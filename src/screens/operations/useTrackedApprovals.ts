import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePhone, useStoreSelector } from '../../hooks';
import { selectRows } from '../../redux';
import { trackApprovals, type TrackedApproval } from '../../utils';

/** The desktop's approvals, and those that left its list since the screen last gained focus. */
export function useTrackedApprovals(hostId: string): TrackedApproval[] {
  const { clock } = usePhone();
  const isFocused = useIsFocused();
  const items = useStoreSelector(state =>
    selectRows(state, hostId, 'attention'),
  );

  const createSnapshot = (previousApprovals: TrackedApproval[]) => ({
    items,
    isFocused,
    approvals: trackApprovals(previousApprovals, items, clock.getWallTimeMs()),
  });
  const [snapshot, setSnapshot] = useState(() => createSnapshot([]));
  if (snapshot.items !== items || snapshot.isFocused !== isFocused) {
    setSnapshot(createSnapshot(isFocused ? snapshot.approvals : []));
  }
  return snapshot.approvals;
}
