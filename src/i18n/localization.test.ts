import { en } from './en/messages';
import { ja } from './ja/messages';
import { createLocalization } from './localization';

/** Maps each full key, without a plural suffix, to its text. `_other` wins over `_one`. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(/_(one|other)$/, ''), value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+}}/g))].sort(),
    ]),
  );
}

test('both languages have the same keys', () => {
  expect(Object.keys(getPlaceholdersByKey(ja)).sort()).toEqual(
    Object.keys(getPlaceholdersByKey(en)).sort(),
  );
});

test('both languages use the same placeholders in each message', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});

test.each([
  ['en', 1, '1 suggestion'],
  ['en', 2, '2 suggestions'],
  ['ja', 1, '1件の提案'],
  ['ja', 2, '2件の提案'],
])('%s selects the plural form for %d without Intl.PluralRules', (language, count, expected) => {
  expect(createLocalization(language).t('home.suggestionCount', { count })).toBe(expected);
});

test.each(['A&B <C>', '{{name}}', '$t(common.back)', '$& $1'])(
  'the name %s is interpolated as plain text',
  (name) => {
    expect(createLocalization('en').t('detail.deleted', { name })).toBe(`${name} deleted`);
  },
);
