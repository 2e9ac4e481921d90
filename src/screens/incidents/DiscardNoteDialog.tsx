import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardDraftDialog } from '../forms/DiscardDraftDialog';
import type { NoteFormState } from './useNoteForm';

/** Watches the draft here, so that typing does not re-render the screen. */
export function DiscardNoteDialog({ form }: { form: NoteFormState }) {
  const { t } = useTranslation();
  const draft = useWatch({ control: form.control, name: 'text' }).trim();
  return (
    <DiscardDraftDialog
      title={t('incidents.note.discardQuestion')}
      draft={draft}
    />
  );
}
