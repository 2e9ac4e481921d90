import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  ErrorText,
  SummaryCard,
  TextButton,
} from '../../components';
import { useDevicePermission, usePhone, useStoreDispatch } from '../../hooks';
import { promptAnswered, sendTestAlert } from '../../redux';

export function NotificationPermissionCard() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { openSystemSettings } = usePhone().permissions;
  const { status, requestPermission } = useDevicePermission('notifications');
  const title = t('alerts.settings.notifications');

  async function turnOnNotifications() {
    await requestPermission();
    dispatch(promptAnswered('notifications'));
  }

  if (status === null) {
    return <SummaryCard title={title} subtitle={t('common.loading')} />;
  }
  if (status === 'granted') {
    return (
      <SummaryCard
        title={title}
        subtitle={t('alerts.settings.granted')}
        badge={{ label: t('common.on'), tone: 'ok' }}
        gap="sm"
      >
        <TestAlertButton />
        <TextButton
          label={t('alerts.settings.systemSettings')}
          onPress={openSystemSettings}
        />
      </SummaryCard>
    );
  }
  const isRequestable = status === 'requestable';
  return (
    <SummaryCard
      title={title}
      subtitle={t(
        isRequestable
          ? 'alerts.settings.requestable'
          : 'alerts.settings.blocked',
      )}
      badge={{ label: t('common.off'), tone: 'warning' }}
    >
      <Button
        label={t(
          isRequestable ? 'alerts.settings.turnOn' : 'common.openSettings',
        )}
        onPress={isRequestable ? turnOnNotifications : openSystemSettings}
      />
    </SummaryCard>
  );
}

function TestAlertButton() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [result, setResult] = useState<'sent' | 'failed' | null>(null);

  async function handlePress() {
    setResult((await dispatch(sendTestAlert())) ? 'sent' : 'failed');
  }

  return (
    <>
      <Button label={t('alerts.test.send')} onPress={handlePress} />
      {result === 'sent' && (
        <Caption role="status" align="center">
          {t('alerts.test.sent')}
        </Caption>
      )}
      {result === 'failed' && (
        <ErrorText message={t('alerts.test.failed')} align="center" />
      )}
    </>
  );
}
