import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dialog, Text } from '../../components';
import type { NoteFormState } from './useNoteForm';

/** Asks before the screen is left with a draft note, which it shows so that it can be copied. */
export function DiscardNoteDialog({ form }: { form: NoteFormState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useWatch({ control: form.control, name: 'text' }).trim();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(draft !== '', ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <Dialog
        visible
        tone="down"
        title={t('incidents.note.discardQuestion')}
        cancelLabel={t('common.keepEditing')}
        confirm={{
          label: t('common.discard'),
          onPress: () => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          },
        }}
        onCancel={() => setBlockedAction(null)}
      >
        <Text tone="secondary" align="center" numberOfLines={6} selectable>
          {draft}
        </Text>
      </Dialog>
    )
  );
}
