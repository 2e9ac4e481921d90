import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, Caption, Text } from '../../components';
import { PORT_SERVICE_NAMES } from '../../constants';
import { useFormatter } from '../../i18n';
import { spacing, type StatusTone } from '../../themes';
import type { PortReport, ScanStatus } from '../../types';
import {
  countOpenPorts,
  getHostFailure,
  isProbeAnswered,
  listPortRows,
  type PortRow,
  type PortState,
} from '../../utils';
import { ScanSummary } from './ScanSummary';

const PORT_TONES: Record<PortState, StatusTone> = {
  open: 'ok',
  timeout: 'warning',
  closed: 'unknown',
  notChecked: 'unknown',
};

function PortResultRow({ port, state, latencyMs }: PortRow) {
  const { t } = useTranslation();
  const { formatLatency } = useFormatter();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.service}>
        <View style={styles.port}>
          <Text variant="body" font="mono">
            {port}
          </Text>
        </View>
        <Text variant="body">{PORT_SERVICE_NAMES[port]}</Text>
      </View>
      <View style={styles.result}>
        <Caption>{latencyMs !== null && formatLatency(latencyMs)}</Caption>
        <Badge label={t(`portCheck.state.${state}`)} tone={PORT_TONES[state]} />
      </View>
    </View>
  );
}

export function PortResults({
  report,
  status,
}: {
  report: PortReport;
  status: ScanStatus;
}) {
  const { t } = useTranslation();
  const { host, portCount, probes } = report;
  const isComplete = status === 'complete';
  const hostFailure = getHostFailure(report);
  if (isComplete && hostFailure) {
    return (
      <Banner
        tone="down"
        icon={Unplug}
        title={t(`portCheck.hostFailure.${hostFailure}.title`, { host })}
        message={t(`portCheck.hostFailure.${hostFailure}.advice`)}
      />
    );
  }
  const rows = listPortRows(report);
  return (
    <ScanSummary
      title={t('portCheck.openCount', { count: countOpenPorts(report) })}
      subtitle={host}
      progressText={t('scans.checkedCount', {
        checkedCount: probes.length,
        totalCount: portCount,
      })}
      fraction={probes.length / portCount}
      status={status}
    >
      {isComplete && !probes.some(isProbeAnswered) && (
        <Caption tone="warning">{t('portCheck.silentHost')}</Caption>
      )}
      {rows.length > 0 && (
        <View role="list" style={styles.list}>
          {rows.map(row => (
            <PortResultRow key={row.port} {...row} />
          ))}
        </View>
      )}
    </ScanSummary>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  // The result wraps under a service that leaves it no room.
  row: { columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
  service: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.sm,
  },
  // Five digits.
  port: { minWidth: 46 },
  result: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'flex-end',
  },
});
