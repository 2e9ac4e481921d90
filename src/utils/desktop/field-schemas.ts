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

// Ids and ports use one predicate each: without a JIT, a pipe costs more than its checks.
export const idSchema = v.custom<string>(
  value =>
    typeof value === 'string' && value !== '' && value.length <= MAX_ID_LENGTH,
);
export const portSchema = v.custom<number>(
  value =>
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= 1 &&
    value <= MAX_PORT,
);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);

// A regular expression costs more than `Date.parse` without a JIT, and accepts month 13.
export const isoTimeSchema = v.custom<string>(
  value =>
    typeof value === 'string' &&
    value[10] === 'T' &&
    !Number.isNaN(Date.parse(value)),
);
