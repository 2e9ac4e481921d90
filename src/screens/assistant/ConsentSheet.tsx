import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Sheet, Text } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectHost } from '../../redux';
import type { QuestionForm } from './useQuestionForm';

interface ConsentSheetProps {
  hostId: string;
  questionForm: QuestionForm;
}

export function ConsentSheet({ hostId, questionForm }: ConsentSheetProps) {
  const { t } = useTranslation();
  const desktop = useStoreSelector(state => selectHost(state, hostId)?.name);
  const { provider, isSheetVisible } = questionForm.consent;
  return (
    <Sheet
      visible={isSheetVisible}
      title={t('assistant.consent.title', { provider })}
      onClose={() => questionForm.setSheetVisible(false)}
    >
      <Text variant="body">
        {t('assistant.consent.reason', { desktop, provider })}
      </Text>
      <Text tone="secondary">{t('assistant.consent.note')}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('assistant.consent.decline')}
          onPress={questionForm.declineConsent}
        />
        <Button label={t('common.allow')} onPress={questionForm.grantConsent} />
      </ButtonRow>
    </Sheet>
  );
}
