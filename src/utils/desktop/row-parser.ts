import * as v from 'valibot';
import { hasSameItems } from '../arrays';
import { getRowIndex } from '../row-index';

type Fields = Record<string, unknown>;

type FieldSchemas<Row> = {
  [Field in keyof Row]: v.GenericSchema<unknown, Row[Field]>;
};

/**
 * Returns null when `input` is not an object or a field without a fallback is invalid.
 *
 * `template` is any row that this parser returned. Only the fields that differ from it are
 * validated, and it is returned itself when none does, so unchanged rows keep their identity.
 */
export type RowParser<Row> = (input: unknown, template?: Row) => Row | null;

function hasSameArrayItems(left: unknown, right: unknown): boolean {
  return (
    Array.isArray(left) && Array.isArray(right) && hasSameItems(left, right)
  );
}

export function createRowParser<Row extends object>(
  schemas: FieldSchemas<Row>,
): RowParser<Row> {
  const fieldNames = Object.keys(schemas) as (keyof Row & string)[];
  const fieldParsers = fieldNames.map(name => v.safeParser(schemas[name]));
  const blankRow = Object.fromEntries(
    fieldNames.map(name => [name, undefined]),
  );

  return (input, template) => {
    if (typeof input !== 'object' || input === null) {
      return null;
    }
    const knownFields = (template ?? blankRow) as Fields;
    let row = knownFields;
    // An indexed loop: this runs for every field of every row, and iterators are slow without a JIT.
    for (let index = 0; index < fieldNames.length; index++) {
      const name = fieldNames[index]!;
      const value = (input as Fields)[name] ?? null;
      const knownValue = knownFields[name];
      if (
        value === knownValue ||
        (typeof value === 'object' && hasSameArrayItems(value, knownValue))
      ) {
        continue;
      }
      const { success, output } = fieldParsers[index]!(value);
      if (!success) {
        return null;
      }
      // A fallback or a transform may give the known value back.
      if (
        output === value ||
        (output !== knownValue && !hasSameArrayItems(output, knownValue))
      ) {
        row = row === knownFields ? { ...knownFields } : row;
        row[name] = output;
      }
    }
    return row as Row;
  };
}

export function parseRows<Row>(
  inputs: readonly unknown[],
  parseRow: RowParser<Row>,
): Row[] {
  return inputs.flatMap(input => parseRow(input) ?? []);
}

/**
 * Validates `inputs` in order, by id. A row equal to the one in `heldRows` is that same object;
 * an invalid row is skipped, and the last of two with one id wins.
 */
export function parseRowsById<Row extends { id: string }>(
  inputs: readonly unknown[],
  parseRow: RowParser<Row>,
  heldRows: readonly Row[],
): Map<string, Row> {
  const heldIndexById = getRowIndex(heldRows);
  const rows = new Map<string, Row>();
  let previousRow: Row | undefined;
  inputs.forEach(input => {
    const heldIndex = heldIndexById.get((input as Fields | null)?.id);
    // A new row shares most field values with its predecessor.
    const template =
      heldIndex === undefined ? previousRow : heldRows[heldIndex];
    const row = parseRow(input, template);
    if (row) {
      rows.set(row.id, row);
      previousRow = row;
    }
  });
  return rows;
}
