import BellOff from 'lucide-react-native/icons/bell-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import {
  useDoubleTapGuard,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import {
  confirmationClosed,
  confirmCommand,
  selectCache,
  selectCommandRule,
  selectHost,
  selectPendingRequest,
  selectRequestRefusal,
  type CommandRequest,
  type StoreState,
} from '../../redux';
import type { Command } from '../../types';
import {
  getCommandPlaceName,
  getPowerScope,
  joinDetails,
  matchesRequiredName,
} from '../../utils';
import { TypedNameField } from '../forms/TypedNameField';
import {
  describeCommand,
  describeFailure,
  getCommandVerb,
} from './command-wording';
import { CommandEffect } from './CommandEffect';
import { UnknownOutcomeWarning } from './UnknownOutcomeWarning';

/** "Harbour Dental · Studio Mac", under the outlet that a node's power cycle switches. */
function selectSubtitle(state: StoreState, command: Command): string {
  const cache = selectCache(state, command.hostId);
  const outlets =
    command.kind === 'powerCycle' ? getPowerScope(command, cache).targets : [];
  const location = joinDetails(
    getCommandPlaceName(command, cache),
    selectHost(state, command.hostId)?.name,
  );
  return [...outlets.map(outlet => outlet.name), location].join('\n');
}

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
  const isGuardActive = useDoubleTapGuard();
  const subtitle = useStoreSelector(state => selectSubtitle(state, command));
  const refusal = useStoreSelector(state =>
    selectRequestRefusal(state, request),
  );
  const requiredName = useStoreSelector(
    state => selectCommandRule(state, command).requiredName,
  );

  return (
    <Dialog
      visible
      {...getAppearance(command)}
      title={t('commands.question', { action: describeCommand(t, request) })}
      subtitle={subtitle}
      error={refusal ? describeFailure(t, refusal) : undefined}
      confirm={{
        label: getCommandVerb(t, command),
        disabled:
          isGuardActive ||
          refusal !== null ||
          !matchesRequiredName(requiredName, typedName),
        onPress: () => dispatch(confirmCommand(typedName)),
      }}
      onCancel={() => dispatch(confirmationClosed())}
    >
      <CommandEffect command={command} />
      {request.unknownRecordId !== undefined && (
        <UnknownOutcomeWarning recordId={request.unknownRecordId} />
      )}
      {requiredName !== undefined && (
        <TypedNameField
          requiredName={requiredName}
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
