import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { CodeBlock, Dialog } from '../../components';
import { truncateText } from '../../utils';

/** Enough to recognise the text. The title counts all of its lines. */
const MAX_PREVIEW_LENGTH = 1000;

interface PasteDialogProps {
  text: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PasteDialog({ text, onConfirm, onCancel }: PasteDialogProps) {
  const { t } = useTranslation();
  const lines = text.trim().split(/\r\n|[\r\n]/);
  return (
    <Dialog
      visible
      icon={ClipboardPaste}
      tone="warning"
      title={t('terminal.pasteQuestion', { count: lines.length })}
      subtitle={t('terminal.pasteEffect')}
      confirm={{ label: t('terminal.paste'), onPress: onConfirm }}
      onCancel={onCancel}
    >
      <CodeBlock code={truncateText(lines.join('\n'), MAX_PREVIEW_LENGTH)} />
    </Dialog>
  );
}
