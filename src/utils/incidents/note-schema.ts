import * as v from 'valibot';
import { MAX_NOTE_LENGTH } from '../../constants';

/** An over-long note is refused, not cut, so that pasted text is never lost. */
export function createNoteSchema(errorMessages: {
  empty: string;
  tooLong: string;
}) {
  return v.object({
    text: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(errorMessages.empty),
      v.maxLength(MAX_NOTE_LENGTH, errorMessages.tooLong),
    ),
  });
}
