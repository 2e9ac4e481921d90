import { useEffect } from 'react';
import { SECOND_MS } from '../constants';
import {
  readConversation,
  selectAnswerState,
  selectConnection,
  selectConversation,
  selectIsForeground,
} from '../redux';
import { waitForDelay } from '../utils';
import { useStoreDispatch, useStoreSelector } from './useStoreSelector';

// Often enough for an answer to be seen growing.
const ANSWER_POLL_INTERVAL_MS = SECOND_MS;
// A step or a follow-up can come after a finished answer, and `growing` is optional.
const IDLE_POLL_COUNT = 10;

/** While the socket is not live, polls `/ai` until the answer is complete and has stopped changing. */
export function useAnswerPolling(hostId: string): void {
  const dispatch = useStoreDispatch();
  const shouldPoll = useStoreSelector(state => {
    const { isLive, failure } = selectConnection(state, hostId);
    return !isLive && failure === null && selectIsForeground(state);
  });
  const isAnswerExpected = useStoreSelector(state =>
    ['awaited', 'growing'].includes(selectAnswerState(state, hostId)),
  );
  const conversation = useStoreSelector(state =>
    selectConversation(state, hostId),
  );

  useEffect(() => {
    let isActive = shouldPoll;
    async function pollConversation(pollCount: number) {
      for (let index = 0; isActive && index < pollCount; index += 1) {
        await waitForDelay(ANSWER_POLL_INTERVAL_MS);
        if (isActive) {
          await dispatch(readConversation(hostId));
        }
      }
    }
    void pollConversation(isAnswerExpected ? Infinity : IDLE_POLL_COUNT);
    return () => {
      isActive = false;
    };
  }, [dispatch, hostId, shouldPoll, isAnswerExpected, conversation]);
}
