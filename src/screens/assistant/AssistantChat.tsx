import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StaleContent } from '../../components';
import { useAnswerPolling, useStoreSelector } from '../../hooks';
import { selectConversation } from '../../redux';
import { ChatHistory } from './ChatHistory';
import { ChatIntro } from './ChatIntro';
import { ConsentSheet } from './ConsentSheet';
import { QuestionComposer } from './QuestionComposer';
import type { QuestionForm } from './useQuestionForm';

interface AssistantChatProps {
  hostId: string;
  questionForm: QuestionForm;
}

/**
 * Must be a direct child of the screen's root view: `KeyboardAvoidingView` takes its offset
 * within its parent as its offset within the window.
 */
export default function AssistantChat({
  hostId,
  questionForm,
}: AssistantChatProps) {
  const insets = useSafeAreaInsets();
  const hasMessages = useStoreSelector(
    state => selectConversation(state, hostId).length > 0,
  );
  const hasDraft = useWatch({
    control: questionForm.form.control,
    compute: ({ question }) => question.trim() !== '',
  });
  useAnswerPolling(hostId);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so it may cover the composer's margin for it too.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.chat}
    >
      {hasMessages ? (
        <ChatHistory hostId={hostId} />
      ) : (
        // A suggestion would replace the draft.
        <ChatIntro
          onAsk={hasDraft ? undefined : questionForm.submitSuggestion}
        />
      )}
      <StaleContent isStale={false}>
        <QuestionComposer questionForm={questionForm} />
      </StaleContent>
      <ConsentSheet hostId={hostId} questionForm={questionForm} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
});
