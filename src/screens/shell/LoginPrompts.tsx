import { useIsFocused } from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dialog, FormTextField, Text } from '../../components';
import {
  useDoubleTapGuard,
  type ChallengePrompt,
  type HostKeyPrompt,
  type ShellSession,
} from '../../hooks';
import { formatHostAndPort, truncateText } from '../../utils';
import { FingerprintCommand, HostKeyFingerprint } from './HostKeyFingerprint';

/** Room for a two-factor service's menu of methods. */
const MAX_SERVER_TEXT_LENGTH = 1000;

const limitServerText = (text: string) =>
  truncateText(text.trim(), MAX_SERVER_TEXT_LENGTH);

function HostKeyDialog({ host, hostKey, address, respond }: HostKeyPrompt) {
  const { t } = useTranslation();
  const isGuardActive = useDoubleTapGuard();
  return (
    <Dialog
      visible
      icon={FingerprintPattern}
      tone="info"
      title={t('shell.hostKey.question', { name: host.label })}
      subtitle={t('shell.hostKey.firstConnection', {
        address: formatHostAndPort(address, host.port),
      })}
      confirm={{
        label: t('shell.hostKey.trust'),
        disabled: isGuardActive,
        onPress: () => respond(true),
      }}
      onCancel={() => respond(false)}
    >
      <HostKeyFingerprint
        label={t('shell.hostKey.fingerprint')}
        hostKey={hostKey}
      />
      <FingerprintCommand hostKey={hostKey} />
    </Dialog>
  );
}

function ChallengeDialog({ host, challenge, respond }: ChallengePrompt) {
  const { t } = useTranslation();
  const { prompts } = challenge;
  const { control, getValues, setFocus } = useForm({
    defaultValues: { answers: prompts.map(() => '') },
  });
  const sendAnswers = () => respond(getValues('answers'));
  const message = limitServerText(
    `${challenge.name}\n${challenge.instruction}`,
  );

  return (
    <Dialog
      visible
      icon={KeyRound}
      title={t('shell.challenge.title', { name: host.label })}
      subtitle={t('shell.challenge.subtitle')}
      confirm={{ label: t('common.continue'), onPress: sendAnswers }}
      onCancel={() => respond(null)}
    >
      {message !== '' && <Text selectable>{message}</Text>}
      {prompts.map(({ text, isSecret }, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`answers.${index}`}
          label={
            limitServerText(text).replace(/:$/, '') ||
            t('shell.challenge.answer')
          }
          secret={isSecret}
          autoFocus={index === 0}
          autoComplete="one-time-code"
          onSubmitEditing={
            index === prompts.length - 1
              ? sendAnswers
              : () => setFocus(`answers.${index + 1}`)
          }
        />
      ))}
    </Dialog>
  );
}

export function LoginPrompts({ prompt }: Pick<ShellSession, 'prompt'>) {
  const isFocused = useIsFocused();
  if (!prompt || !isFocused) {
    return null;
  }
  return prompt.kind === 'hostKey' ? (
    <HostKeyDialog key={prompt.host.id} {...prompt} />
  ) : (
    <ChallengeDialog {...prompt} />
  );
}
