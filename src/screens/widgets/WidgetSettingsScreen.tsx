import { useTranslation } from 'react-i18next';
import {
  Caption,
  DetailHeader,
  Screen,
  ScrollBody,
  SummaryCard,
  Text,
} from '../../components';
import { usePhone } from '../../hooks';
import type { ScreenProps } from '../../types';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { WidgetPlacePicker } from './WidgetPlacePicker';
import { WidgetPreviews } from './WidgetPreviews';

export function WidgetSettingsScreen({
  navigation,
}: ScreenProps<'WidgetSettings'>) {
  const { t } = useTranslation();
  const { platform } = usePhone();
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
        <WidgetPlacePicker />
        <WidgetPreviews />
        <SummaryCard title={t('widgets.settings.addTitle')} gap="sm">
          <Text>{t(`widgets.settings.addSteps.${platform}`)}</Text>
          <Caption>{t('widgets.settings.freshness')}</Caption>
        </SummaryCard>
      </ScrollBody>
    </Screen>
  );
}
