import * as v from 'valibot';
import {
  MAX_ID_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PORT,
  MAX_TEXT_LENGTH,
} from '../../constants';
import { truncateText } from '../text-truncation';

function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.transform(text => truncateText(text, maxLength)),
  );
}

export const idSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(MAX_ID_LENGTH),
);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const portSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(MAX_PORT),
);

// A regular expression costs more than `Date.parse` without a JIT, and accepts month 13.
export const isoTimeSchema = v.custom<string>(
  value =>
    typeof value === 'string' &&
    value[10] === 'T' &&
    !Number.isNaN(Date.parse(value)),
);
