import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import {
  deleteShellHost,
  selectShellHosts,
  type ShellHostWriteFailure,
} from '../../redux';
import type { SavedShellHost } from '../../types';

interface DeleteHostButtonProps {
  host: SavedShellHost;
  onDeleted: () => void;
}

function DeleteHostDialog({
  host,
  onDeleted,
  onClose,
}: DeleteHostButtonProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<ShellHostWriteFailure | null>(null);
  const dependentNames = useStoreSelector(selectShellHosts)
    .filter(({ jumpHostId }) => jumpHostId === host.id)
    .map(({ label }) => label);

  async function deleteHost() {
    setIsDeleting(true);
    const deleteFailure = await dispatch(deleteShellHost(host.id));
    setIsDeleting(false);
    setFailure(deleteFailure);
    if (!deleteFailure) {
      onClose();
      onDeleted();
    }
  }

  if (dependentNames.length > 0) {
    return (
      <Dialog
        visible
        title={t('shellForm.delete.inUseTitle', { name: host.label })}
        subtitle={t('shellForm.delete.inUseReason', {
          names: dependentNames.join(', '),
        })}
        cancelLabel={t('common.close')}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      visible
      icon={Trash2}
      tone="down"
      title={t('shellForm.delete.question', { name: host.label })}
      subtitle={t(`shellForm.delete.effect.${host.authType}`)}
      error={failure ? t(`shellForm.failure.${failure}`) : undefined}
      confirm={{
        label: t('common.delete'),
        busy: isDeleting,
        onPress: deleteHost,
      }}
      onCancel={onClose}
    />
  );
}

export function DeleteHostButton(props: DeleteHostButtonProps) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('shellForm.delete.button')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <DeleteHostDialog {...props} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
