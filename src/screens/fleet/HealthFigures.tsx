import { useTranslation } from 'react-i18next';
import { FiguresRow, ProportionBar } from '../../components';
import { useFormatter } from '../../i18n';
import type { Health } from '../../types';
import { HEALTH_WORST_FIRST, type HealthCounts } from '../../utils';

interface HealthFiguresProps {
  counts: HealthCounts;
  selectedHealth: Health | null;
  /** Receives null when the selected count is tapped again. */
  onSelect: (health: Health | null) => void;
}

/** The node counts of a `SummaryCard`. Each is a filter. */
export function HealthFigures({
  counts,
  selectedHealth,
  onSelect,
}: HealthFiguresProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <>
      <FiguresRow
        figures={HEALTH_WORST_FIRST.map(health => ({
          label: t(`common.status.${health}`),
          value: formatNumber(counts[health]),
          tone: counts[health] > 0 ? health : 'unknown',
          isSelected: health === selectedHealth,
          onPress: () => onSelect(health === selectedHealth ? null : health),
        }))}
      />
      <ProportionBar
        segments={HEALTH_WORST_FIRST.map(tone => ({
          tone,
          count: counts[tone],
        }))}
      />
    </>
  );
}
