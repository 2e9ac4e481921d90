import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Caption, Column, Icon, Row, StatusCard, Text } from '../../components';
import { useFormatter } from '../../i18n';
import type { AttentionItem } from '../../types';
import { joinDetails } from '../../utils';
import { useNodeAndPlace } from '../incidents/useNodeAndPlace';
import { ItemHeading } from './ItemHeading';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface WorkloadCardProps {
  hostId: string;
  item: AttentionItem;
}

/** A package or container that is failing or over a limit. It leads to its node. */
export function WorkloadCard({ hostId, item }: WorkloadCardProps) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatter();
  const navigation = useNavigation();
  const { node, place } = useNodeAndPlace(hostId, item.nodeId);

  const tone = item.reason === 'failing' ? 'down' : 'warning';
  const reason = t(`operations.attention.reason.${item.reason}`);
  const subtitle = joinDetails(
    node?.name,
    place?.name,
    t(`operations.attention.kind.${item.kind}`),
  );
  const notReported = t('common.notReported');
  const readings = [
    {
      label: t('operations.attention.cpu'),
      value: item.cpuPct === null ? notReported : formatPercent(item.cpuPct),
    },
    {
      label: t('operations.attention.memory'),
      value:
        item.memMb === null
          ? notReported
          : formatBytes(item.memMb * BYTES_PER_MEGABYTE),
    },
  ];

  return (
    <StatusCard
      tone={tone}
      label={[
        item.label,
        reason,
        subtitle,
        ...readings.map(({ label, value }) => `${label} ${value}`),
      ].join(', ')}
      onPress={
        node &&
        (() => navigation.navigate('NodeDetail', { hostId, nodeId: node.id }))
      }
    >
      <ItemHeading
        title={item.label}
        subtitle={subtitle}
        badge={{ label: reason, tone }}
      />
      <Row>
        {readings.map(({ label, value }) => (
          <Column key={label} gap="none" fill>
            <Caption>{label}</Caption>
            <Text variant="body" font="medium">
              {value}
            </Text>
          </Column>
        ))}
        {node && <Icon icon={ChevronRight} tone="secondary" />}
      </Row>
    </StatusCard>
  );
}
