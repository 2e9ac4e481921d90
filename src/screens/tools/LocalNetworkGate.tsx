import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  PermissionPrimer,
  Placeholder,
  ScrollBody,
} from '../../components';
import {
  useLocalNetworkAccess,
  usePhone,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import { promptAnswered, selectIsPromptAnswered } from '../../redux';

interface LocalNetworkGateProps {
  children: ReactNode;
}

export function LocalNetworkPrimer({ isDenied }: { isDenied: boolean }) {
  const { t } = useTranslation();
  const { permissions } = usePhone();
  const dispatch = useStoreDispatch();
  const stage = isDenied ? 'denied' : 'primer';
  return (
    <ScrollBody centered>
      <PermissionPrimer
        icon={Network}
        title={t(`localNetwork.${stage}.title`)}
        reason={t(`localNetwork.${stage}.reason`)}
        isDenied={isDenied}
        onRequest={() => dispatch(promptAnswered('localNetwork'))}
        onOpenSettings={permissions.openSystemSettings}
      />
    </ScrollBody>
  );
}

function AccessCheck({ children }: LocalNetworkGateProps) {
  const { t } = useTranslation();
  const access = useLocalNetworkAccess();
  if (access === 'checking') {
    return (
      <ScrollBody centered>
        <Placeholder kind="loading" title={t('localNetwork.checking')} />
      </ScrollBody>
    );
  }
  return access === 'denied' ? <LocalNetworkPrimer isDenied /> : children;
}

/** Wraps the body of a `Screen`, and mounts it only while local-network access is granted. */
export function LocalNetworkGate({ children }: LocalNetworkGateProps) {
  const isPrimerAnswered = useStoreSelector(state =>
    selectIsPromptAnswered(state, 'localNetwork'),
  );
  return isPrimerAnswered ? (
    <AccessCheck>{children}</AccessCheck>
  ) : (
    <LocalNetworkPrimer isDenied={false} />
  );
}

/** For screens that also work over the mesh. Requests access on mount; renders only a denial. */
export function LocalNetworkBanner() {
  const { t } = useTranslation();
  const { permissions } = usePhone();
  if (useLocalNetworkAccess() !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Network}
      title={t('localNetwork.denied.title')}
      message={t('localNetwork.denied.reason')}
      action={{
        label: t('common.openSettings'),
        onPress: permissions.openSystemSettings,
      }}
    />
  );
}
