import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

/** A ref for a list that returns to its top when `resetKey` changes, or its tab is pressed again. */
export function useScrollReset<Item>(resetKey: string) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
