import { useCallback, useState } from 'react';
import { createShellEngine } from '../services';
import type { ShellEngine } from '../types';
import { usePhone } from './useServices';

export interface ShellPage {
  /** Changes when the page must be mounted again. */
  key: number;
  props: ShellEngine['pageProps'];
}

/** One engine for the life of the component, which must render `page`. */
export function useShellEngine() {
  const phone = usePhone();
  const [engine] = useState(() => createShellEngine(phone));
  const [pageKey, setPageKey] = useState(0);
  const remountPage = useCallback(() => setPageKey(key => key + 1), []);
  const page: ShellPage = { key: pageKey, props: engine.pageProps };
  return { engine, page, remountPage };
}
