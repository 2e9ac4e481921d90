import { Fragment, type ReactNode } from 'react';
import { Screen } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectCurrentHost } from '../../redux';
import { PairingPrompt, type PairedTab } from './PairingPrompt';

interface PairedTabGateProps {
  tab: PairedTab;
  children: (hostId: string) => ReactNode;
}

/** Renders a tab for the current desktop, with fresh state for each, or the pairing prompt. */
export function PairedTabGate({ tab, children }: PairedTabGateProps) {
  const hostId = useStoreSelector(state => selectCurrentHost(state)?.id);
  if (hostId === undefined) {
    return (
      <Screen>
        <PairingPrompt tab={tab} />
      </Screen>
    );
  }
  return <Fragment key={hostId}>{children(hostId)}</Fragment>;
}
