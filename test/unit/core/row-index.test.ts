import fc from 'fast-check';
import { findRow, getRowIndex, upsertRows } from '../../../src/utils';

const rowsArbitrary = fc.uniqueArray(
  fc.record({ id: fc.constantFrom(...'abcdefgh'), value: fc.nat() }),
  { selector: row => row.id },
);

describe('upsertRows', () => {
  it('replaces a row in place, and appends a new one', () => {
    const rows = [{ id: 'a' }, { id: 'b' }];

    expect(upsertRows(rows, [{ id: 'c' }, { id: 'a', value: 1 }])).toEqual([
      { id: 'a', value: 1 },
      { id: 'b' },
      { id: 'c' },
    ]);
  });

  it('builds no new index when no row is appended', () => {
    const rows = [{ id: 'a' }, { id: 'b' }];

    expect(getRowIndex(upsertRows(rows, [{ id: 'b' }]))).toBe(
      getRowIndex(rows),
    );
  });

  it('leaves findRow equal to a linear search of the old and the new rows', () => {
    fc.assert(
      fc.property(rowsArbitrary, rowsArbitrary, (oldRows, changedRows) => {
        for (const rows of [oldRows, upsertRows(oldRows, changedRows)]) {
          for (const { id } of [...oldRows, ...changedRows]) {
            expect(findRow(rows, id)).toBe(rows.find(row => row.id === id));
          }
        }
      }),
      { seed: 1 },
    );
  });
});
