import type { ReactNode } from 'react';
import { Column, List, SectionHeading } from '../../components';
import { useStoreDispatch } from '../../hooks';
import { refreshDesktop } from '../../redux';

interface SectionedListProps<Row> {
  hostId: string;
  /** A section without rows is omitted. */
  sections: { key: string; title: string; rows: readonly Row[] }[];
  getRowId: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  empty: ReactNode;
}

/** A virtualized list of a desktop's rows under headings, with pull-to-refresh. */
export function SectionedList<Row>({
  hostId,
  sections,
  getRowId,
  renderRow,
  ...slots
}: SectionedListProps<Row>) {
  const dispatch = useStoreDispatch();
  const entries = sections.flatMap(({ key, title, rows }) =>
    rows.map((row, index) => ({
      key: `${key}:${getRowId(row)}`,
      heading: index === 0 ? title : null,
      row,
    })),
  );
  return (
    <List
      tallRows
      {...slots}
      data={entries}
      keyExtractor={entry => entry.key}
      renderItem={({ item: { heading, row } }) => (
        <Column>
          {heading !== null && <SectionHeading title={heading} />}
          {renderRow(row)}
        </Column>
      )}
      onRefresh={() => dispatch(refreshDesktop(hostId))}
    />
  );
}
