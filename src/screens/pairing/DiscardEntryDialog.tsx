import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';

/** Asks before Back loses a typed address or code. The reset that follows pairing passes. */
export function DiscardEntryDialog({ hasEntry }: { hasEntry: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEntry, ({ data: { action } }) =>
    action.type === 'RESET'
      ? navigation.dispatch(action)
      : setExitAction(action),
  );

  return (
    exitAction && (
      <Dialog
        visible
        tone="down"
        title={t('pairing.manual.discardQuestion')}
        cancelLabel={t('common.keepEditing')}
        confirm={{
          label: t('common.discard'),
          onPress: () => navigation.dispatch(exitAction),
        }}
        onCancel={() => setExitAction(null)}
      />
    )
  );
}
