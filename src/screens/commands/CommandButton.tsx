import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components';
import { useCommand } from '../../hooks';
import type { Command } from '../../types';
import { getCommandVerb } from './command-wording';

interface CommandButtonProps extends Partial<
  Omit<ButtonProps, 'onPress' | 'busy'>
> {
  command: Command;
}

/** Renders nothing unless the desktop permits `command` and its target supports it. */
export function CommandButton({
  command,
  label,
  ...buttonProps
}: CommandButtonProps) {
  const { t } = useTranslation();
  const { isAvailable, isRunning, request } = useCommand(command);
  if (!isAvailable) {
    return null;
  }
  return (
    <Button
      {...buttonProps}
      label={label ?? getCommandVerb(t, command)}
      busy={isRunning}
      onPress={request}
    />
  );
}
