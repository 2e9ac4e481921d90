import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { flushStorage } from '../../redux';

export function UnsavedChangesBanner() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const hasUnsavedChanges = useStoreSelector(
    state => state.session.hasUnsavedChanges,
  );
  if (!hasUnsavedChanges) {
    return null;
  }
  return (
    <Banner
      tone="down"
      icon={HardDrive}
      title={t('desktop.unsaved.title')}
      message={t('desktop.unsaved.message')}
      action={{
        label: t('common.retry'),
        onPress: () => dispatch(flushStorage()),
      }}
    />
  );
}
