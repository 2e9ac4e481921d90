import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

// Long enough to read one word.
const FEEDBACK_DURATION_MS = 1500;

/** Returns the label and icon of a copy control, which read "Copied" for a moment after `copyText`. */
export function useCopyFeedback(text: string, onCopy: (text: string) => void) {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(() => setIsCopied(false), FEEDBACK_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  function copyText() {
    onCopy(text);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
  }

  return {
    copyText,
    isCopied,
    icon: isCopied ? Check : Copy,
    label: t(isCopied ? 'common.copied' : 'common.copy'),
  };
}
