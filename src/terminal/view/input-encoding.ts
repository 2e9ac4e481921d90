import type { TerminalKey, TerminalModifiers } from '../../types';

const ESC = '\x1b';
const DEL = '\x7f';
const CONTROL_CODE_MASK = 0x1f;

const CHARACTER_KEYS = { escape: ESC, tab: '\t', enter: '\r', backspace: DEL };
const CURSOR_KEY_LETTERS = {
  up: 'A',
  down: 'B',
  right: 'C',
  left: 'D',
  home: 'H',
  end: 'F',
};
const EDITING_KEY_NUMBERS = { delete: 3, pageUp: 5, pageDown: 6 };

/** Characters whose control code is not their low five bits. */
const IRREGULAR_CONTROL_CODES = new Map([
  ['?', DEL],
  ['/', '\x1f'],
  ['-', '\x1f'],
  [DEL, '\b'],
]);

function isKeyOf<T extends object>(table: T, key: PropertyKey): key is keyof T {
  return key in table;
}

function applyCtrl(character: string): string {
  return /^[ @-_a-z]$/.test(character)
    ? String.fromCharCode(character.charCodeAt(0) & CONTROL_CODE_MASK)
    : (IRREGULAR_CONTROL_CODES.get(character) ?? character);
}

/** Encodes typed text. `modifiers` apply to its first character, as sticky keys do. */
export function encodeText(text: string, modifiers: TerminalModifiers): string {
  const [first, ...rest] = text.replace(/\r?\n/g, '\r');
  if (first === undefined) {
    return '';
  }
  const prefix = modifiers.alt ? ESC : '';
  return prefix + (modifiers.ctrl ? applyCtrl(first) : first) + rest.join('');
}

/** Encodes a key as xterm does. */
export function encodeKey(
  key: TerminalKey,
  modifiers: TerminalModifiers,
  isApplicationCursorMode: boolean,
): string {
  if (isKeyOf(CHARACTER_KEYS, key)) {
    return encodeText(CHARACTER_KEYS[key], modifiers);
  }
  const modifierMask = (modifiers.alt ? 2 : 0) | (modifiers.ctrl ? 4 : 0);
  const modifierParameter = modifierMask === 0 ? '' : `;${modifierMask + 1}`;
  if (isKeyOf(EDITING_KEY_NUMBERS, key)) {
    return `${ESC}[${EDITING_KEY_NUMBERS[key]}${modifierParameter}~`;
  }
  if (modifierParameter !== '') {
    return `${ESC}[1${modifierParameter}${CURSOR_KEY_LETTERS[key]}`;
  }
  return ESC + (isApplicationCursorMode ? 'O' : '[') + CURSOR_KEY_LETTERS[key];
}

/** An ESC in pasted text could end the paste bracket and run the rest as typed commands. */
export function removeControlCharacters(text: string): string {
  return text.replace(/(?![\t\r\n])\p{Control}/gu, '');
}
