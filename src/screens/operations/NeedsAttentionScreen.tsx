import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Placeholder } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectRows } from '../../redux';
import type { AttentionItem, ScreenProps } from '../../types';
import type { TrackedApproval } from '../../utils';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { ApprovalCard } from './ApprovalCard';
import { SectionedList } from './SectionedList';
import { useTrackedApprovals } from './useTrackedApprovals';
import { WorkloadCard } from './WorkloadCard';

type AttentionRow = TrackedApproval | AttentionItem;

function AttentionList({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const approvals = useTrackedApprovals(hostId);
  const items = useStoreSelector(state =>
    selectRows(state, hostId, 'attention'),
  );
  const workloads = items.filter(item => item.kind !== 'approval');
  const failingFirst = [
    ...workloads.filter(item => item.reason === 'failing'),
    ...workloads.filter(item => item.reason !== 'failing'),
  ];

  return (
    <SectionedList<AttentionRow>
      hostId={hostId}
      sections={[
        {
          key: 'approvals',
          title: t('operations.attention.approvals'),
          rows: approvals,
        },
        {
          key: 'workloads',
          title: t('operations.attention.workloads'),
          rows: failingFirst,
        },
      ]}
      getRowId={row => ('item' in row ? row.item.id : row.id)}
      renderRow={row =>
        'item' in row ? (
          <ApprovalCard hostId={hostId} approval={row} />
        ) : (
          <WorkloadCard hostId={hostId} item={row} />
        )
      }
      empty={
        <Placeholder
          kind="empty"
          icon={CircleCheck}
          tone="ok"
          title={t('operations.attention.empty.title')}
          reason={t('operations.attention.empty.reason')}
        />
      }
    />
  );
}

export function NeedsAttentionScreen({
  navigation,
  route,
}: ScreenProps<'NeedsAttention'>) {
  const { t } = useTranslation();
  const { hostId } = route.params;
  return (
    <DesktopFrame
      hostId={hostId}
      header={
        <DetailHeader
          title={t('operations.attention.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <AttentionList key={hostId} hostId={hostId} />
    </DesktopFrame>
  );
}
