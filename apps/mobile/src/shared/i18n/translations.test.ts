import * as en from './locales/en';
import * as es from './locales/es';
import { createI18n } from './translations';

function listPlaceholders(resource: object, path = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${path}${key}.`);
    return [...new Set(value.match(/{{.+?}}/g))].map((name) => `${path}${key} ${name}`);
  });
}

test('every Spanish text has the placeholders of its English text', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});

test('plurals resolve without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('es');

  const texts = [1, 2].map((count) => t('format.days', { count }));

  pluralRules.mockRestore();
  expect(texts).toEqual(['1 día', '2 días']);
});
