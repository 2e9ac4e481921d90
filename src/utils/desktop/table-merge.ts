import type { Table } from '../../types';
import { hasSameItems } from '../arrays';
import { findRow, upsertRows } from '../row-index';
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

interface RowChanges<Row> {
  incomingRows: Map<string, Row>;
  removedIds: readonly string[];
  /** Rows that a higher revision wrote or removed, which stay as they are. */
  newerIds: ReadonlySet<string>;
}

/** Keeps the rows that the changes do not name. Returns `heldRows` itself if nothing changes. */
function patchRows<Row extends { id: string }>(
  heldRows: readonly Row[],
  { incomingRows, removedIds, newerIds }: RowChanges<Row>,
): readonly Row[] {
  const changedRows = Array.from(incomingRows.values()).filter(
    row => !newerIds.has(row.id) && row !== findRow(heldRows, row.id),
  );
  const rows =
    changedRows.length > 0 ? upsertRows(heldRows, changedRows) : heldRows;
  const idsToRemove = new Set(
    removedIds.filter(id => !newerIds.has(id) && findRow(rows, id)),
  );
  return idsToRemove.size > 0
    ? rows.filter(row => !idsToRemove.has(row.id))
    : rows;
}

/** Drops the rows that the changes do not name, and edits `incomingRows` to match its result. */
function replaceRows<Row extends { id: string }>(
  heldRows: readonly Row[],
  { incomingRows, removedIds, newerIds }: RowChanges<Row>,
): readonly Row[] {
  removedIds.forEach(id => incomingRows.delete(id));
  for (const id of newerIds) {
    const heldRow = findRow(heldRows, id);
    if (heldRow) {
      incomingRows.set(id, heldRow);
    } else {
      incomingRows.delete(id);
    }
  }
  const rows = Array.from(incomingRows.values());
  return hasSameItems(rows, heldRows) ? heldRows : rows;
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
  const incomingRows = parseRowsById(update.inputs, parseRow, table.rows);
  const newerRevisions = table.newerRevisions.filter(
    ([, revision]) => revision > update.revision,
  );
  const applyChanges = update.isPartial ? patchRows : replaceRows;
  const rows = applyChanges(table.rows, {
    incomingRows,
    removedIds: update.removedIds,
    newerIds: new Set(newerRevisions.map(([id]) => id)),
  });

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
