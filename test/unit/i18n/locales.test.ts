import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as en from '../../../src/i18n/locales/en';
import * as es from '../../../src/i18n/locales/es';

const SOURCE_DIRECTORY = join(__dirname, '../../../src');

function flattenEntries(value, path = []) {
  return typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flattenEntries(child, [...path, key]),
      );
}

function listKeys(locale) {
  return flattenEntries(locale)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(locale) {
  return Object.fromEntries(
    flattenEntries(locale).map(([key, text]) => [
      key,
      new Set(text.match(/{{.+?}}/g)),
    ]),
  );
}

test('Spanish has the same keys as English', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

test('Spanish has the same placeholders as English', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

describe.each([
  ['en', en],
  ['es', es],
])('%s', (_language, locale) => {
  test('every plural has a singular and a plural form', () => {
    const listStems = suffix =>
      listKeys(locale)
        .filter(key => key.endsWith(suffix))
        .map(key => key.slice(0, -suffix.length));

    expect(listStems('_one')).toEqual(listStems('_other'));
  });

  test('no string is empty', () => {
    expect(
      flattenEntries(locale).filter(([, text]) => text.trim() === ''),
    ).toEqual([]);
  });
});

/** One pattern for each quoted key in the source. A `${...}` in a key matches one segment. */
function listKeyPatterns() {
  const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  return [...sourceText.matchAll(/['`]((\w+)\.(?:[\w.]|\$\{[^}]+\})+)['`]/g)]
    .filter(([, , area]) => area in en)
    .map(
      ([, key]) =>
        new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '[^.]+')}($|[._])`),
    );
}

test('the source uses every key', () => {
  const keyPatterns = listKeyPatterns();

  expect(
    listKeys(en).filter(key => !keyPatterns.some(pattern => pattern.test(key))),
  ).toEqual([]);
});
