import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeBlock, Dialog } from '../../components';
import { useCopyText, usePhone } from '../../hooks';

interface LinkDialogProps {
  url: string;
  onClose: () => void;
}

/** Shows a link's whole address before it is opened. */
export function LinkDialog({ url, onClose }: LinkDialogProps) {
  const { t } = useTranslation();
  const { links } = usePhone();
  const copyText = useCopyText();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Dialog
      visible
      icon={ExternalLink}
      tone="info"
      title={t('assistant.link.title')}
      subtitle={t('assistant.link.note')}
      error={hasFailed ? t('assistant.link.failed') : undefined}
      confirm={{
        label: t('assistant.link.open'),
        onPress: () =>
          links.openUrl(url).then(onClose, () => setHasFailed(true)),
      }}
      onCancel={onClose}
    >
      <CodeBlock code={url} onCopy={copyText} />
    </Dialog>
  );
}
