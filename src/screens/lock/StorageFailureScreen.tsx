import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Dialog,
  ErrorText,
  Placeholder,
  Screen,
  ScrollBody,
} from '../../components';
import {
  useActiveEffect,
  useStoreDispatch,
  useStoreSelector,
} from '../../hooks';
import { eraseStoredState, loadStoredState, type Thunk } from '../../redux';

export function StorageFailureScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isKeyMissing = useStoreSelector(
    state => state.session.isStorageKeyMissing,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [attempt, setAttempt] = useState<'none' | 'running' | 'failed'>('none');

  // A background launch fails before the phone's first unlock, and then needs only another read.
  useActiveEffect(
    useCallback(() => {
      void dispatch(loadStoredState());
    }, [dispatch]),
  );

  /** A successful attempt unmounts this screen. */
  async function runAttempt(thunk: Thunk<Promise<void>>) {
    setIsConfirming(false);
    setAttempt('running');
    await dispatch(thunk);
    setAttempt('failed');
  }

  const retryAction = {
    label: t('common.retry'),
    busy: attempt === 'running',
    onPress: () => runAttempt(loadStoredState()),
  };
  const eraseAction = {
    label: t(isKeyMissing ? 'desktop.pairAgain' : 'lock.storage.erase'),
    disabled: attempt === 'running',
    onPress: () => setIsConfirming(true),
  };
  const { failureMessage, ...placeholderProps } = isKeyMissing
    ? {
        icon: KeyRound,
        title: t('failure.keyMissing.title'),
        reason: t('lock.storage.keyMissing'),
        failureMessage: t('lock.storage.keyStillMissing'),
        action: eraseAction,
        secondaryAction: retryAction,
      }
    : {
        icon: HardDrive,
        title: t('lock.storage.title'),
        reason: t('lock.storage.reason'),
        failureMessage: t('lock.storage.failedAgain'),
        action: retryAction,
        secondaryAction: eraseAction,
      };

  return (
    <Screen>
      <ScrollBody>
        <Placeholder kind="error" {...placeholderProps}>
          {attempt === 'failed' && (
            <ErrorText message={failureMessage} align="center" />
          )}
        </Placeholder>
      </ScrollBody>
      <Dialog
        visible={isConfirming}
        tone="down"
        icon={Trash}
        title={t('lock.storage.eraseQuestion')}
        subtitle={t('lock.storage.eraseEffect')}
        confirm={{
          label: t('lock.storage.eraseConfirm'),
          onPress: () => runAttempt(eraseStoredState()),
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
