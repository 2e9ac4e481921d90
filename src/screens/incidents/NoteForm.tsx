import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Column, FormTextField } from '../../components';
import { useStoreDispatch } from '../../hooks';
import { requestCommand } from '../../redux';
import type { NoteFormState } from './useNoteForm';

interface NoteFormProps {
  hostId: string;
  incidentId: string;
  form: NoteFormState;
  onAdded: () => void;
}

export function NoteForm({ hostId, incidentId, form, onAdded }: NoteFormProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { isSubmitting } = useFormState({ control: form.control });

  const submitNote = form.handleSubmit(async ({ text }) => {
    const outcome = await dispatch(
      requestCommand({ kind: 'addNote', hostId, incidentId, text }),
    );
    if (outcome?.status === 'done') {
      form.reset();
      Keyboard.dismiss();
      onAdded();
    } else {
      form.setError('text', {
        message: t(
          outcome?.status === 'unknown'
            ? 'incidents.note.outcomeUnknown'
            : 'incidents.note.notAdded',
        ),
      });
    }
  });

  return (
    <Column>
      <FormTextField
        control={form.control}
        name="text"
        label={t('incidents.note.label')}
        placeholder={t('incidents.note.placeholder')}
        multiline
        autoCapitalize="sentences"
        autoCorrect
        readOnly={isSubmitting}
      />
      <Button
        compact
        variant="secondary"
        label={t('commands.addNote.verb')}
        busy={isSubmitting}
        onPress={submitNote}
      />
    </Column>
  );
}
