import { straightenQuotes } from '../straight-quotes';

/**
 * The field starts with padding, because many keyboards report no Backspace in an empty field.
 * It is made of short words, because a held Backspace on iOS goes on to delete whole words.
 */
const PADDINGS = ['1 '.repeat(16), '2 '.repeat(16)] as const;
/** Leaves characters to delete while a reset is on its way to the native field. */
const MIN_TEXT_LENGTH = 16;

interface TypingEdit {
  backspaceCount: number;
  insertedText: string;
}

/** Undoes iOS's smart punctuation, which React Native cannot switch off, and its dictation placeholder. */
function listTypedCharacters(text: string): string[] {
  return Array.from(
    straightenQuotes(text)
      .replace(/—/g, '--')
      .replace(/\ufffc/g, ''),
  );
}

function getEdit(previousText: string, nextText: string): TypingEdit {
  const previous = listTypedCharacters(previousText);
  const next = listTypedCharacters(nextText);
  let index = 0;
  while (index < previous.length && previous[index] === next[index]) {
    index += 1;
  }
  const deletedText = previous.slice(index).join('');
  const insertedText = next.slice(index).join('');
  // Keyboards turn a second space into a full stop and a space.
  return deletedText === ' ' && insertedText === '. '
    ? { backspaceCount: 0, insertedText: ' ' }
    : { backspaceCount: previous.length - index, insertedText };
}

/**
 * Turns the changes of a text field into keystrokes. Dictation and composing keyboards rewrite
 * earlier text, so the field keeps what was typed until the next `reset`.
 */
export class TypingBuffer {
  /** The value that the field should have. */
  text: string = PADDINGS[0];
  private textBeforeReset = '';

  applyChange(fieldText: string): TypingEdit {
    // A native field ignores a new value that a keystroke has overtaken. Its padding shows that.
    const wasResetIgnored =
      fieldText !== '' && fieldText[0] === this.textBeforeReset[0];
    const edit = getEdit(
      wasResetIgnored ? this.textBeforeReset : this.text,
      fieldText,
    );
    this.text = fieldText;
    this.textBeforeReset = '';
    if (fieldText.length < MIN_TEXT_LENGTH || /[\r\n]/.test(fieldText)) {
      this.reset();
    }
    return edit;
  }

  /** Removes the typed text, which may be a password, from the field. */
  reset(): void {
    if (!PADDINGS.includes(this.text)) {
      this.textBeforeReset = this.text;
      this.text = PADDINGS[this.text[0] === PADDINGS[0][0] ? 1 : 0];
    }
  }
}
