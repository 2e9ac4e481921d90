import BellOff from 'lucide-react-native/icons/bell-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, TextField } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  confirmationClosed,
  confirmCommand,
  selectCommandRefusal,
  selectCommandRule,
  selectHost,
  selectPendingRequest,
  type CommandRequest,
} from '../../redux';
import type { Command } from '../../types';
import { matchesRequiredName } from '../../utils';
import { describeCommand, getCommandVerb } from './command-wording';
import { CommandEffect } from './CommandEffect';

function getAppearance(command: Command) {
  switch (command.kind) {
    case 'acknowledge':
      return { icon: PhoneOff, tone: 'ok' } as const;
    case 'mute':
      return { icon: BellOff, tone: 'warning' } as const;
    case 'reboot':
    case 'powerCycle':
      return { icon: Power, tone: 'down' } as const;
    case 'switchPower':
      return {
        icon: Power,
        tone: command.action === 'on' ? 'ok' : 'down',
      } as const;
    default:
      return { icon: ShieldCheck, tone: 'warning' } as const;
  }
}

function ConfirmationDialog({ request }: { request: CommandRequest }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [typedName, setTypedName] = useState('');
  const { command } = request;
  const desktopName = useStoreSelector(
    state => selectHost(state, command.hostId)?.name,
  );
  const refusal = useStoreSelector(state =>
    selectCommandRefusal(state, command),
  );
  const requiredName = useStoreSelector(
    state => selectCommandRule(state, command).requiredName,
  );

  return (
    <Dialog
      visible
      {...getAppearance(command)}
      title={t('commands.question', { action: describeCommand(t, request) })}
      subtitle={desktopName}
      error={refusal ? t(`failure.${refusal}.title`) : undefined}
      confirm={{
        label: getCommandVerb(t, command),
        disabled:
          refusal !== null || !matchesRequiredName(requiredName, typedName),
        onPress: () => dispatch(confirmCommand(typedName)),
      }}
      onCancel={() => dispatch(confirmationClosed())}
    >
      <CommandEffect command={command} />
      {requiredName !== undefined && (
        <TextField
          label={t('commands.typeName', { name: requiredName })}
          labelEmphasis={requiredName}
          value={typedName}
          onChangeText={setTypedName}
        />
      )}
    </Dialog>
  );
}

/** The one dialog for every command that needs a confirmation. */
export function ConfirmationOverlay() {
  const request = useStoreSelector(selectPendingRequest);
  return request && <ConfirmationDialog request={request} />;
}
