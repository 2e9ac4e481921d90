import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Banner } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectAttentionCounts } from '../../redux';
import { ATTENTION_CATEGORIES, joinDetails } from '../../utils';

/** Renders nothing while no item needs attention. */
export function AttentionStrip({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useStoreSelector(
    state => selectAttentionCounts(state, hostId),
    shallowEqual,
  );
  const phrases = ATTENTION_CATEGORIES.flatMap(category => {
    const count = counts[category];
    return count === undefined
      ? []
      : [t(`fleet.attention.${category}`, { count })];
  });
  if (phrases.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('fleet.attention.title')}
      message={joinDetails(...phrases)}
      onPress={() => navigation.navigate('NeedsAttention', { hostId })}
    />
  );
}
