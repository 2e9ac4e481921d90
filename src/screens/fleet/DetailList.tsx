import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List, SectionHeading, TextButton } from '../../components';
import { useStoreDispatch } from '../../hooks';
import { useFormatter } from '../../i18n';
import { refreshDesktop } from '../../redux';
import type { AttentionItem, FleetNode, Incident } from '../../types';
import { IncidentRow } from '../incidents/IncidentRow';
import { AttentionRow } from './AttentionRow';
import { NodeRow } from './NodeRow';

type DetailRecord = FleetNode | Incident | AttentionItem;

interface DetailSection {
  heading: string;
  /** A section without records is left out. */
  records: readonly DetailRecord[];
  /** Shows only the first few records until the user asks for all. */
  isCollapsible?: boolean;
}

type DetailItem = DetailSection | DetailRecord;

interface DetailListProps {
  hostId: string;
  header: ReactNode;
  /** No record may be in two sections. */
  sections: readonly DetailSection[];
  footer?: ReactNode;
  showAddress?: boolean;
}

const COLLAPSED_ROW_COUNT = 3;

function getItemKey(item: DetailItem): string {
  if ('heading' in item) {
    return `section:${item.heading}`;
  }
  if ('reachability' in item) {
    return `node:${item.id}`;
  }
  return 'severity' in item ? `incident:${item.id}` : `attention:${item.id}`;
}

/** The virtualised body of a detail screen: its cards, then sections of related records. */
export function DetailList({
  hostId,
  header,
  sections,
  footer,
  showAddress,
}: DetailListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const dispatch = useStoreDispatch();
  const [isExpandedByHeading, setExpandedByHeading] = useState<
    Record<string, boolean>
  >({});

  const items = sections
    .filter(section => section.records.length > 0)
    .flatMap<DetailItem>(section => {
      const isCollapsed =
        section.isCollapsible && !isExpandedByHeading[section.heading];
      return [
        section,
        ...(isCollapsed
          ? section.records.slice(0, COLLAPSED_ROW_COUNT)
          : section.records),
      ];
    });

  function renderHeading({ heading, records, isCollapsible }: DetailSection) {
    const isExpanded = isExpandedByHeading[heading];
    const toggle = isCollapsible && records.length > COLLAPSED_ROW_COUNT && (
      <TextButton
        label={
          isExpanded
            ? t('fleet.section.showFewer')
            : t('fleet.section.showAll', {
                total: formatNumber(records.length),
              })
        }
        onPress={() =>
          setExpandedByHeading({
            ...isExpandedByHeading,
            [heading]: !isExpanded,
          })
        }
      />
    );
    return <SectionHeading title={heading} trailing={toggle} />;
  }

  function renderItem({ item }: { item: DetailItem }): ReactElement {
    if ('heading' in item) {
      return renderHeading(item);
    }
    if ('reachability' in item) {
      return <NodeRow hostId={hostId} node={item} showAddress={showAddress} />;
    }
    return 'severity' in item ? (
      <IncidentRow hostId={hostId} incidentId={item.id} />
    ) : (
      <AttentionRow hostId={hostId} item={item} />
    );
  }

  return (
    <List
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      header={header}
      footer={footer}
      onRefresh={() => dispatch(refreshDesktop(hostId))}
    />
  );
}
