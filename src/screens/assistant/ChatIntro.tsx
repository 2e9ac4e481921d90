import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Button, Column, Placeholder, ScrollBody } from '../../components';

const SUGGESTIONS = ['down', 'overnight', 'power'] as const;

interface ChatIntroProps {
  /** Omit it to hide the suggested questions. */
  onAsk?: (question: string) => void;
}

/** Shown until the conversation has a message. */
export function ChatIntro({ onAsk }: ChatIntroProps) {
  const { t } = useTranslation();
  const questions = SUGGESTIONS.map(key => t(`assistant.suggestion.${key}`));
  return (
    <ScrollBody>
      <Placeholder
        kind="empty"
        icon={Sparkles}
        tone="info"
        title={t('assistant.intro.title')}
        reason={t('assistant.intro.reason')}
      >
        {onAsk && (
          <Column>
            {questions.map(question => (
              <Button
                key={question}
                compact
                variant="secondary"
                label={question}
                onPress={() => onAsk(question)}
              />
            ))}
          </Column>
        )}
      </Placeholder>
    </ScrollBody>
  );
}
