import { useTranslation } from 'react-i18next';
import { LeaveDialog } from '../forms/LeaveDialog';

/** Asks before leaving the screen loses what was typed into its form. */
export function DiscardEntryDialog({ hasEntry }: { hasEntry: boolean }) {
  const { t } = useTranslation();
  return (
    <LeaveDialog
      shouldAsk={hasEntry}
      title={t('pairing.manual.discardQuestion')}
    />
  );
}
