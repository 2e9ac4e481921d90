import { useTranslation } from 'react-i18next';
import { ErrorText, Placeholder, Screen, ScrollBody } from '../../components';
import { usePhone } from '../../hooks';
import { useUnlockPrompt } from './useUnlockPrompt';

export function LockScreen() {
  const { t } = useTranslation();
  const { permissions } = usePhone();
  const { problem, showPrompt } = useUnlockPrompt();
  return (
    <Screen>
      <ScrollBody>
        {problem === 'unavailable' ? (
          <Placeholder
            kind="blocked"
            title={t('lock.noPasscode.title')}
            reason={t('lock.noPasscode.reason')}
            action={{
              label: t('common.openSettings'),
              onPress: () => permissions.openSystemSettings(),
            }}
            secondaryAction={{ label: t('common.retry'), onPress: showPrompt }}
          />
        ) : (
          <Placeholder
            kind="brand"
            title={t('lock.title')}
            reason={t('lock.reason')}
            action={{ label: t('lock.unlock'), onPress: showPrompt }}
          >
            {problem && (
              <ErrorText message={t('lock.problem.failed')} align="center" />
            )}
          </Placeholder>
        )}
      </ScrollBody>
    </Screen>
  );
}
