interface Identified {
  id: string;
}

const indexByRows = new WeakMap<object, ReadonlyMap<string, Identified>>();

/** Rows by id. The map is built once per array, so `rows` must not be mutated. */
export function getRowIndex<Row extends Identified>(
  rows: readonly Row[],
): ReadonlyMap<string, Row> {
  const cachedIndex = indexByRows.get(rows);
  if (cachedIndex) {
    return cachedIndex as ReadonlyMap<string, Row>;
  }
  const index = new Map<string, Row>();
  rows.forEach(row => index.set(row.id, row));
  indexByRows.set(rows, index);
  return index;
}

export function findRow<Row extends Identified>(
  rows: readonly Row[],
  id: string | null,
): Row | undefined {
  return id === null ? undefined : getRowIndex(rows).get(id);
}
