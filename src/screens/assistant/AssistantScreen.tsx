import { lazy, Suspense } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Placeholder, ScrollBody } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectAiProvider, selectHasPermission, selectHost } from '../../redux';
import type { ScreenProps } from '../../types';
import { joinDetails } from '../../utils';
import { DesktopFrame } from '../desktop/DesktopFrame';
import { DiscardDraftDialog } from '../forms/DiscardDraftDialog';
import { useQuestionForm, type QuestionForm } from './useQuestionForm';

// Loaded at first use, so that the chat library adds nothing to launch time.
const AssistantChat = lazy(() => import('./AssistantChat'));

function DiscardQuestionDialog({
  questionForm,
  initialDraft,
}: {
  questionForm: QuestionForm;
  initialDraft: string;
}) {
  const { t } = useTranslation();
  const question = useWatch({
    control: questionForm.form.control,
    name: 'question',
  });
  return (
    <DiscardDraftDialog
      title={t('assistant.composer.discard')}
      draft={question === initialDraft ? '' : question.trim()}
    />
  );
}

export function AssistantScreen({
  navigation,
  route,
}: ScreenProps<'Assistant'>) {
  const { t } = useTranslation();
  const { hostId, draft = '' } = route.params;
  // Owned by the screen, so that a draft outlives a block that hides the chat.
  const questionForm = useQuestionForm(hostId, draft);
  const isPermitted = useStoreSelector(state =>
    selectHasPermission(state, hostId, 'ai'),
  );
  const subtitle = useStoreSelector(state =>
    joinDetails(
      selectHost(state, hostId)?.name,
      selectAiProvider(state, hostId),
    ),
  );

  return (
    <>
      <DesktopFrame
        hostId={hostId}
        header={
          <DetailHeader
            title={t('assistant.title')}
            subtitle={subtitle}
            onBack={navigation.goBack}
          />
        }
      >
        {isPermitted ? (
          <Suspense
            fallback={
              <Placeholder kind="loading" title={t('common.loading')} />
            }
          >
            <AssistantChat hostId={hostId} questionForm={questionForm} />
          </Suspense>
        ) : (
          <ScrollBody centered>
            <Placeholder
              kind="blocked"
              title={t('failure.forbidden.title')}
              reason={t('failure.forbidden.advice')}
            />
          </ScrollBody>
        )}
      </DesktopFrame>
      <DiscardQuestionDialog questionForm={questionForm} initialDraft={draft} />
    </>
  );
}
