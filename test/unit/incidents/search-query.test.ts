import fc from 'fast-check';
import {
  compileSearchQuery,
  findSearchRanges,
  foldText,
  matchesSearchQuery,
} from '../../../src/utils';

function listMarkedTexts(text, typedText) {
  return findSearchRanges(text, compileSearchQuery(typedText)).map(
    ({ start, end }) => text.slice(start, end),
  );
}

function isMatch(text, typedText) {
  return matchesSearchQuery(text, compileSearchQuery(typedText));
}

function generateText(characters, maxLength) {
  return fc.string({ unit: fc.constantFrom(...characters), maxLength });
}

test.each([
  ['Clínica Médica', 'CLINICA', ['Clínica']],
  ['Clinica Medica', 'médica', ['Medica']],
  [
    'Cafe\u0301 and cafe\u0301 NAS',
    'café nas',
    ['Cafe\u0301', 'cafe\u0301', 'NAS'],
  ],
  ['İSTANBUL-İ2 down', 'istanbul down', ['İSTANBUL', 'down']],
  ['Hauptstraße 4 down', 'strasse down', ['straße', 'down']],
  ['HAUPTSTRASSE', 'straße', ['STRASSE']],
  ['Łódź, Tromsø', 'lodz tromso', ['Łódź', 'Tromsø']],
  ['ΟΔΌΣ Αθηνάς', 'οδος ΑΘΗΝΑΣ', ['ΟΔΌΣ', 'Αθηνάς']],
  ['Сервер Ёлка', 'елка', ['Ёлка']],
  ['Đà Nẵng', 'da nang', ['Đà', 'Nẵng']],
  ['서버 down'.normalize('NFD'), '서버', ['서버'.normalize('NFD')]],
  ['🔥🔥 rack 2', 'rack 🔥', ['🔥🔥', 'rack']],
  ["Tom's Mac", 'tom’s', ["Tom's"]],
  ['10.0.0.5 and 10a0b0c5', '10.0.0.5', ['10.0.0.5']],
  ['C:\\logs [a-z]^ (x*)', '\\logs [a-z]^ (x*)', ['\\logs', '[a-z]^', '(x*)']],
  ['mill-nas', ' \u200bnas\u00a0', ['nas']],
  ['harbour', 'harb rbour', ['harbour']],
  ['harbour', '  ', []],
])('in %j, the query %j marks %j', (text, typedText, expectedTexts) => {
  expect(listMarkedTexts(text, typedText)).toEqual(expectedTexts);
});

test.each([
  ['down nas', true],
  ['down printer', false],
  ['', true],
])('the query %j matching "mill-nas is down" is %s', (typedText, expected) => {
  expect(isMatch('mill-nas is down', typedText)).toBe(expected);
});

test('limits the marks in a very long message', () => {
  expect(listMarkedTexts('e '.repeat(50_000), 'e')).toHaveLength(200);
});

test('agrees with folding both sides', () => {
  const characters = 'aAáÀeÉñNİi.-\u0301';
  fc.assert(
    fc.property(
      generateText(characters, 10),
      generateText(characters, 3),
      (text, word) => {
        expect(isMatch(text, word)).toBe(
          foldText(text).includes(foldText(word)),
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('never gains a match as the query grows', () => {
  fc.assert(
    fc.property(
      generateText('sSßa ', 8),
      generateText('sßa ', 4),
      generateText('sßa ', 2),
      (text, prefix, suffix) => {
        fc.pre(isMatch(text, prefix + suffix));
        expect(isMatch(text, prefix)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('compiles any typed text', () => {
  const codeUnit = fc
    .oneof(fc.nat(0x7f), fc.nat(0xffff))
    .map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), typedText => {
      expect(() => listMarkedTexts(typedText, typedText)).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
