import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, SummaryCard } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { promptAnswered, selectMayOfferNotifications } from '../../redux';
import { useNotificationPermission } from './useNotificationPermission';

export function NotificationOffer() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const mayOffer = useStoreSelector(selectMayOfferNotifications);
  const { status, requestPermission } = useNotificationPermission();
  if (!mayOffer || status !== 'requestable') {
    return null;
  }
  return (
    <SummaryCard
      title={t('alerts.offer.title')}
      subtitle={t('alerts.offer.reason')}
    >
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('common.notNow')}
          onPress={() => dispatch(promptAnswered('notifications'))}
        />
        <Button
          compact
          label={t('alerts.offer.accept')}
          onPress={requestPermission}
        />
      </ButtonRow>
    </SummaryCard>
  );
}
