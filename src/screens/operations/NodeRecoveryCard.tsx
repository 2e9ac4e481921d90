import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton, SummaryCard, TimelineRow } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { recoveryDismissed, selectRecovery } from '../../redux';
import type { Recovery } from '../../types';
import { useRecoverySteps } from './useRecoverySteps';

function RecoveryTimeline({ recovery }: { recovery: Recovery }) {
  const steps = useRecoverySteps(recovery);
  return steps.map(({ note = '', time = '', ...step }, index) => (
    <TimelineRow
      key={step.title}
      {...step}
      text={note}
      time={time}
      isLast={index === steps.length - 1}
    />
  ));
}

interface NodeRecoveryCardProps {
  hostId: string;
  nodeId: string;
}

/** The follow-through of the node's latest reboot or cycle. Renders nothing without one. */
export function NodeRecoveryCard({ hostId, nodeId }: NodeRecoveryCardProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const recovery = useStoreSelector(state =>
    selectRecovery(state, hostId, nodeId),
  );
  if (!recovery) {
    return null;
  }
  return (
    <SummaryCard
      gap="none"
      title={t(`operations.recovery.action.${recovery.action}`, {
        name: recovery.subjectName,
      })}
      trailing={
        <IconButton
          label={t('common.close')}
          icon={X}
          size="medium"
          tone="secondary"
          onPress={() => dispatch(recoveryDismissed({ hostId, nodeId }))}
        />
      }
    >
      <RecoveryTimeline recovery={recovery} />
    </SummaryCard>
  );
}
