import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Column,
  SettingsRow,
  Sheet,
} from '../../components';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants';
import { useCommand, useStoreDispatch, useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { requestCommand, selectNowMs } from '../../redux';
import type { FleetNode, IsoTime } from '../../types';
import { isNodeMuted } from '../../utils';
import { CommandButton } from '../commands/CommandButton';

interface MuteButtonsProps {
  hostId: string;
  /** The name of the node or place. */
  name: string;
  nodes: readonly FleetNode[];
  /** Set when `nodes` are all the nodes of a place. */
  placeId?: string;
  /** A compact button that shares the row. */
  children?: ReactNode;
}

const MUTE_DURATIONS = [
  { key: 'halfHour', durationMs: 30 * MINUTE_MS },
  { key: 'hour', durationMs: HOUR_MS },
  { key: 'fourHours', durationMs: 4 * HOUR_MS },
  { key: 'eightHours', durationMs: 8 * HOUR_MS },
  { key: 'day', durationMs: DAY_MS },
  { key: 'week', durationMs: 7 * DAY_MS },
] as const;

/** "Mute" while any of `nodes` can alert, and "Unmute" while any is muted. */
export function MuteButtons({
  hostId,
  name,
  nodes,
  placeId,
  children,
}: MuteButtonsProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const dispatch = useStoreDispatch();
  const nowMs = useStoreSelector(selectNowMs);
  const [isSheetVisible, setSheetVisible] = useState(false);

  function createCommand(until: IsoTime | null) {
    return {
      kind: 'mute' as const,
      hostId,
      nodeIds: nodes.map(node => node.id),
      placeId: placeId ?? null,
      until,
    };
  }

  function requestMute(durationMs: number) {
    setSheetVisible(false);
    const until = new Date(nowMs + durationMs).toISOString();
    void dispatch(requestCommand(createCommand(until)));
  }

  const unmuteCommand = createCommand(null);
  // Muting and unmuting share their permission, and exclude each other while they run.
  const { isAvailable, isRunning } = useCommand(unmuteCommand);
  if (!isAvailable) {
    return children;
  }
  const mutedCount = nodes.filter(node => isNodeMuted(node, nowMs)).length;
  return (
    <>
      <ButtonRow>
        {children}
        {mutedCount < nodes.length && (
          <Button
            compact
            variant="secondary"
            icon={BellOff}
            label={t('commands.mute.verb')}
            busy={isRunning}
            onPress={() => setSheetVisible(true)}
          />
        )}
        {mutedCount > 0 && (
          <CommandButton
            compact
            variant="secondary"
            icon={Bell}
            command={unmuteCommand}
          />
        )}
      </ButtonRow>
      <Sheet
        visible={isSheetVisible}
        title={t('fleet.mute.sheetTitle', { name })}
        onClose={() => setSheetVisible(false)}
      >
        <Column gap="none">
          {MUTE_DURATIONS.map(({ key, durationMs }) => (
            <SettingsRow
              key={key}
              label={t(`fleet.mute.duration.${key}`)}
              value={t('fleet.mute.until', {
                time: formatTime(nowMs + durationMs, nowMs),
              })}
              onPress={() => requestMute(durationMs)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
