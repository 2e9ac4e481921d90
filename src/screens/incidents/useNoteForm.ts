import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../constants';
import { useFormatter } from '../../i18n';
import { createNoteSchema } from '../../utils';

export type NoteFormState = ReturnType<typeof useNoteForm>;

/** Owned by the screen, so that a draft outlives a block or a removal that hides the field. */
export function useNoteForm() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return useForm({
    defaultValues: { text: '' },
    resolver: valibotResolver(
      createNoteSchema({
        empty: t('incidents.note.empty'),
        tooLong: t('incidents.note.tooLong', {
          limit: formatNumber(MAX_NOTE_LENGTH),
        }),
      }),
    ),
  });
}
