import { useFormatter } from '../i18n';
import { selectTodayStartMs } from '../redux';
import type { IsoTime } from '../types';
import { useStoreSelector } from './useStoreSelector';

/** Returns a formatter of "17:02" or "yesterday 17:02". The caller re-renders only at midnight. */
export function useTimeLabel(): (time: IsoTime) => string {
  const { formatTime } = useFormatter();
  const todayStartMs = useStoreSelector(selectTodayStartMs);
  return time => formatTime(Date.parse(time), todayStartMs);
}
