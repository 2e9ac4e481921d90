import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  DetailHeader,
  Screen,
  ScrollBody,
  SummaryCard,
  Text,
} from '../../components';
import { usePhone, useStoreSelector } from '../../hooks';
import { selectHosts } from '../../redux';
import type { ScreenProps } from '../../types';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { WidgetPlacePicker } from './WidgetPlacePicker';
import { WidgetPreviews } from './WidgetPreviews';

export function WidgetSettingsScreen({
  navigation,
}: ScreenProps<'WidgetSettings'>) {
  const { t } = useTranslation();
  const { platform } = usePhone();
  const isPaired = useStoreSelector(state => selectHosts(state).length > 0);
  return (
    <Screen
      header={
        <DetailHeader
          title={t('widgets.settings.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollBody>
        <UnsavedChangesBanner />
        {isPaired ? (
          <WidgetPlacePicker />
        ) : (
          <Button
            label={t('desktop.pair')}
            onPress={() => navigation.navigate('Pairing')}
          />
        )}
        <WidgetPreviews />
        <SummaryCard title={t('widgets.settings.addTitle')} gap="sm">
          <Text>{t(`widgets.settings.addSteps.${platform}`)}</Text>
          <Caption>{t('widgets.settings.freshness')}</Caption>
        </SummaryCard>
      </ScrollBody>
    </Screen>
  );
}
