import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n';
import {
  selectCache,
  selectConnection,
  selectDesktopBlock,
  selectIsFresh,
} from '../redux';
import type { StatusTone } from '../themes';
import { useStoreSelector } from './useStoreSelector';

/** One line about the connection to a desktop, such as "Live over LAN · 09:41". */
export function useConnectionSummary(hostId: string): {
  text: string;
  tone: StatusTone;
} {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  const { route, isLive, failure } = useStoreSelector(state =>
    selectConnection(state, hostId),
  );
  const block = useStoreSelector(state => selectDesktopBlock(state, hostId));
  const isFresh = useStoreSelector(state => selectIsFresh(state, hostId));
  const syncedAtMs = useStoreSelector(
    state => selectCache(state, hostId).syncedAtMs,
  );

  if (block) {
    return { text: t(`failure.${block}.title`), tone: 'down' };
  }
  if (failure === 'unreachable') {
    return { text: t('desktop.state.offline'), tone: 'down' };
  }
  if (failure) {
    return { text: t(`failure.${failure}.title`), tone: 'warning' };
  }
  if (!isFresh || route === null || syncedAtMs === null) {
    return { text: t('desktop.state.connecting'), tone: 'unknown' };
  }
  return {
    text: t(isLive ? 'desktop.state.live' : 'desktop.state.polled', {
      route: t(`common.routeInline.${route}`),
      time: formatClockTime(syncedAtMs),
    }),
    tone: 'ok',
  };
}
