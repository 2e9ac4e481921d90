import { useTranslation } from 'react-i18next';
import {
  Badge,
  Caption,
  Column,
  FiguresRow,
  KeyValueRow,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import { useFormatter } from '../../i18n';
import type { ByteUsage, HostReport } from '../../types';
import { getUsageHealth, getUsedFraction, joinDetails } from '../../utils';
import { HelperCard } from './HelperCard';

/** A storage pool can have hundreds of file systems; the fullest come first. */
const MAX_DISK_COUNT = 12;

function UsageMeter({ label, usage }: { label: string; usage: ByteUsage }) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatter();
  const tone = getUsageHealth(usage);
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column fill>
          <Text font="medium">{label}</Text>
        </Column>
        {tone !== 'ok' && (
          <Badge tone={tone} label={t(`helper.usage.${tone}`)} />
        )}
        {/* Rounded up, as df does. */}
        <Text>
          {formatPercent(Math.ceil((100 * usage.usedBytes) / usage.totalBytes))}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        fraction={getUsedFraction(usage)}
        tone={tone}
      />
      <Caption>
        {t('helper.usage.figures', {
          used: formatBytes(usage.usedBytes),
          free: formatBytes(usage.totalBytes - usage.usedBytes),
        })}
      </Caption>
    </Column>
  );
}

export function OverviewCard({ result }: { result: HostReport['overview'] }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const formatLoad = (load: number) => formatNumber(load, 2);
  const overview = result?.value;
  const isOverloaded = overview && overview.loadAverages[0] > overview.cpuCount;
  return (
    <HelperCard
      title={t('helper.overview.title')}
      subtitle={overview?.system}
      badge={
        isOverloaded
          ? { label: t('helper.overview.highLoad'), tone: 'warning' }
          : undefined
      }
      result={result}
    >
      {({ uptimeMs, loadAverages, cpuCount, memory, swap }) => (
        <>
          <FiguresRow
            figures={[
              {
                label: t('helper.overview.uptime'),
                value: formatDuration(uptimeMs),
              },
              {
                label: t('helper.overview.load'),
                value: formatLoad(loadAverages[0]),
              },
              {
                label: t('helper.overview.cores'),
                value: formatNumber(cpuCount),
              },
            ]}
          />
          <KeyValueRow
            label={t('helper.overview.earlierLoad')}
            value={joinDetails(...loadAverages.slice(1).map(formatLoad))}
          />
          <UsageMeter label={t('helper.memory')} usage={memory} />
          {swap.totalBytes > 0 && (
            <UsageMeter label={t('helper.overview.swap')} usage={swap} />
          )}
        </>
      )}
    </HelperCard>
  );
}

export function DisksCard({ result }: { result: HostReport['disks'] }) {
  const { t } = useTranslation();
  return (
    <HelperCard title={t('helper.disks.title')} result={result}>
      {({ rows, isPartial }) => (
        <>
          {rows.slice(0, MAX_DISK_COUNT).map((disk, index) => (
            <UsageMeter key={index} label={disk.mountPoint} usage={disk} />
          ))}
          {rows.length > MAX_DISK_COUNT && (
            <Caption>
              {t('helper.disks.fullestOnly', {
                shown: MAX_DISK_COUNT,
                total: rows.length,
              })}
            </Caption>
          )}
          {isPartial && <Caption>{t('helper.disks.partial')}</Caption>}
        </>
      )}
    </HelperCard>
  );
}
