import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import {
  refreshDesktop,
  selectAreChecksExpired,
  selectCache,
  selectConnection,
  selectIsFresh,
  selectNowMs,
} from '../../redux';
import type { PairedHost } from '../../types';
import { OfflineBanner } from './OfflineBanner';

/** Says why the data on screen may not be current. Renders nothing when it is. */
export function FreshnessBanner({ host }: { host: PairedHost }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatter();
  const dispatch = useStoreDispatch();
  const nowMs = useStoreSelector(selectNowMs);
  const failure = useStoreSelector(
    state => selectConnection(state, host.id).failure,
  );
  const isFresh = useStoreSelector(state => selectIsFresh(state, host.id));
  const syncedAtMs = useStoreSelector(
    state => selectCache(state, host.id).syncedAtMs,
  );
  const expiredCheckedAt = useStoreSelector(state =>
    selectAreChecksExpired(state, host.id)
      ? selectCache(state, host.id).checkedAt
      : null,
  );

  if (isFresh || syncedAtMs === null) {
    return expiredCheckedAt === null ? null : (
      <Banner
        tone="warning"
        icon={ClockAlert}
        title={t('desktop.checksExpired.title', {
          age: formatDuration(nowMs - Date.parse(expiredCheckedAt)),
        })}
        message={t('desktop.checksExpired.message')}
      />
    );
  }

  const lastUpdated = t('desktop.lastUpdated', {
    time: formatTime(syncedAtMs, nowMs),
  });
  const retry = {
    label: t('common.retry'),
    onPress: () => dispatch(refreshDesktop(host.id)),
  };
  if (failure === null) {
    return <Banner tone="unknown" icon={History} title={lastUpdated} />;
  }
  if (failure !== 'unreachable') {
    return (
      <Banner
        tone="warning"
        icon={failure === 'clockSkew' ? ClockAlert : CloudOff}
        title={t(`failure.${failure}.title`)}
        message={`${lastUpdated}. ${t(`failure.${failure}.advice`)}`}
        action={retry}
      />
    );
  }
  return <OfflineBanner host={host} title={lastUpdated} retryAction={retry} />;
}
