import { MAX_STORED_MESSAGES, MESSAGE_PAGE_SIZE } from '../../constants';
import type { AlertMessage, Failure, PairedHost, Route } from '../../types';
import {
  appendQuery,
  getFailure,
  parseAlertMessage,
  parseRows,
} from '../../utils';
import { messageCursorMoved } from '../reducers/cache-slice';
import {
  selectCache,
  selectHost,
  selectIsPairingActive,
} from '../selectors/desktop-selectors';
import type { Thunk } from '../store/store-types';
import { readList } from './read-thunks';

// Further pages would only evict those already read.
const MAX_PAGES_PER_SYNC = MAX_STORED_MESSAGES / MESSAGE_PAGE_SIZE;

type Cursor = Parameters<typeof messageCursorMoved>[0]['cursor'];

interface MessagePage {
  newest: AlertMessage | undefined;
  oldest: AlertMessage | undefined;
  hasMore: boolean;
  revision: number;
}

function readMessagePage(
  host: PairedHost,
  position: { after: string } | { before: string } | null,
  firstRoute?: Route,
): Thunk<Promise<MessagePage>> {
  return async dispatch => {
    const path = appendQuery('/messages', {
      ...position,
      limit: MESSAGE_PAGE_SIZE,
    });
    const { envelope, rows } = await dispatch(
      readList({ host, path, list: 'messages', firstRoute }),
    );
    const messages = parseRows(rows, parseAlertMessage);
    return {
      newest: messages[0],
      oldest: messages.at(-1),
      hasMore: envelope.more && messages.length > 0,
      revision: envelope.revision,
    };
  };
}

function moveCursor(host: PairedHost, cursor: Cursor): Thunk {
  return (dispatch, getState) => {
    if (selectIsPairingActive(getState(), host)) {
      dispatch(messageCursorMoved({ hostId: host.id, cursor }));
    }
  };
}

function getAfterCursor({ newest }: MessagePage): Cursor {
  return newest
    ? { afterId: newest.id, syncedThroughMs: Date.parse(newest.sentAt) }
    : {};
}

function getBeforeCursor({ oldest, hasMore }: MessagePage): Cursor {
  return { beforeId: oldest && hasMore ? oldest.id : null };
}

/** Without a cursor: reads the newest page, then back to where the log was last complete. */
function syncFromNewest(host: PairedHost, route: Route): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { syncedThroughMs } = selectCache(getState(), host.id).messages;
    const firstPage = await dispatch(readMessagePage(host, null, route));
    let page = firstPage;
    for (let pageCount = 1; pageCount < MAX_PAGES_PER_SYNC; pageCount++) {
      if (
        !page.hasMore ||
        !page.oldest ||
        syncedThroughMs === null ||
        Date.parse(page.oldest.sentAt) < syncedThroughMs
      ) {
        break;
      }
      page = await dispatch(
        readMessagePage(host, { before: page.oldest.id }, route),
      );
    }
    dispatch(
      moveCursor(host, {
        afterId: null,
        syncedThroughMs: syncedThroughMs ?? 0,
        ...getAfterCursor(firstPage),
        ...getBeforeCursor(page),
        revision: firstPage.revision,
      }),
    );
  };
}

function syncFromCursor(
  host: PairedHost,
  afterId: string,
  route: Route,
): Thunk<Promise<void>> {
  return async dispatch => {
    let after = afterId;
    for (let pageCount = 0; pageCount < MAX_PAGES_PER_SYNC; pageCount++) {
      const page = await dispatch(readMessagePage(host, { after }, route));
      dispatch(
        moveCursor(host, {
          ...getAfterCursor(page),
          revision: page.hasMore ? null : page.revision,
        }),
      );
      if (!page.hasMore || !page.newest) {
        return;
      }
      after = page.newest.id;
    }
  };
}

/** Reads every message that is newer than the last `/messages` reply. */
export function syncMessages(
  host: PairedHost,
  route: Route,
): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { afterId } = selectCache(getState(), host.id).messages;
    if (afterId !== null) {
      try {
        return await dispatch(syncFromCursor(host, afterId, route));
      } catch (error) {
        // `notFound`: the desktop has pruned `afterId`.
        if (getFailure(error) !== 'notFound') {
          throw error;
        }
      }
    }
    await dispatch(syncFromNewest(host, route));
  };
}

/** Reads the next older page, if there is one and room for it. Resolves null on success. */
export function loadOlderMessages(
  hostId: string,
): Thunk<Promise<Failure | null>> {
  return async (dispatch, getState) => {
    const host = selectHost(getState(), hostId);
    const { beforeId, rows } = selectCache(getState(), hostId).messages;
    if (!host || beforeId === null || rows.length >= MAX_STORED_MESSAGES) {
      return null;
    }
    try {
      const page = await dispatch(readMessagePage(host, { before: beforeId }));
      dispatch(moveCursor(host, getBeforeCursor(page)));
    } catch (error) {
      if (getFailure(error) !== 'notFound') {
        return getFailure(error);
      }
      // The desktop prunes oldest first, so nothing older than `beforeId` remains.
      dispatch(moveCursor(host, { beforeId: null }));
    }
    return null;
  };
}
