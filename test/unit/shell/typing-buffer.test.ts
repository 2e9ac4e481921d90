import fc from 'fast-check';
import { TypingBuffer } from '../../../src/utils';

const formatEdit = ({ backspaceCount, insertedText }) =>
  '⌫'.repeat(backspaceCount) + insertedText;

test.each([
  ['typing', ['l', 'ls'], 'ls'],
  ['deleting an emoji', ['😀', ''], '😀⌫'],
  [
    'dictation that revises a word',
    ['up', 'up time', 'uptime'],
    'up time⌫⌫⌫⌫⌫time',
  ],
  ['dictation with its placeholder', ['\ufffc', 'ls'], 'ls'],
  ['a composed accent', ['an', 'añ'], 'an⌫ñ'],
  ['smart quotes', ['“a’'], '"a\''],
  ['a smart dash', ['-', '—'], '--'],
  ['the full-stop shortcut', ['a ', 'a. '], 'a  '],
])('sends the keys for %s', (_case, typedTexts, expectedKeys) => {
  const buffer = new TypingBuffer();
  const padding = buffer.text;

  const edits = typedTexts.map(text => buffer.applyChange(padding + text));

  expect(edits.map(formatEdit).join('')).toBe(expectedKeys);
});

test('removes a line from the field after Return', () => {
  const buffer = new TypingBuffer();

  buffer.applyChange(`${buffer.text}secret\n`);

  expect(buffer.text).not.toContain('secret');
});

test('never runs out of characters to delete', () => {
  const buffer = new TypingBuffer();

  const edits = Array.from({ length: 200 }, () =>
    buffer.applyChange(buffer.text.slice(0, -1)),
  );

  expect(edits.map(formatEdit).join('')).toBe('⌫'.repeat(200));
});

test('sends each key once, also when the field ignores new values', () => {
  const steps = fc.record({
    key: fc.constantFrom('a', '1', '2', ' ', '\n', '⌫'),
    isReset: fc.boolean(),
    isValueApplied: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(steps, { maxLength: 60, size: 'max' }), sequence => {
      const buffer = new TypingBuffer();
      let fieldText = buffer.text;
      for (const { key, isReset, isValueApplied } of sequence) {
        fieldText = key === '⌫' ? fieldText.slice(0, -1) : fieldText + key;

        expect(formatEdit(buffer.applyChange(fieldText))).toBe(key);

        if (isReset) {
          buffer.reset();
        }
        fieldText = isValueApplied ? buffer.text : fieldText;
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
