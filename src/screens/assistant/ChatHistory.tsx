import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import {
  disableMaintenanceNotice,
  GiftedChat,
  type IMessage,
} from 'react-native-gifted-chat';
import { Caption, Row, Spinner } from '../../components';
import { useStoreSelector } from '../../hooks';
import { useFormatter } from '../../i18n';
import {
  selectAnswerState,
  selectConversation,
  selectIsFresh,
  selectTodayStartMs,
} from '../../redux';
import { sizes, spacing } from '../../themes';
import type { AiMessage } from '../../types';
import { ChatMessage } from './ChatMessage';

interface ChatItem extends IMessage {
  message: AiMessage;
}

disableMaintenanceNotice();

function createChatItem(message: AiMessage): ChatItem {
  return {
    _id: message.id,
    text: message.markdown,
    // 0 omits the day heading.
    createdAt: message.at === null ? 0 : Date.parse(message.at),
    user: { _id: message.role },
    message,
  };
}

function DayHeading({ timeMs }: { timeMs: number }) {
  const { formatDayHeading } = useFormatter();
  const todayStartMs = useStoreSelector(selectTodayStartMs);
  return (
    <View style={styles.item}>
      <Caption align="center">{formatDayHeading(timeMs, todayStartMs)}</Caption>
    </View>
  );
}

function AnswerStatus({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const answerState = useStoreSelector(state =>
    selectAnswerState(state, hostId),
  );
  const isFresh = useStoreSelector(state => selectIsFresh(state, hostId));
  if (answerState === 'idle' || !isFresh) {
    return null;
  }
  return (
    <View style={styles.item}>
      <Row gap="sm">
        {answerState !== 'overdue' && <Spinner />}
        <Caption aria-live="polite">
          {t(`assistant.answer.${answerState}`)}
        </Caption>
      </Row>
    </View>
  );
}

/** The messages only: `AssistantChat` keeps the composer mounted, and avoids the keyboard. */
export function ChatHistory({ hostId }: { hostId: string }) {
  const listRef = useRef<FlatList<ChatItem>>(null);
  const conversation = useStoreSelector(state =>
    selectConversation(state, hostId),
  );
  const items = useMemo(() => conversation.map(createChatItem), [conversation]);
  const latestQuestionId = conversation.find(({ role }) => role === 'user')?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestQuestionId]);

  return (
    <GiftedChat<ChatItem>
      messages={items}
      user={{ _id: 'user' }}
      messagesContainerRef={listRef as RefObject<FlatList<ChatItem>>}
      disableKeyboardProvider
      keyboardAvoidingViewProps={{ enabled: false }}
      isDayAnimationEnabled={false}
      listProps={{
        contentContainerStyle: styles.list,
        tabIndex: 0,
        windowSize: 5,
      }}
      renderMessage={({ currentMessage }) => (
        <View style={styles.item}>
          <ChatMessage hostId={hostId} message={currentMessage.message} />
        </View>
      )}
      renderDay={({ createdAt }) => <DayHeading timeMs={Number(createdAt)} />}
      renderFooter={() => <AnswerStatus hostId={hostId} />}
      renderInputToolbar={() => null}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    alignSelf: 'center',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.xs,
    width: '100%',
  },
  item: { paddingVertical: spacing.md / 2 },
});
