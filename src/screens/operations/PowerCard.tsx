import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow, StatusCard } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectNodes, selectRow } from '../../redux';
import type { PowerTarget } from '../../types';
import {
  getPowerActions,
  getPowerTargetPlaceId,
  isOnBattery,
  joinDetails,
} from '../../utils';
import { describeCommand } from '../commands/command-wording';
import { CommandButton } from '../commands/CommandButton';
import { ItemHeading } from './ItemHeading';
import { OutletRecoveries } from './OutletRecoveries';
import { UpsReadings } from './UpsReadings';
import { useNodeNames } from './useNodeNames';

const CONDITION_TONES = {
  on: 'ok',
  onMains: 'ok',
  off: 'warning',
  onBattery: 'down',
  unknown: 'unknown',
} as const;

interface TargetProps {
  hostId: string;
  target: PowerTarget;
}

function getCondition(target: PowerTarget) {
  if (isOnBattery(target)) {
    return 'onBattery';
  }
  // A desktop that omits `readAt` may omit `onBatterySince` too, so mains cannot be inferred.
  const isOnMains =
    target.kind === 'ups' && target.state === 'on' && target.readAt !== null;
  return isOnMains ? 'onMains' : target.state;
}

function PowerButtons({ hostId, target }: TargetProps) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {getPowerActions(target).map(action => {
        const command = {
          kind: 'switchPower',
          hostId,
          targetId: target.id,
          action,
        } as const;
        return (
          <CommandButton
            key={action}
            compact
            command={command}
            variant={action === 'on' ? 'secondary' : 'dangerOutline'}
            label={t(`operations.power.action.${action}`)}
            aria-label={describeCommand(t, {
              command,
              subjectName: target.name,
            })}
          />
        );
      })}
    </ButtonRow>
  );
}

export const PowerCard = memo(function PowerCardContent({
  hostId,
  target,
  canSwitch,
}: TargetProps & { canSwitch: boolean }) {
  const { t } = useTranslation();
  const names = useNodeNames(hostId, target.protectsNodeIds);
  const placeName = useStoreSelector(state => {
    const placeId = getPowerTargetPlaceId(target, selectNodes(state, hostId));
    return selectRow(state, hostId, 'places', placeId)?.name;
  });
  const condition = getCondition(target);
  const tone = CONDITION_TONES[condition];
  const actions = getPowerActions(target);

  return (
    <StatusCard
      tone={tone}
      footer={
        canSwitch &&
        actions.length > 0 && <PowerButtons hostId={hostId} target={target} />
      }
    >
      <ItemHeading
        title={target.name}
        subtitle={joinDetails(
          // Every other card is listed under its place.
          condition === 'onBattery' && placeName,
          names
            ? t('operations.power.feeds', { names })
            : t('operations.power.feedsNothing'),
        )}
        badge={{ label: t(`operations.power.state.${condition}`), tone }}
      />
      {target.kind === 'ups' && <UpsReadings ups={target} />}
      {actions.includes('cycle') && (
        <OutletRecoveries hostId={hostId} nodeIds={target.protectsNodeIds} />
      )}
    </StatusCard>
  );
});
