import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  DetailHeader,
  Dialog,
  List,
  Placeholder,
  Screen,
  SettingsRow,
} from '../../components';
import { MAX_SCAN_RESULTS } from '../../constants';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import {
  scanHistoryCleared,
  selectNowMs,
  selectScanResults,
} from '../../redux';
import type { ScreenProps } from '../../types';
import { joinDetails } from '../../utils';
import { UnsavedChangesBanner } from '../desktop/UnsavedChangesBanner';
import { SCAN_ICONS } from './scan-icons';
import { getScanTitle, summarizeScan } from './scan-wording';

export function ScanHistoryScreen({ navigation }: ScreenProps<'ScanHistory'>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const dispatch = useStoreDispatch();
  const results = useStoreSelector(selectScanResults);
  const nowMs = useStoreSelector(selectNowMs);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasResults = results.length > 0;
  const clearAction = {
    label: t('scans.history.clear'),
    icon: Trash,
    onPress: () => setIsConfirming(true),
  };

  function clearHistory() {
    dispatch(scanHistoryCleared());
    setIsConfirming(false);
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={t('scans.history.title')}
          onBack={navigation.goBack}
          action={hasResults ? clearAction : undefined}
        />
      }
      banners={<UnsavedChangesBanner />}
    >
      <List
        dense
        data={results}
        keyExtractor={result => result.id}
        renderItem={({ item: result }) => (
          <SettingsRow
            icon={SCAN_ICONS[result.kind]}
            label={getScanTitle(result, t)}
            description={joinDetails(
              t(`scans.kind.${result.kind}`),
              summarizeScan(result, t),
            )}
            value={formatTime(Date.parse(result.at), nowMs)}
            onPress={() =>
              navigation.navigate('ScanDetail', { scanId: result.id })
            }
          />
        )}
        empty={
          <Placeholder
            kind="empty"
            icon={History}
            title={t('scans.history.empty.title')}
            reason={t('scans.history.empty.reason')}
          />
        }
        footer={
          hasResults && (
            <Caption align="center">
              {t('scans.history.limit', { limit: MAX_SCAN_RESULTS })}
            </Caption>
          )
        }
      />
      <Dialog
        visible={isConfirming}
        icon={Trash}
        tone="down"
        title={t('scans.history.confirm.title')}
        subtitle={t('scans.history.confirm.message', { count: results.length })}
        confirm={{ label: t('common.clear'), onPress: clearHistory }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
