import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Column, List, Placeholder } from '../../components';
import { MESSAGE_BATCH_SIZE } from '../../constants';
import {
  useScrollReset,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import { refreshDesktop, selectLoggedMessages } from '../../redux';
import type { AlertMessage } from '../../types';
import { createMessageSearch, type SearchQuery } from '../../utils';
import { MessageLogFooter, SearchCoverageNotice } from './MessageLogStatus';
import { MessageRow } from './MessageRow';
import { NoMatchesPlaceholder } from './NoMatchesPlaceholder';
import { useOlderMessages } from './useOlderMessages';

interface MessageLogProps {
  hostId: string;
  query: SearchQuery;
  onClearSearch: () => void;
}

/** The matches that the user has scrolled to. A new query starts again from one batch. */
function useMessageMatches(
  messages: readonly AlertMessage[],
  query: SearchQuery,
) {
  const [searchMessages] = useState(createMessageSearch);
  const [paging, setPaging] = useState({ query, limit: MESSAGE_BATCH_SIZE });
  const limit = paging.query === query ? paging.limit : MESSAGE_BATCH_SIZE;
  const result = useMemo(
    () => searchMessages(messages, query, limit),
    [searchMessages, messages, query, limit],
  );
  return {
    ...result,
    showNextBatch: () =>
      setPaging({ query, limit: result.matches.length + MESSAGE_BATCH_SIZE }),
  };
}

function MessageLogContent({ hostId, query, onClearSearch }: MessageLogProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const listRef = useScrollReset<AlertMessage>(query.foldedText);
  const messages = useStoreSelector(state =>
    selectLoggedMessages(state, hostId),
  );
  const { matches, hasMoreMatches, showNextBatch } = useMessageMatches(
    messages,
    query,
  );
  const olderMessages = useOlderMessages(hostId);
  const isSearching = query.foldedText !== '';

  function extendList() {
    showNextBatch();
    if (!hasMoreMatches && !isSearching && !olderMessages.failure) {
      olderMessages.loadNextPage();
    }
  }

  return (
    <List
      ref={listRef}
      data={matches}
      keyExtractor={message => message.id}
      renderItem={({ item, index }) => (
        <MessageRow
          hostId={hostId}
          message={item}
          previousSentAt={matches[index - 1]?.sentAt}
          query={query}
        />
      )}
      onEndReached={extendList}
      onRefresh={() => dispatch(refreshDesktop(hostId))}
      header={
        isSearching && (
          <Column>
            <SearchCoverageNotice
              olderMessages={olderMessages}
              searchedCount={messages.length}
            />
            {matches.length > 0 && (
              <Caption aria-live="polite">
                {hasMoreMatches
                  ? t('incidents.log.moreMatches', { total: matches.length })
                  : t('incidents.log.matchCount', { count: matches.length })}
              </Caption>
            )}
          </Column>
        )
      }
      footer={
        !isSearching &&
        !hasMoreMatches &&
        matches.length > 0 && <MessageLogFooter olderMessages={olderMessages} />
      }
      empty={
        messages.length > 0 ? (
          <NoMatchesPlaceholder onClearSearch={onClearSearch} />
        ) : (
          <Placeholder
            kind="empty"
            title={t('incidents.empty.messages.title')}
            reason={t('incidents.empty.messages.reason')}
          />
        )
      }
    />
  );
}

export const MessageLog = memo(MessageLogContent);
