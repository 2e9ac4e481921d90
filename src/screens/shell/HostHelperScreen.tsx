import { useIsFocused, useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Column,
  DetailHeader,
  Screen,
  ScrollBody,
  StaleContent,
} from '../../components';
import { MAX_HELPER_REPORT_AGE_MS } from '../../constants';
import { useHostHelper, useShellSession, useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import { selectCanRebootOverShell, selectNowMs } from '../../redux';
import type {
  HostAction,
  HostWorkload,
  SavedShellHost,
  ScreenProps,
} from '../../types';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { LeaveDialog } from '../forms/LeaveDialog';
import { HostActionBanner } from './HostActionBanner';
import { HostActionDialog } from './HostActionDialog';
import { findBlockingProblem, HostReportCards } from './HostReportCards';
import { LoginPrompts } from './LoginPrompts';
import {
  needsSessionPlaceholder,
  ReconnectFooter,
  SessionPlaceholder,
} from './SessionStatus';
import { ShellHostGate } from './ShellGate';
import { ShellPageView } from './ShellPageView';
import { useRouteLabel } from './useRouteLabel';
import { WorkloadSheet } from './WorkloadSheet';

interface HelperBodyProps extends ReturnType<typeof useHostHelper> {
  host: SavedShellHost;
}

function HelperBody({
  host,
  helper,
  report,
  checkedAtMs,
  isActionRunning,
  refresh,
  sendAction,
}: HelperBodyProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isFocused = useIsFocused();
  const nowMs = useStoreSelector(selectNowMs);
  const canReboot = useStoreSelector(selectCanRebootOverShell);
  const [openWorkload, setOpenWorkload] = useState<HostWorkload | null>(null);
  const [pendingAction, setPendingAction] = useState<HostAction | null>(null);

  // A confirmation must not outlive its connection, or cover another screen.
  if ((!helper || !isFocused) && (openWorkload || pendingAction)) {
    setOpenWorkload(null);
    setPendingAction(null);
  }

  return (
    <>
      <ScrollBody onRefresh={refresh}>
        <UnsavedChangesBanner />
        <Caption align="center">
          {t('helper.checkedAt', { time: formatTime(checkedAtMs, nowMs) })}
        </Caption>
        <StaleContent
          isStale={
            !helper || Math.abs(nowMs - checkedAtMs) > MAX_HELPER_REPORT_AGE_MS
          }
        >
          <HostReportCards
            report={report}
            onSelect={helper && setOpenWorkload}
          />
        </StaleContent>
        {helper && canReboot && !findBlockingProblem(report) && (
          <Button
            variant="dangerOutline"
            label={t('helper.reboot.button')}
            disabled={isActionRunning}
            onPress={() => setPendingAction({ kind: 'reboot' })}
          />
        )}
      </ScrollBody>
      {helper && openWorkload && (
        <WorkloadSheet
          helper={helper}
          workload={openWorkload}
          canRestart={!isActionRunning}
          onRestart={() => {
            setOpenWorkload(null);
            setPendingAction({ kind: 'restart', workload: openWorkload });
          }}
          onClose={() => setOpenWorkload(null)}
        />
      )}
      {pendingAction && (
        <HostActionDialog
          host={host}
          action={pendingAction}
          onConfirm={typedName => {
            setPendingAction(null);
            void sendAction(pendingAction, typedName);
          }}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </>
  );
}

function HelperSession({ host }: { host: SavedShellHost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useShellSession(host.id, 'exec');
  const hostHelper = useHostHelper(host.id, session.connection);
  const routeLabel = useRouteLabel(host, session);
  const isReportHidden = needsSessionPlaceholder(session);

  return (
    <Screen
      header={
        <DetailHeader
          title={host.label}
          subtitle={routeLabel}
          onBack={navigation.goBack}
          action={
            session.connection && {
              label: t('common.refresh'),
              icon: RefreshCw,
              busy: hostHelper.isRefreshing,
              onPress: hostHelper.refresh,
            }
          }
        />
      }
      banners={
        hostHelper.progress && (
          <HostActionBanner
            {...hostHelper.progress}
            host={host}
            onDismiss={hostHelper.dismissOutcome}
          />
        )
      }
      footer={
        !session.connection &&
        !isReportHidden && <ReconnectFooter host={host} session={session} />
      }
    >
      <Column fill gap="none">
        <ShellPageView page={session.page} isHidden />
        {isReportHidden ? (
          <SessionPlaceholder host={host} session={session} />
        ) : (
          <HelperBody host={host} {...hostHelper} />
        )}
      </Column>
      <LoginPrompts prompt={session.prompt} />
      <LeaveDialog
        shouldAsk={hostHelper.isActionRunning}
        title={t('helper.leaveQuestion')}
        subtitle={t('helper.leaveEffect')}
        leaveLabel={t('helper.leave')}
        stayLabel={t('shell.stay')}
      />
    </Screen>
  );
}

export function HostHelperScreen({ route }: ScreenProps<'HostHelper'>) {
  return (
    <ShellHostGate shellHostId={route.params.shellHostId}>
      {host => <HelperSession host={host} />}
    </ShellHostGate>
  );
}
