import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ChipRow, Column, Row, Text } from '../../components';
import { useFormatter } from '../../i18n';
import type { HostReport } from '../../types';
import { listTopProcesses, type ProcessSortKey } from '../../utils';
import { HelperCard } from './HelperCard';

export function ProcessesCard({ result }: { result: HostReport['processes'] }) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatter();
  const [sortKey, setSortKey] = useState<ProcessSortKey>('cpuPercent');
  return (
    <HelperCard title={t('helper.processes.title')} result={result}>
      {({ rows, isPartial }) => (
        <>
          <ChipRow
            label={t('helper.processes.sortBy')}
            options={[
              { value: 'cpuPercent', label: t('helper.processes.cpu') },
              { value: 'memoryBytes', label: t('helper.memory') },
            ]}
            value={sortKey}
            onChange={setSortKey}
          />
          {listTopProcesses(rows, sortKey).map(process => (
            <Row key={process.pid}>
              <Column fill gap="none">
                <Text font="medium" numberOfLines={1}>
                  {process.name}
                </Text>
                <Caption>
                  {t('helper.processes.pid', { pid: process.pid })}
                </Caption>
              </Column>
              <Column gap="none" align="flex-end">
                <Text>{formatPercent(process.cpuPercent)}</Text>
                <Caption>{formatBytes(process.memoryBytes)}</Caption>
              </Column>
            </Row>
          ))}
          {isPartial && <Caption>{t('helper.processes.partial')}</Caption>}
        </>
      )}
    </HelperCard>
  );
}
