import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../constants';
import { useStoreDispatch } from '../../hooks';
import { useFormatter } from '../../i18n';
import { aiConsentGranted, askQuestion } from '../../redux';
import { createQuestionSchema } from '../../utils';
import { describeFailure } from '../commands/command-wording';

export type QuestionForm = ReturnType<typeof useQuestionForm>;

/** The draft question and the consent that it waits for. Only an accepted question is cleared. */
export function useQuestionForm(hostId: string, draft: string) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const dispatch = useStoreDispatch();
  // `provider` is fixed when the sheet opens, so consent is given to the name that was read.
  const [consent, setConsent] = useState({
    provider: '',
    isSheetVisible: false,
    isDeclined: false,
  });
  const form = useForm({
    defaultValues: { question: draft },
    resolver: valibotResolver(
      createQuestionSchema(
        t('assistant.composer.tooLong', {
          limit: formatNumber(MAX_QUESTION_LENGTH),
        }),
      ),
    ),
  });
  const showError = (message: string) => form.setError('question', { message });

  const submitQuestion = form.handleSubmit(async ({ question }) => {
    const result = await dispatch(askQuestion(hostId, question));
    switch (result?.status) {
      case 'done':
        form.reset({ question: '' });
        break;
      case 'needsConsent':
        Keyboard.dismiss();
        setConsent({
          provider: result.provider,
          isSheetVisible: true,
          isDeclined: false,
        });
        break;
      case 'unknown':
      case 'providerUnknown':
        showError(t(`assistant.composer.${result.status}`));
        break;
      case 'notSent':
      case 'refused':
        showError(
          t('assistant.composer.notSent', {
            reason: describeFailure(t, result.failure),
          }),
        );
    }
  });

  return {
    form,
    consent,
    submitQuestion,
    submitSuggestion(question: string) {
      form.setValue('question', question);
      void submitQuestion();
    },
    grantConsent() {
      dispatch(aiConsentGranted({ hostId, provider: consent.provider }));
      setConsent({ ...consent, isSheetVisible: false, isDeclined: false });
      void submitQuestion();
    },
    declineConsent: () =>
      setConsent({ ...consent, isSheetVisible: false, isDeclined: true }),
    setSheetVisible: (isSheetVisible: boolean) =>
      setConsent({ ...consent, isSheetVisible }),
  };
}
