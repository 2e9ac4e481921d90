import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ErrorText, SummaryCard } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { promptAnswered, selectIsPromptAnswered } from '../../redux';
import { useAuthentication } from './useAuthentication';

export function AppLockOffer() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { authenticate, problem } = useAuthentication();
  const isAnswered = useStoreSelector(
    state => state.settings.appLock || selectIsPromptAnswered(state, 'appLock'),
  );
  if (isAnswered) {
    return null;
  }
  return (
    <SummaryCard title={t('lock.offer.title')} subtitle={t('lock.description')}>
      {problem && <ErrorText message={t(`lock.problem.${problem}`)} />}
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('common.notNow')}
          onPress={() => dispatch(promptAnswered('appLock'))}
        />
        <Button
          compact
          label={t('lock.offer.accept')}
          onPress={() => authenticate('enableLock')}
        />
      </ButtonRow>
    </SummaryCard>
  );
}
