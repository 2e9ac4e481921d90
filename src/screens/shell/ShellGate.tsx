import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailHeader,
  Placeholder,
  Screen,
  ScrollBody,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import {
  selectShellBlock,
  selectShellHost,
  selectShellHosts,
} from '../../redux';
import type { SavedShellHost } from '../../types';

function MessageScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <DetailHeader title={t('shell.title')} onBack={navigation.goBack} />
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

/** Mounts a whole screen only while the shell is allowed. Unmounting closes its connection. */
export function ShellGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const block = useStoreSelector(selectShellBlock);
  const hasHosts = useStoreSelector(
    state => selectShellHosts(state).length > 0,
  );
  if (!block) {
    return children;
  }
  const reason = t(`shell.block.${block}`);
  const needsPairing = block !== 'licenceInactive' && block !== 'forbidden';
  return (
    <MessageScreen>
      <Placeholder
        kind="blocked"
        title={
          block === 'unpaired'
            ? t('desktop.unpaired.title')
            : t(`failure.${block}.title`)
        }
        reason={hasHosts ? `${reason} ${t('shell.block.hostsKept')}` : reason}
        action={
          needsPairing
            ? {
                label: t('desktop.pair'),
                onPress: () => navigation.navigate('Pairing'),
              }
            : undefined
        }
      />
    </MessageScreen>
  );
}

interface ShellHostGateProps {
  shellHostId: string;
  children: (host: SavedShellHost) => ReactNode;
}

/** A `ShellGate` for a screen about one saved host. */
export function ShellHostGate({ shellHostId, children }: ShellHostGateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const host = useStoreSelector(state => selectShellHost(state, shellHostId));
  return (
    <ShellGate key={shellHostId}>
      {host ? (
        children(host)
      ) : (
        <MessageScreen>
          <Placeholder
            kind="empty"
            title={t('shell.hostMissing')}
            action={{ label: t('common.close'), onPress: navigation.goBack }}
          />
        </MessageScreen>
      )}
    </ShellGate>
  );
}
