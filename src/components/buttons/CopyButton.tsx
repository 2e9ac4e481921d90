import { IconButton } from './IconButton';
import { useCopyFeedback } from './useCopyFeedback';

interface CopyButtonProps {
  text: string;
  /** Writes `text` to the clipboard. */
  onCopy: (text: string) => void;
}

export function CopyButton({ text, onCopy }: CopyButtonProps) {
  const { copyText, icon, isCopied, label } = useCopyFeedback(text, onCopy);
  return (
    <IconButton
      label={label}
      icon={icon}
      size="medium"
      tone={isCopied ? 'accent' : 'secondary'}
      onPress={copyText}
    />
  );
}
