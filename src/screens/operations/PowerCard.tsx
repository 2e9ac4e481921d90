import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow, StatusCard } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectNodes, selectNowMs, selectRow } from '../../redux';
import type { PowerTarget } from '../../types';
import {
  getPowerActions,
  getPowerCondition,
  getPowerTargetPlaceId,
  joinDetails,
  reportsPowerSource,
} from '../../utils';
import { describeCommand } from '../commands/command-wording';
import { CommandButton } from '../commands/CommandButton';
import { ItemHeading } from './ItemHeading';
import { OutletRecoveries } from './OutletRecoveries';
import { UpsReadings } from './UpsReadings';
import { useNodeNames } from './useNodeNames';

const CONDITION_TONES = {
  on: 'ok',
  off: 'warning',
  onBattery: 'down',
  unknown: 'unknown',
} as const;

interface TargetProps {
  hostId: string;
  target: PowerTarget;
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
  const condition = useStoreSelector(state =>
    getPowerCondition(target, selectNowMs(state)),
  );
  const stateKey =
    condition === 'on' && reportsPowerSource(target) ? 'onMains' : condition;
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
        badge={{ label: t(`operations.power.state.${stateKey}`), tone }}
      />
      {target.kind === 'ups' && <UpsReadings ups={target} />}
      {actions.includes('cycle') && (
        <OutletRecoveries hostId={hostId} nodeIds={target.protectsNodeIds} />
      )}
    </StatusCard>
  );
});
