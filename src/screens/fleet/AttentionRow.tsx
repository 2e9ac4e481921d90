import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components';
import { useStoreSelector } from '../../hooks';
import { selectRow } from '../../redux';
import type { AttentionItem } from '../../types';
import { joinDetails } from '../../utils';

interface AttentionRowProps {
  hostId: string;
  item: AttentionItem;
}

export function AttentionRow({ hostId, item }: AttentionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nodeName = useStoreSelector(
    state => selectRow(state, hostId, 'nodes', item.nodeId)?.name,
  );
  return (
    <StatusRow
      tone={item.reason === 'failing' ? 'down' : 'warning'}
      title={item.label}
      subtitle={joinDetails(
        nodeName,
        item.kind !== 'unknown' && t(`operations.attention.kind.${item.kind}`),
      )}
      status={t(`operations.attention.reason.${item.reason}`)}
      onPress={() => navigation.navigate('NeedsAttention', { hostId })}
    />
  );
}
