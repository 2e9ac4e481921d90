import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Caption, KeyValueRow, ProgressBar } from '../../components';
import { MINUTE_MS } from '../../constants';
import { useStoreSelector, useTimeLabel } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectNowMs } from '../../redux';
import type { PowerTarget } from '../../types';
import {
  estimateRuntimeMs,
  getPowerCondition,
  isOnBattery,
  joinDetails,
} from '../../utils';

// A common threshold at which a UPS tells its hosts to shut down.
const LOW_BATTERY_PERCENT = 20;

const GAUGE_TONES = {
  on: 'ok',
  off: 'ok',
  onBattery: 'warning',
  unknown: 'unknown',
} as const;

function describeRuntime(
  t: TFunction,
  ups: PowerTarget,
  nowMs: number,
): string {
  const runtimeMs = estimateRuntimeMs(ups, nowMs);
  if (runtimeMs === null) {
    return t('common.notReported');
  }
  const duration = t('common.unit.minutes', {
    value: Math.floor(runtimeMs / MINUTE_MS),
  });
  if (!isOnBattery(ups)) {
    return duration;
  }
  if (runtimeMs === 0) {
    return t('operations.power.mayBeEmpty');
  }
  return runtimeMs < MINUTE_MS
    ? t('operations.power.underMinute')
    : t('operations.power.about', { duration });
}

export function UpsReadings({ ups }: { ups: PowerTarget }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const getTimeLabel = useTimeLabel();
  const runtime = useStoreSelector(state =>
    describeRuntime(t, ups, selectNowMs(state)),
  );
  const { batteryPct, onBatterySince, readAt } = ups;
  const chargedTone = useStoreSelector(
    state => GAUGE_TONES[getPowerCondition(ups, selectNowMs(state))],
  );

  return (
    <>
      <KeyValueRow
        label={t('operations.power.battery')}
        value={
          batteryPct === null
            ? t('common.notReported')
            : formatPercent(batteryPct)
        }
      />
      {batteryPct !== null && (
        <ProgressBar
          label={t('operations.power.batteryOf', { name: ups.name })}
          fraction={batteryPct / 100}
          tone={batteryPct <= LOW_BATTERY_PERCENT ? 'down' : chargedTone}
        />
      )}
      <KeyValueRow
        label={t(
          isOnBattery(ups)
            ? 'operations.power.timeLeft'
            : 'operations.power.runtime',
        )}
        value={runtime}
      />
      <Caption>
        {joinDetails(
          onBatterySince &&
            t('operations.power.since', { time: getTimeLabel(onBatterySince) }),
          readAt &&
            t('operations.power.readAt', { time: getTimeLabel(readAt) }),
        )}
      </Caption>
    </>
  );
}
