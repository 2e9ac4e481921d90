import type { ReactNode } from 'react';
import { Screen, ScrollBody, StaleContent } from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectCache,
  selectDesktopBlock,
  selectHost,
  selectIsFresh,
} from '../../redux';
import { CommandNotice } from '../commands/CommandNotice';
import { DesktopPlaceholder } from './DesktopPlaceholder';
import { FreshnessBanner } from './FreshnessBanner';
import { PairingPrompt } from './PairingPrompt';
import { UnsavedChangesBanner } from './UnsavedChangesBanner';

interface DesktopFrameProps {
  hostId: string;
  header: ReactNode;
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The `Screen` for anything that shows a desktop's data. It mounts the content only while that
 * data may be shown, and dims it under a banner while it is stale.
 */
export function DesktopFrame({
  hostId,
  header,
  toolbar,
  footer,
  children,
}: DesktopFrameProps) {
  const host = useStoreSelector(state => selectHost(state, hostId));
  const isStale = useStoreSelector(state => !selectIsFresh(state, hostId));
  const canShowData = useStoreSelector(
    state =>
      selectDesktopBlock(state, hostId) === null &&
      selectCache(state, hostId).syncedAtMs !== null,
  );

  if (!host) {
    return (
      <Screen header={header}>
        <PairingPrompt tab="fleet" />
      </Screen>
    );
  }
  if (!canShowData) {
    return (
      <Screen header={header} banners={<CommandNotice />}>
        <ScrollBody centered>
          <DesktopPlaceholder host={host} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={footer}
      toolbar={toolbar}
      banners={
        <>
          <CommandNotice />
          <FreshnessBanner host={host} />
          <UnsavedChangesBanner />
        </>
      }
    >
      <StaleContent isStale={isStale}>{children}</StaleContent>
    </Screen>
  );
}
