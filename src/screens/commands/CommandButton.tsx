import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components';
import { useCommand, useStoreSelector } from '../../hooks';
import { selectRunningRecord } from '../../redux';
import type { Command } from '../../types';
import { getCommandVerb, isSameAction } from './command-wording';

interface CommandButtonProps extends Partial<
  Omit<ButtonProps, 'onPress' | 'busy'>
> {
  command: Command;
}

/** Renders nothing unless the desktop permits `command` and its target supports it. */
export function CommandButton({
  command,
  label,
  disabled,
  ...buttonProps
}: CommandButtonProps) {
  const { t } = useTranslation();
  const { isAvailable, isRunning, request } = useCommand(command);
  const isBusy = useStoreSelector(state => {
    const record = selectRunningRecord(state, command);
    return record !== undefined && isSameAction(record.command, command);
  });
  if (!isAvailable) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      label={label ?? getCommandVerb(t, command)}
      busy={isBusy}
      disabled={disabled || (isRunning && !isBusy)}
      onPress={request}
    />
  );
}
