import {
  encodeKey,
  encodeText,
  removeControlCharacters,
} from '../../../src/terminal/view/input-encoding';

test.each([
  ['ls\n', {}, 'ls\r'],
  ['a\r\nb', {}, 'a\rb'],
  ['', { alt: true }, ''],
  ['c', { ctrl: true }, '\x03'],
  ['C', { ctrl: true }, '\x03'],
  [' ', { ctrl: true }, '\x00'],
  ['[', { ctrl: true }, '\x1b'],
  ['/', { ctrl: true }, '\x1f'],
  ['ñ', { ctrl: true }, 'ñ'],
  ['bd', { ctrl: true }, '\x02d'],
  ['🥳', { alt: true }, '\x1b🥳'],
  ['x', { ctrl: true, alt: true }, '\x1b\x18'],
])('encodes the text %j with %j as %j', (text, modifiers, expected) => {
  expect(encodeText(text, modifiers)).toBe(expected);
});

test.each([
  ['escape', {}, false, '\x1b'],
  ['tab', {}, true, '\t'],
  ['backspace', { alt: true }, false, '\x1b\x7f'],
  ['up', {}, false, '\x1b[A'],
  ['up', {}, true, '\x1bOA'],
  ['home', {}, false, '\x1b[H'],
  ['end', {}, true, '\x1bOF'],
  ['left', { ctrl: true }, true, '\x1b[1;5D'],
  ['right', { alt: true }, false, '\x1b[1;3C'],
  ['pageUp', {}, true, '\x1b[5~'],
  ['pageDown', { ctrl: true, alt: true }, false, '\x1b[6;7~'],
])(
  'encodes the key %s with %j (application mode: %s) as %j',
  (key, modifiers, isApplicationMode, expected) => {
    expect(encodeKey(key, modifiers, isApplicationMode)).toBe(expected);
  },
);

test('removes every control character except tabs and line breaks', () => {
  expect(removeControlCharacters('a\x1b\x03\x9b\tb\r\n')).toBe('a\tb\r\n');
});
