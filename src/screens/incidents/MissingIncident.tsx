import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Placeholder, ScrollBody } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { refreshDesktop, selectIsFresh, settingsChanged } from '../../redux';

/** A notification can be newer than the cache, so only a refresh shows that an incident is gone. */
export function MissingIncident({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const isFresh = useStoreSelector(state => selectIsFresh(state, hostId));
  const [hasRefreshed, setHasRefreshed] = useState(false);

  useEffect(() => {
    void dispatch(refreshDesktop(hostId)).then(() => setHasRefreshed(true));
  }, [dispatch, hostId]);

  function openMessageLog() {
    dispatch(settingsChanged({ selectedHostId: hostId }));
    navigation.reset({
      routes: [
        {
          name: 'Tabs',
          params: { screen: 'Incidents', params: { segment: 'messages' } },
        },
      ],
    });
  }

  function renderPlaceholder() {
    if (!hasRefreshed) {
      return (
        <Placeholder kind="loading" title={t('incidents.missing.loading')} />
      );
    }
    return isFresh ? (
      <Placeholder
        kind="empty"
        title={t('incidents.missing.removed')}
        reason={t('incidents.missing.removedReason')}
        action={{
          label: t('incidents.missing.openLog'),
          onPress: openMessageLog,
        }}
      />
    ) : (
      <Placeholder
        kind="error"
        title={t('incidents.missing.notLoaded')}
        reason={t('incidents.missing.notLoadedReason')}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(refreshDesktop(hostId)),
        }}
      />
    );
  }

  return <ScrollBody centered>{renderPlaceholder()}</ScrollBody>;
}
