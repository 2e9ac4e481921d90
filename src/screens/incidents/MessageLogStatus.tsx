import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Banner, Caption, Spinner, TextButton } from '../../components';
import { MAX_STORED_MESSAGES } from '../../constants';
import { useFormatter } from '../../i18n';
import type { Failure } from '../../types';
import type { OlderMessages } from './useOlderMessages';

function LoadFailureBanner({
  failure,
  onRetry,
}: {
  failure: Failure;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={CircleAlert}
      title={t('incidents.log.loadFailed')}
      message={t(`failure.${failure}.title`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Above search results: says when the search has not covered all of the desktop's messages. */
export function SearchCoverageNotice({
  olderMessages,
  searchedCount,
}: {
  olderMessages: OlderMessages;
  searchedCount: number;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { availability, isLoading, failure, loadAllPages } = olderMessages;
  const total = formatNumber(searchedCount);
  if (availability === 'none') {
    return null;
  }
  if (availability === 'overLimit') {
    return <Caption>{t('incidents.log.overLimit', { total })}</Caption>;
  }
  if (failure) {
    return <LoadFailureBanner failure={failure} onRetry={loadAllPages} />;
  }
  return (
    <Banner
      tone="info"
      icon={Clock}
      title={t(
        isLoading ? 'incidents.log.loading' : 'incidents.log.stillToLoad',
      )}
      message={t('incidents.log.searchedNewest', { total })}
      action={
        isLoading
          ? undefined
          : { label: t('incidents.log.searchOlder'), onPress: loadAllPages }
      }
    />
  );
}

/** Under the oldest cached message. */
export function MessageLogFooter({
  olderMessages,
}: {
  olderMessages: OlderMessages;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { availability, isLoading, failure, loadNextPage } = olderMessages;
  if (availability === 'none') {
    return <Caption align="center">{t('incidents.log.end')}</Caption>;
  }
  if (availability === 'overLimit') {
    return (
      <Caption align="center">
        {t('incidents.log.overLimit', {
          total: formatNumber(MAX_STORED_MESSAGES),
        })}
      </Caption>
    );
  }
  if (failure) {
    return <LoadFailureBanner failure={failure} onRetry={loadNextPage} />;
  }
  return isLoading ? (
    <Spinner label={t('incidents.log.loading')} />
  ) : (
    <TextButton label={t('incidents.log.loadOlder')} onPress={loadNextPage} />
  );
}
