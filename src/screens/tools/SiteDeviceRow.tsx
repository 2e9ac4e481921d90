import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Caption,
  Column,
  Row,
  StaleContent,
  StatusCard,
  Text,
} from '../../components';
import { useFormatter } from '../../i18n';
import type { StatusTone } from '../../themes';
import { joinDetails, type SiteRow, type SiteVerdict } from '../../utils';

interface SiteDeviceRowProps extends SiteRow {
  hostId: string;
  isDesktopStale: boolean;
}

const VERDICT_TONES: Partial<Record<SiteVerdict, StatusTone>> = {
  up: 'ok',
  down: 'down',
};

function SiteDeviceRowContent({
  hostId,
  node,
  probe,
  verdict,
  desktopStatus,
  disagreement,
  isDesktopStale,
}: SiteDeviceRowProps) {
  const { t } = useTranslation();
  const { formatLatency } = useFormatter();
  const navigation = useNavigation();
  const tone = VERDICT_TONES[verdict] ?? 'unknown';
  const verdictText = t(`onSite.verdict.${verdict}`);
  const desktopLabel = t(
    isDesktopStale ? 'onSite.staleDesktop' : 'onSite.desktop',
  );
  const desktopText = t(`common.status.${desktopStatus}`);
  const disagreementText =
    disagreement &&
    t(`onSite.disagreement.${isDesktopStale ? 'stale' : disagreement}`);

  function describeProbe() {
    if (!probe) {
      return null;
    }
    if (probe.outcome === 'open' || verdict === 'up' || verdict === 'answers') {
      return formatLatency(probe.latencyMs ?? 0);
    }
    return t(`onSite.outcome.${probe.outcome}`, {
      ports: probe.target.ports.join(', '),
    });
  }

  const details = joinDetails(node.lanAddress, describeProbe());
  return (
    <StatusCard
      tone={disagreement && verdict === 'up' ? 'warning' : tone}
      label={joinDetails(
        node.name,
        `${t('onSite.phone')} ${verdictText}`,
        `${desktopLabel} ${desktopText}`,
        disagreementText,
        details,
      )}
      onPress={() =>
        navigation.navigate('NodeDetail', { hostId, nodeId: node.id })
      }
    >
      <Column gap="sm">
        <Column gap="none">
          <Text variant="row" numberOfLines={2}>
            {node.name}
          </Text>
          <Caption numberOfLines={3}>{details}</Caption>
        </Column>
        <Row wrap gap="md">
          <Row gap="sm">
            <Caption>{t('onSite.phone')}</Caption>
            <Badge label={verdictText} tone={tone} />
          </Row>
          <StaleContent isStale={isDesktopStale}>
            <Row gap="sm">
              <Caption>{desktopLabel}</Caption>
              <Badge label={desktopText} tone={desktopStatus} />
            </Row>
          </StaleContent>
        </Row>
        <Caption tone="warning">{disagreementText}</Caption>
      </Column>
    </StatusCard>
  );
}

export const SiteDeviceRow = memo(SiteDeviceRowContent);
