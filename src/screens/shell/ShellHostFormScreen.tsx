import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  DetailHeader,
  ErrorText,
  FormBody,
  Screen,
} from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectShellHost } from '../../redux';
import type { ScreenProps } from '../../types';
import { LeaveDialog } from '../forms/LeaveDialog';
import { DeleteHostButton } from './DeleteHostButton';
import { DestinationFields } from './DestinationFields';
import { HostKeyFields } from './HostKeyFields';
import { RouteFields } from './RouteFields';
import { SecretFields } from './SecretFields';
import { ShellGate } from './ShellGate';
import { ShellPageView } from './ShellPageView';
import { useShellHostForm } from './useShellHostForm';

export function ShellHostFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'ShellHostForm'>) {
  const { t } = useTranslation();
  // The store changes during a save or a delete, and may then roll back.
  const [savedHost] = useState(
    useStoreSelector(state => selectShellHost(state, params?.shellHostId)),
  );
  const editor = useShellHostForm(savedHost, params?.prefill);
  const [isDeleted, setIsDeleted] = useState(false);
  const { shellHostId, page } = editor;
  const { isDirty, isSubmitting, errors } = editor.form.formState;
  const isFinished = editor.isSaved || isDeleted;
  const shouldConnect = params?.prefill !== undefined;

  // Runs after the render that switches the leave question off.
  useEffect(() => {
    if (isFinished && shouldConnect) {
      navigation.replace('Terminal', { shellHostId });
    } else if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation, shellHostId, shouldConnect]);

  return (
    <ShellGate>
      <Screen
        header={
          <DetailHeader
            title={savedHost ? t('shell.edit') : t('shell.add')}
            onBack={navigation.goBack}
          />
        }
      >
        <Column fill gap="none">
          {page && <ShellPageView page={page} isHidden />}
          <FormBody>
            <DestinationFields editor={editor} />
            <SecretFields editor={editor} />
            <RouteFields editor={editor} />
            <HostKeyFields editor={editor} />
            {errors.root?.message && (
              <ErrorText message={errors.root.message} />
            )}
            <Button
              label={
                shouldConnect ? t('shellForm.saveAndConnect') : t('common.save')
              }
              busy={isSubmitting}
              onPress={editor.submit}
            />
            {savedHost && (
              <DeleteHostButton
                host={savedHost}
                onDeleted={() => setIsDeleted(true)}
              />
            )}
          </FormBody>
        </Column>
        <LeaveDialog
          shouldAsk={isDirty && !isFinished}
          title={t('shellForm.discardQuestion')}
        />
      </Screen>
    </ShellGate>
  );
}
