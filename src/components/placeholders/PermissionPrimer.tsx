import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../buttons/Button';
import { Placeholder } from './Placeholder';

interface PermissionPrimerProps {
  icon: LucideIcon;
  title: string;
  reason: string;
  /** After a denial, only the system settings can grant the permission. */
  isDenied: boolean;
  onRequest: () => void;
  onOpenSettings: () => void;
  busy?: boolean;
  secondaryAction?: ButtonProps;
}

export function PermissionPrimer({
  isDenied,
  onRequest,
  onOpenSettings,
  busy,
  ...placeholderProps
}: PermissionPrimerProps) {
  const { t } = useTranslation();
  const action = isDenied
    ? { label: t('common.openSettings'), onPress: onOpenSettings }
    : { label: t('common.continue'), onPress: onRequest, busy };
  return (
    <Placeholder
      {...placeholderProps}
      kind="blocked"
      tone={isDenied ? 'warning' : 'ok'}
      action={action}
    />
  );
}
