import { useState } from 'react';
import { TabHeader, type IconButtonProps } from '../../components';
import { useConnectionSummary, useStoreSelector } from '../../hooks';
import {
  selectConnection,
  selectDesktopBlock,
  selectHost,
  selectHosts,
  selectNeedsAttention,
} from '../../redux';
import { DesktopSwitcher } from './DesktopSwitcher';

interface DesktopHeaderProps {
  hostId: string;
  action?: IconButtonProps;
}

/** The header of a paired tab. A tap on it switches desktop. */
export function DesktopHeader({ hostId, action }: DesktopHeaderProps) {
  const [isSwitcherVisible, setSwitcherVisible] = useState(false);
  const { text, tone } = useConnectionSummary(hostId);
  const name = useStoreSelector(state => selectHost(state, hostId)?.name ?? '');
  const isRefreshing = useStoreSelector(
    state => selectConnection(state, hostId).isRefreshing,
  );
  const isBlocked = useStoreSelector(
    state => selectDesktopBlock(state, hostId) !== null,
  );
  const otherDesktopNeedsAttention = useStoreSelector(state =>
    selectHosts(state).some(
      host => host.id !== hostId && selectNeedsAttention(state, host.id),
    ),
  );
  return (
    <>
      <TabHeader
        name={name}
        subtitle={text}
        tone={tone}
        isSyncing={isRefreshing}
        otherDesktopNeedsAttention={otherDesktopNeedsAttention}
        onSwitchDesktop={() => setSwitcherVisible(true)}
        action={isBlocked ? undefined : action}
      />
      <DesktopSwitcher
        visible={isSwitcherVisible}
        onClose={() => setSwitcherVisible(false)}
      />
    </>
  );
}
