import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, SummaryCard } from '../../components';
import {
  useDevicePermission,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import { promptAnswered, selectMayOfferNotifications } from '../../redux';

export function NotificationOffer() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const mayOffer = useStoreSelector(selectMayOfferNotifications);
  const { status, requestPermission } = useDevicePermission('notifications');
  const dismissOffer = () => dispatch(promptAnswered('notifications'));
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
          onPress={dismissOffer}
        />
        <Button
          compact
          label={t('alerts.offer.accept')}
          onPress={() => requestPermission().then(dismissOffer)}
        />
      </ButtonRow>
    </SummaryCard>
  );
}
