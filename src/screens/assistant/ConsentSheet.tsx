import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Sheet, Text } from '../../components';
import { useDoubleTapGuard, useStoreSelector } from '../../hooks';
import { selectHost } from '../../redux';
import type { QuestionForm } from './useQuestionForm';

interface ConsentSheetProps {
  hostId: string;
  questionForm: QuestionForm;
}

/** Mounts as the sheet opens, at the position of the Send button. */
function AllowButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const isGuardActive = useDoubleTapGuard();
  return (
    <Button
      label={t('common.allow')}
      disabled={isGuardActive}
      onPress={onPress}
    />
  );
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
        <AllowButton onPress={questionForm.grantConsent} />
      </ButtonRow>
    </Sheet>
  );
}
