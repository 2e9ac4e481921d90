import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Placeholder } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  refreshDesktop,
  selectConnection,
  selectDesktopBlock,
} from '../../redux';
import type { PairedHost } from '../../types';

/** Replaces a screen's content while the desktop is blocked or has never been read. */
export function DesktopPlaceholder({ host }: { host: PairedHost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const connection = useStoreSelector(state =>
    selectConnection(state, host.id),
  );
  const failure =
    useStoreSelector(state => selectDesktopBlock(state, host.id)) ??
    connection.failure;
  if (!failure) {
    return (
      <Placeholder
        kind="loading"
        title={t('desktop.loading', { name: host.name })}
      />
    );
  }

  const title = t(`failure.${failure}.title`);
  const reason = t(`failure.${failure}.advice`);
  const pairAgain = {
    label: t('desktop.pairAgain'),
    onPress: () => navigation.navigate('Pairing'),
  };
  const retry = {
    label: t('common.retry'),
    busy: connection.isRefreshing,
    onPress: () => dispatch(refreshDesktop(host.id)),
  };
  const checkNetwork = {
    label: t('desktop.checkNetwork'),
    onPress: () => navigation.navigate('NetworkCheck'),
  };
  switch (failure) {
    case 'pinMismatch':
      return (
        <Placeholder
          kind="blocked"
          tone="down"
          icon={ShieldAlert}
          title={title}
          reason={`${reason} ${t('desktop.pinMismatchAdvice')}`}
          action={pairAgain}
        />
      );
    case 'revoked':
    case 'keyMissing':
      return (
        <Placeholder
          kind="blocked"
          icon={KeyRound}
          title={title}
          reason={reason}
          action={pairAgain}
        />
      );
    default:
      return (
        <Placeholder
          kind={failure === 'licenceInactive' ? 'blocked' : 'error'}
          title={title}
          reason={reason}
          action={retry}
          secondaryAction={checkNetwork}
        />
      );
  }
}
