import { useTranslation } from 'react-i18next';
import { ButtonRow, Caption, CodeBlock, StatusCard } from '../../components';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import {
  selectApprovalState,
  selectHasPermission,
  selectNowMs,
} from '../../redux';
import type { TrackedApproval } from '../../utils';
import { joinDetails } from '../../utils';
import { CommandButton } from '../commands/CommandButton';
import { useNodeAndPlace } from '../incidents/useNodeAndPlace';
import { ItemHeading } from './ItemHeading';

const STATE_TONES = {
  pending: 'warning',
  expired: 'unknown',
  settledElsewhere: 'unknown',
  sending: 'unknown',
  unknown: 'warning',
  approved: 'ok',
  denied: 'unknown',
} as const;

function DecisionButtons({
  hostId,
  itemId,
}: {
  hostId: string;
  itemId: string;
}) {
  const { t } = useTranslation();
  const isPermitted = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'approvals'),
  );
  if (!isPermitted) {
    return <Caption>{t('operations.approval.notPermitted')}</Caption>;
  }
  const decision = { kind: 'decideApproval', hostId, itemId } as const;
  return (
    <ButtonRow>
      <CommandButton
        variant="secondary"
        command={{ ...decision, approve: false }}
      />
      <CommandButton command={{ ...decision, approve: true }} />
    </ButtonRow>
  );
}

interface ApprovalCardProps {
  hostId: string;
  approval: TrackedApproval;
}

export function ApprovalCard({ hostId, approval }: ApprovalCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { item } = approval;
  const { node } = useNodeAndPlace(hostId, item.nodeId);
  const nowMs = useStoreSelector(selectNowMs);
  const approvalState = useStoreSelector(state =>
    selectApprovalState(state, hostId, approval),
  );
  const isPending = approvalState === 'pending';
  const tone = STATE_TONES[approvalState];
  const expiry =
    isPending &&
    item.expiresAt !== null &&
    t('operations.approval.expiresIn', {
      duration: formatDuration(Date.parse(item.expiresAt) - nowMs),
    });

  return (
    <StatusCard
      tone={tone}
      footer={
        <>
          {item.detail ? <CodeBlock code={item.detail} /> : null}
          {isPending ? (
            <DecisionButtons hostId={hostId} itemId={item.id} />
          ) : (
            <Caption aria-live="polite">
              {t(`operations.approval.${approvalState}.note`)}
            </Caption>
          )}
        </>
      }
    >
      <ItemHeading
        title={item.label}
        subtitle={joinDetails(node?.name ?? item.nodeId, expiry)}
        badge={
          isPending
            ? undefined
            : { label: t(`operations.approval.${approvalState}.label`), tone }
        }
      />
    </StatusCard>
  );
}
