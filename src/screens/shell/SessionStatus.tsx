import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  Placeholder,
  ScrollBody,
  type ButtonProps,
} from '../../components';
import { useStoreSelector, type ShellSession } from '../../hooks';
import { selectShellHost } from '../../redux';
import type { SavedShellHost, ShellFailure } from '../../types';
import { LocalNetworkBanner } from '../tools/LocalNetworkGate';
import { ChangedKeyWarning } from './ChangedKeyWarning';

interface SessionStatusProps {
  host: SavedShellHost;
  session: ShellSession;
}

/** Failures that a change to the saved host can fix. */
const CONFIGURATION_FAILURES: readonly ShellFailure['kind'][] = [
  'unreachable',
  'unknownHost',
  'refused',
  'notSsh',
  'authenticationFailed',
  'forwardingRefused',
  'invalidJumpHost',
  'secretMissing',
];

/** A changed key must be read in full, so it also covers earlier output. */
export function needsSessionPlaceholder(session: ShellSession): boolean {
  return !session.hasConnected || session.failure?.kind === 'hostKeyChanged';
}

function useFailureDetails({
  host,
  session: { failure, hasConnected, reconnect },
}: SessionStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedHost =
    useStoreSelector(state => selectShellHost(state, failure?.hostId)) ?? host;
  const isUnanswered =
    failure?.kind === 'unreachable' || failure?.kind === 'unknownHost';

  const hasMeshRoute = failedHost.meshAddress && !failedHost.jumpHostId;

  let remedy: ButtonProps | undefined;
  if (failure?.kind === 'cancelled' && hasMeshRoute && !hasConnected) {
    // The declined key may be that of a stranger with the same LAN address.
    remedy = {
      label: t('shell.changedKey.useMesh'),
      onPress: () => reconnect({ useMeshAddress: true }),
    };
  } else if (isUnanswered && hasMeshRoute) {
    remedy = {
      label: t('shell.checkVpn'),
      onPress: () => navigation.navigate('Vpn'),
    };
  } else if (failure && CONFIGURATION_FAILURES.includes(failure.kind)) {
    remedy = {
      label: t('shell.edit'),
      onPress: () =>
        navigation.navigate('ShellHostForm', { shellHostId: failedHost.id }),
    };
  }
  return { name: failedHost.label, isUnanswered, remedy };
}

/** The whole body of a screen whose session has nothing else to show. */
export function SessionPlaceholder(props: SessionStatusProps) {
  const { t } = useTranslation();
  const { failure, reconnect } = props.session;
  const { name, isUnanswered, remedy } = useFailureDetails(props);

  if (failure?.kind === 'hostKeyChanged') {
    return (
      <ScrollBody>
        <ChangedKeyWarning
          name={name}
          failure={failure}
          reconnect={reconnect}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      {isUnanswered && <LocalNetworkBanner />}
      {failure ? (
        <Placeholder
          kind={failure.kind === 'cancelled' ? 'empty' : 'error'}
          icon={Unplug}
          title={t(`shellFailure.${failure.kind}.title`, { name })}
          reason={t(`shellFailure.${failure.kind}.advice`)}
          action={{ label: t('common.retry'), onPress: () => reconnect() }}
          secondaryAction={remedy}
        />
      ) : (
        <Placeholder kind="loading" title={t('shell.connectingTo', { name })} />
      )}
    </ScrollBody>
  );
}

/** The footer of a screen that still shows the output of a closed connection. */
export function ReconnectFooter(props: SessionStatusProps) {
  const { t } = useTranslation();
  const { failure, reconnect } = props.session;
  const { name, remedy } = useFailureDetails(props);
  const kind = failure?.kind;
  return (
    <>
      {kind && kind !== 'hostKeyChanged' && kind !== 'cancelled' && (
        <Banner
          tone={kind === 'exited' ? 'unknown' : 'warning'}
          icon={Unplug}
          title={t(`shellFailure.${kind}.title`, { name })}
          message={t(`shellFailure.${kind}.advice`)}
        />
      )}
      <ButtonRow>
        {remedy && <Button compact variant="secondary" {...remedy} />}
        <Button
          compact
          label={t('shell.reconnect')}
          busy={!failure}
          onPress={() => reconnect()}
        />
      </ButtonRow>
    </>
  );
}
