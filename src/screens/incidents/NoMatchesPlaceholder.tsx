import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Placeholder } from '../../components';

export function NoMatchesPlaceholder({
  onClearSearch,
}: {
  onClearSearch: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Placeholder
      kind="empty"
      icon={SearchX}
      title={t('incidents.search.noMatches')}
      reason={t('incidents.search.noMatchesReason')}
      secondaryAction={{
        label: t('incidents.search.showAll'),
        onPress: onClearSearch,
      }}
    />
  );
}
