import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Dialog } from '../../components';

interface LeaveDialogProps {
  shouldAsk: boolean;
  title: string;
  subtitle?: string;
  /** Defaults to Discard. */
  leaveLabel?: string;
  /** Defaults to Keep editing. */
  stayLabel?: string;
  children?: ReactNode;
}

/** Asks before the enclosing screen is left by a button, a gesture or Android's Back. */
export function LeaveDialog({
  shouldAsk,
  leaveLabel,
  stayLabel,
  ...dialogProps
}: LeaveDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(shouldAsk, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <Dialog
        {...dialogProps}
        visible
        tone="down"
        cancelLabel={stayLabel ?? t('common.keepEditing')}
        confirm={{
          label: leaveLabel ?? t('common.discard'),
          onPress: () => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          },
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
