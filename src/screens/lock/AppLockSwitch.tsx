import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ErrorText, SwitchRow } from '../../components';
import { useStoreSelector } from '../../hooks';
import { useAuthentication } from './useAuthentication';

export function AppLockSwitch() {
  const { t } = useTranslation();
  const isAppLockOn = useStoreSelector(state => state.settings.appLock);
  const { authenticate, problem } = useAuthentication();
  return (
    <>
      <SwitchRow
        icon={Lock}
        label={t('lock.name')}
        description={t('lock.description')}
        value={isAppLockOn}
        onChange={isOn => authenticate(isOn ? 'enableLock' : 'disableLock')}
      />
      {problem && <ErrorText message={t(`lock.problem.${problem}`)} />}
    </>
  );
}
