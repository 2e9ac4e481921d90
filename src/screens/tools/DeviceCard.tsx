import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  Divider,
  Icon,
  SummaryCard,
  Text,
  Touchable,
} from '../../components';
import { spacing } from '../../themes';
import type { DiscoveredService } from '../../types';
import {
  getServiceKey,
  hasSameItems,
  joinDetails,
  type DiscoveredDevice,
} from '../../utils';
import { describeServiceType } from './scan-wording';

interface DeviceCardProps {
  device: DiscoveredDevice;
  onSelect: (service: DiscoveredService) => void;
}

function DeviceCardContent({ device, onSelect }: DeviceCardProps) {
  const { t } = useTranslation();

  function renderService(service: DiscoveredService) {
    const { name, port, type } = service;
    const description = describeServiceType(type, t);
    return (
      <Touchable
        key={getServiceKey(service)}
        label={t('discovery.serviceLabel', { description, name, port })}
        onPress={() => onSelect(service)}
        style={styles.service}
      >
        <View style={styles.texts}>
          <Text variant="body">{description}</Text>
          <Caption numberOfLines={3}>{joinDetails(name, type)}</Caption>
        </View>
        {port > 0 && <Text font="mono">{port}</Text>}
        <Icon icon={ChevronRight} size="small" tone="secondary" />
      </Touchable>
    );
  }

  return (
    <SummaryCard
      title={device.name}
      subtitle={device.model ?? undefined}
      trailing={<Caption font="mono">{device.host}</Caption>}
      gap="sm"
    >
      <Divider />
      {device.services.map(renderService)}
    </SummaryCard>
  );
}

/** A device is derived from its services alone, so it renders again only when they change. */
export const DeviceCard = memo(
  DeviceCardContent,
  (previous, next) =>
    previous.onSelect === next.onSelect &&
    hasSameItems(previous.device.services, next.device.services),
);

const styles = StyleSheet.create({
  service: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
