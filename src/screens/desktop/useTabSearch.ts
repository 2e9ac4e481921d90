import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { compileSearchQuery } from '../../utils';

export type TabSearch = ReturnType<typeof useTabSearch>;

// The length of the longest host name.
const MAX_QUERY_LENGTH = 253;

/** The search that a tab's header opens. Android's Back closes it before it leaves the tab. */
export function useTabSearch() {
  const { t } = useTranslation();
  // Null while the search is closed.
  const [text, setText] = useState<string | null>(null);
  const deferredText = useDeferredValue(text ?? '');
  const query = useMemo(() => compileSearchQuery(deferredText), [deferredText]);
  const close = useCallback(() => setText(null), []);
  const isOpen = text !== null;

  useFocusEffect(
    useCallback(() => {
      if (isOpen && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            close();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [close, isOpen]),
  );

  return {
    isOpen,
    query,
    close,
    headerAction: isOpen
      ? { label: t('common.closeSearch'), icon: X, onPress: close }
      : { label: t('common.search'), icon: Search, onPress: () => setText('') },
    fieldProps: {
      autoFocus: true,
      maxLength: MAX_QUERY_LENGTH,
      value: text ?? '',
      onChangeText: setText,
    },
  };
}
