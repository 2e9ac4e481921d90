import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { RECOVERY_TIMEOUT_MS } from '../../constants';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectFreshNodeStatus, selectNowMs } from '../../redux';
import type { StatusTone } from '../../themes';
import type { Recovery } from '../../types';
import { getRecoveryStage } from '../../utils';

interface RecoveryStep {
  icon: LucideIcon;
  tone: StatusTone;
  title: string;
  time?: string;
  note?: string;
}

const STAGE_APPEARANCES = {
  unconfirmed: { icon: Hourglass, tone: 'unknown' },
  waitingForDown: { icon: Hourglass, tone: 'warning' },
  waitingForReturn: { icon: Hourglass, tone: 'warning' },
  neverDown: { icon: CircleAlert, tone: 'warning' },
  notBack: { icon: CircleAlert, tone: 'down' },
  downAgain: { icon: CircleAlert, tone: 'down' },
  unmonitored: { icon: CircleAlert, tone: 'unknown' },
  stale: { icon: CircleAlert, tone: 'unknown' },
} as const;

/** What has happened so far, oldest first. The last step is the current state. */
export function useRecoverySteps(recovery: Recovery): RecoveryStep[] {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const { hostId, nodeId, hasRun, sentAtMs, downAtMs, backAtMs } = recovery;
  const nowMs = useStoreSelector(selectNowMs);
  const stage = useStoreSelector(state =>
    getRecoveryStage(recovery, selectFreshNodeStatus(state, hostId, nodeId)),
  );

  const steps: RecoveryStep[] = [
    {
      icon: Send,
      tone: hasRun ? 'info' : 'warning',
      title: t(`operations.recovery.step.${hasRun ? 'sent' : 'unconfirmed'}`),
      time: formatTime(sentAtMs, nowMs),
    },
  ];
  if (recovery.wasDown) {
    steps.push({
      icon: ArrowDown,
      tone: 'unknown',
      title: t('operations.recovery.step.wasDown'),
    });
  }
  if (downAtMs !== null) {
    steps.push({
      icon: ArrowDown,
      tone: 'down',
      title: t('operations.recovery.step.wentDown'),
      time: formatTime(downAtMs, nowMs),
    });
  }
  if (backAtMs !== null) {
    const time = formatTime(backAtMs, nowMs);
    const duration = formatDuration(backAtMs - sentAtMs);
    steps.push({
      icon: Check,
      tone: stage === 'back' ? 'ok' : 'unknown',
      ...(recovery.isBackTimeExact
        ? { title: t('operations.recovery.step.backAfter', { duration }), time }
        : { title: t('operations.recovery.step.backBy', { time }) }),
    });
  }
  if (stage !== 'back') {
    steps.push({
      ...STAGE_APPEARANCES[stage],
      title: t(`operations.recovery.${stage}.title`),
      note: t(`operations.recovery.${stage}.note`, {
        timeout: formatDuration(RECOVERY_TIMEOUT_MS),
        elapsed: formatDuration(recovery.observedAtMs - sentAtMs),
      }),
    });
  }
  return steps;
}
