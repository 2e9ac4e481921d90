import { useTranslation } from 'react-i18next';
import { Caption, CodeBlock, Column } from '../../components';
import type { ShellHostKey } from '../../types';
import { joinDetails } from '../../utils';

/** `ed25519`, `ecdsa` or `rsa`, as in the names of OpenSSH's key files. */
function getKeyFamily({ type }: ShellHostKey): string {
  return /ed25519|ecdsa|rsa/.exec(type)?.[0] ?? type;
}

interface HostKeyFingerprintProps {
  label: string;
  hostKey: ShellHostKey;
}

export function HostKeyFingerprint({
  label,
  hostKey,
}: HostKeyFingerprintProps) {
  return (
    <Column gap="xs">
      <Caption>
        {joinDetails(label, getKeyFamily(hostKey).toUpperCase())}
      </Caption>
      <CodeBlock code={hostKey.fingerprint} />
    </Column>
  );
}

/** The command that prints the fingerprint on the host itself. */
export function FingerprintCommand({ hostKey }: { hostKey: ShellHostKey }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Caption>{t('shell.hostKey.compare')}</Caption>
      <Caption font="mono" selectable>
        {`ssh-keygen -lf /etc/ssh/ssh_host_${getKeyFamily(hostKey)}_key.pub`}
      </Caption>
    </Column>
  );
}
