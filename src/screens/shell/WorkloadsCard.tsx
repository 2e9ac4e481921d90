import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, Sheet, StatusRow, Text, TextButton } from '../../components';
import type { StatusTone } from '../../themes';
import type { HelperResult, HostWorkload } from '../../types';
import { HelperCard } from './HelperCard';

/** More would push the other cards out of reach. */
const MAX_INLINE_ROW_COUNT = 5;

const STATE_TONES: Record<HostWorkload['state'], StatusTone> = {
  failed: 'down',
  restarting: 'warning',
  unhealthy: 'warning',
  stopped: 'unknown',
  running: 'ok',
};

interface WorkloadsCardProps {
  section: 'services' | 'containers';
  result: HelperResult<HostWorkload[]> | undefined;
  /** Omit it while there is no connection. */
  onSelect?: (workload: HostWorkload) => void;
}

export function WorkloadsCard({
  section,
  result,
  onSelect,
}: WorkloadsCardProps) {
  const { t } = useTranslation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const title = t(`helper.${section}.title`);

  function selectWorkload(workload: HostWorkload) {
    setIsShowingAll(false);
    onSelect?.(workload);
  }

  const renderRow = (workload: HostWorkload) => (
    <StatusRow
      key={workload.name}
      tone={STATE_TONES[workload.state]}
      title={workload.name}
      subtitle={workload.detail}
      status={t(`helper.state.${workload.state}`)}
      onPress={onSelect && (() => selectWorkload(workload))}
    />
  );

  return (
    <HelperCard title={title} result={result}>
      {workloads => (
        <>
          {workloads.length === 0 && (
            <Text tone="secondary">{t(`helper.${section}.empty`)}</Text>
          )}
          {workloads.slice(0, MAX_INLINE_ROW_COUNT).map(renderRow)}
          {workloads.length > MAX_INLINE_ROW_COUNT && (
            <TextButton
              label={t('helper.showAll', { total: workloads.length })}
              onPress={() => setIsShowingAll(true)}
            />
          )}
          <Sheet
            visible={isShowingAll}
            title={title}
            scrollable={false}
            onClose={() => setIsShowingAll(false)}
          >
            <List
              fitContent
              data={workloads}
              keyExtractor={workload => workload.name}
              renderItem={({ item }) => renderRow(item)}
            />
          </Sheet>
        </>
      )}
    </HelperCard>
  );
}
