import { createI18n } from '../../src/i18n';

test.each([
  [0, '0 nodos'],
  [1, '1 nodo'],
  [2, '2 nodos'],
])(
  'a count of %d is "%s" without Intl.PluralRules, as on Hermes',
  (count, expected) => {
    const i18n = createI18n('es').addResources('es', 'translation', {
      nodes_one: '{{count}} nodo',
      nodes_other: '{{count}} nodos',
    });

    expect(Intl.PluralRules).toBeUndefined();
    expect(i18n.t('nodes', { count })).toBe(expected);
  },
);
