import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { List, SectionHeading, SummaryCard, Text } from '../../components';
import { useStoreDispatch } from '../../hooks';
import { refreshDesktop } from '../../redux';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { DesktopHeader } from '../desktop/DesktopHeader';
import { PairedTabGate } from '../desktop/PairedTabGate';
import { ApprovalCard } from './ApprovalCard';
import { OperationsTiles } from './OperationsTiles';
import { useTrackedApprovals } from './useTrackedApprovals';

function OperationsTab({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const approvals = useTrackedApprovals(hostId);
  const refresh = () => dispatch(refreshDesktop(hostId));
  return (
    <DesktopFrame
      hostId={hostId}
      header={
        <DesktopHeader
          hostId={hostId}
          action={{
            label: t('common.refresh'),
            icon: RefreshCw,
            onPress: refresh,
          }}
        />
      }
    >
      <List
        data={approvals}
        keyExtractor={approval => approval.item.id}
        renderItem={({ item }) => (
          <ApprovalCard hostId={hostId} approval={item} />
        )}
        onRefresh={refresh}
        header={
          <>
            <OperationsTiles hostId={hostId} />
            <SectionHeading title={t('operations.waitingForYou')} />
          </>
        }
        empty={
          <SummaryCard>
            <Text tone="secondary">{t('operations.nothingWaiting')}</Text>
          </SummaryCard>
        }
      />
    </DesktopFrame>
  );
}

export function OperationsScreen() {
  return (
    <PairedTabGate tab="operations">
      {hostId => <OperationsTab hostId={hostId} />}
    </PairedTabGate>
  );
}
