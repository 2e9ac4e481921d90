interface Identified {
  id: string;
}

type RowIndex = ReadonlyMap<unknown, number>;

const indexByRows = new WeakMap<object, RowIndex>();

/** Maps each id to its index in `rows`. It is built once per array, so `rows` must not be mutated. */
export function getRowIndex(rows: readonly Identified[]): RowIndex {
  const cachedIndex = indexByRows.get(rows);
  if (cachedIndex) {
    return cachedIndex;
  }
  const indexById = new Map<string, number>();
  rows.forEach((row, index) => indexById.set(row.id, index));
  indexByRows.set(rows, indexById);
  return indexById;
}

export function findRow<Row extends Identified>(
  rows: readonly Row[],
  id: string | null,
): Row | undefined {
  const index = id === null ? undefined : getRowIndex(rows).get(id);
  return index === undefined ? undefined : rows[index];
}

/**
 * A copy of `rows` in which each of `changedRows`, whose ids are distinct, replaces the row with
 * its id or is appended. If none is appended, the copy shares the index of `rows`.
 */
export function upsertRows<Row extends Identified>(
  rows: readonly Row[],
  changedRows: readonly Row[],
): Row[] {
  const indexById = getRowIndex(rows);
  const nextRows = rows.slice();
  changedRows.forEach(row => {
    nextRows[indexById.get(row.id) ?? nextRows.length] = row;
  });
  if (nextRows.length === rows.length) {
    indexByRows.set(nextRows, indexById);
  }
  return nextRows;
}
