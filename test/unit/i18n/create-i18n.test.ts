import { createI18n, resolveLanguage } from '../../../src/i18n';

test('instances translate at once and independently', () => {
  const english = createI18n('en');
  const spanish = createI18n('es');

  expect(english.t('common.cancel')).toBe('Cancel');
  expect(spanish.t('common.cancel')).toBe('Cancelar');
});

test.each([
  '{{time}}',
  '{{date}}',
  '{{- time}}',
  '$t(common.cancel)',
  "<b>O'Neil & Sons</b>",
  '$& $1 $$ $`',
])('the interpolated value %s stays text', date => {
  expect(
    createI18n('en').t('common.time.dateAt', { date, time: '09:41' }),
  ).toBe(`${date} 09:41`);
});

test.each([
  ['es', ['en-GB'], 'es'],
  ['system', ['es-419', 'en-US'], 'es'],
  ['system', ['ca-ES', 'es_ES'], 'es'],
  ['system', ['en-ES', 'es-ES'], 'en'],
  ['system', ['et-EE'], 'en'],
  ['system', [], 'en'],
])(
  'preference %s with tags %j resolves to %s',
  (preference, tags, expected) => {
    expect(resolveLanguage(preference, tags)).toBe(expected);
  },
);
