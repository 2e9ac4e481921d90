import type { Table } from '../../types';
import { hasSameItems } from '../arrays';
import { getRowIndex } from '../row-index';
import { parseRowsById, type RowParser } from './row-parser';

interface TableUpdate {
  inputs: readonly unknown[];
  removedIds: readonly string[];
  revision: number;
  /** Whether rows that the update does not name are kept. */
  isPartial: boolean;
  /** Whether the update leaves the table complete as of `revision`. */
  isRead: boolean;
}

/** Applies `update` without undoing anything that a higher revision wrote or removed. */
export function mergeTable<Row extends { id: string }>(
  table: Table<Row>,
  update: TableUpdate,
  parseRow: RowParser<Row>,
): Table<Row> {
  if (table.revision !== null && update.revision < table.revision) {
    return table;
  }
  const heldRows = getRowIndex(table.rows);
  const incomingRows = parseRowsById(update.inputs, parseRow, heldRows);
  const newerRevisions = table.newerRevisions.filter(
    ([, revision]) => revision > update.revision,
  );

  let rows = table.rows;
  if (
    !update.isPartial ||
    incomingRows.size > 0 ||
    update.removedIds.length > 0
  ) {
    const mergedRows = update.isPartial
      ? overlayRows(heldRows, incomingRows)
      : incomingRows;
    update.removedIds.forEach(id => mergedRows.delete(id));
    for (const [id] of newerRevisions) {
      const heldRow = heldRows.get(id);
      if (heldRow) {
        mergedRows.set(id, heldRow);
      } else {
        mergedRows.delete(id);
      }
    }
    const nextRows = Array.from(mergedRows.values());
    rows = hasSameItems(nextRows, table.rows) ? table.rows : nextRows;
  }

  if (update.isRead) {
    return { rows, revision: update.revision, newerRevisions };
  }
  const revisionById = new Map(table.newerRevisions);
  for (const id of [...incomingRows.keys(), ...update.removedIds]) {
    revisionById.set(
      id,
      Math.max(update.revision, revisionById.get(id) ?? -Infinity),
    );
  }
  return {
    rows,
    revision: table.revision,
    newerRevisions: Array.from(revisionById),
  };
}

function overlayRows<Row>(
  heldRows: ReadonlyMap<string, Row>,
  incomingRows: ReadonlyMap<string, Row>,
): Map<string, Row> {
  const rows = new Map(heldRows);
  incomingRows.forEach((row, id) => rows.set(id, row));
  return rows;
}
