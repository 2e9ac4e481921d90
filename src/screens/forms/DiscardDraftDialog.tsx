import { Text } from '../../components';
import { LeaveDialog } from './LeaveDialog';

interface DiscardDraftDialogProps {
  title: string;
  /** The screen can be left freely while this is empty. */
  draft: string;
}

/** Asks before the screen is left with a draft, which it shows so that it can be copied. */
export function DiscardDraftDialog({ title, draft }: DiscardDraftDialogProps) {
  return (
    <LeaveDialog shouldAsk={draft !== ''} title={title}>
      <Text tone="secondary" align="center" numberOfLines={6} selectable>
        {draft}
      </Text>
    </LeaveDialog>
  );
}
