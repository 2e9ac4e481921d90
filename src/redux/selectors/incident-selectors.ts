import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import moment from 'moment';
import { selectNowMs } from './session-selectors';

/** Local midnight. The default memoizer would keep an entry for every clock tick. */
export const selectTodayStartMs = createSelector(
  [selectNowMs],
  nowMs => moment(nowMs).startOf('day').valueOf(),
  { memoize: lruMemoize },
);
