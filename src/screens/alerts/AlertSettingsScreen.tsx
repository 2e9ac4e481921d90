import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  DetailHeader,
  KeyValueRow,
  Screen,
  ScrollBody,
  SettingsRow,
  SummaryCard,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import type { NotificationChannel, ScreenProps } from '../../types';
import { NotificationPermissionCard } from './NotificationPermissionCard';

const CHANNELS: readonly NotificationChannel[] = [
  'critical',
  'warning',
  'info',
  'silent',
];

export function AlertSettingsScreen({
  navigation,
}: ScreenProps<'AlertSettings'>) {
  const { t } = useTranslation();
  const isAppLockOn = useStoreSelector(state => state.settings.appLock);
  return (
    <Screen
      header={
        <DetailHeader
          title={t('alerts.settings.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollBody>
        <NotificationPermissionCard />
        <Banner
          tone="warning"
          icon={PhoneCall}
          title={t('alerts.settings.pagerTitle')}
          message={t('alerts.settings.pagerMessage')}
        />
        <SummaryCard title={t('alerts.settings.channels')} gap="none">
          {CHANNELS.map(channel => (
            <KeyValueRow
              key={channel}
              label={t(`alerts.channel.${channel}.name`)}
              value={t(`alerts.channel.${channel}.behavior`)}
            />
          ))}
        </SummaryCard>
        <SettingsRow
          icon={Clock}
          label={t('alerts.settings.reminderTitle')}
          description={t('alerts.settings.reminderMessage')}
        />
        <SettingsRow
          icon={Lock}
          label={t('alerts.settings.privacyTitle')}
          description={t(
            isAppLockOn
              ? 'alerts.settings.privacyRedacted'
              : 'alerts.settings.privacyNamed',
          )}
        />
      </ScrollBody>
    </Screen>
  );
}
