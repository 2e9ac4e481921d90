import { createSelector } from '@reduxjs/toolkit';
import { getAnswerState, sortConversation } from '../../utils';
import type { StoreState } from '../store/store-types';
import { selectCache, selectRows } from './desktop-selectors';
import { selectNowMs } from './session-selectors';

/** Null until the desktop has named one. */
export function selectAiProvider(state: StoreState, hostId: string) {
  const { aiProvider } = selectCache(state, hostId);
  return aiProvider?.trim() ? aiProvider : null;
}

/** Newest first. */
export const selectConversation = createSelector(
  [
    (state: StoreState, hostId: string) =>
      selectRows(state, hostId, 'aiMessages'),
  ],
  sortConversation,
);

export const selectAnswerState = (state: StoreState, hostId: string) =>
  getAnswerState(selectConversation(state, hostId)[0], selectNowMs(state));
