import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow, StatusCard, SummaryCard, Text } from '../../components';
import { createThemedStyles, radii, spacing } from '../../themes';
import type { AiMessage } from '../../types';
import { CommandButton } from '../commands/CommandButton';
import { ItemHeading } from '../operations/ItemHeading';
import { MarkdownText } from './MarkdownText';

const STEP_TONES = {
  pending: 'warning',
  approved: 'ok',
  rejected: 'unknown',
  unknown: 'unknown',
} as const;

interface ChatMessageProps {
  hostId: string;
  message: AiMessage;
}

function StepCard({ hostId, message }: ChatMessageProps) {
  const { t } = useTranslation();
  const stepState = message.approvalState ?? 'unknown';
  const tone = STEP_TONES[stepState];
  const decision = {
    kind: 'decideAssistantStep',
    hostId,
    messageId: message.id,
  } as const;
  return (
    <StatusCard
      tone={tone}
      footer={
        stepState === 'pending' && (
          <ButtonRow>
            <CommandButton
              compact
              variant="secondary"
              command={{ ...decision, approve: false }}
            />
            <CommandButton compact command={{ ...decision, approve: true }} />
          </ButtonRow>
        )
      }
    >
      <ItemHeading
        title={t('assistant.step.title')}
        badge={{ label: t(`assistant.step.${stepState}`), tone }}
      />
      <MarkdownText markdown={message.markdown} wrapCode />
    </StatusCard>
  );
}

export const ChatMessage = memo(function ChatMessageContent({
  hostId,
  message,
}: ChatMessageProps) {
  const styles = useStyles();
  switch (message.role) {
    case 'user':
      return (
        <View style={styles.question}>
          <Text variant="body" tone="onAccent" selectable>
            {message.markdown}
          </Text>
        </View>
      );
    case 'assistant':
      return (
        <SummaryCard>
          <MarkdownText markdown={message.markdown} />
        </SummaryCard>
      );
    case 'approval':
      return <StepCard hostId={hostId} message={message} />;
  }
});

const useStyles = createThemedStyles(({ colors }) => ({
  question: {
    alignSelf: 'flex-end',
    backgroundColor: colors.accent,
    borderBottomRightRadius: radii.badge,
    borderRadius: radii.dialog,
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
}));
