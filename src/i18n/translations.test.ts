import { PROBLEM_CODES } from '@shelfround/domain';
import { createI18n } from './create-i18n';
import { en } from './en';
import { ru } from './ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the variables of its text other than `count`. */
function getVariablesByKey(tree) {
  const entries = flattenTexts(tree).map(([key, text]) => {
    const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
    return [key.replace(PLURAL_SUFFIX, ''), names.filter((name) => name !== 'count').sort()];
  });
  return Object.fromEntries(entries);
}

it('has the same keys and variables in Russian as in English', () => {
  expect(getVariablesByKey(ru)).toEqual(getVariablesByKey(en));
});

it.each([
  ['en', en, ['one', 'other']],
  ['ru', ru, ['one', 'few', 'many', 'other']],
])('has every plural form in %s', (_language, tree, categories) => {
  const keys = flattenTexts(tree).map(([key]) => key);
  const expectedKeys = flattenTexts(en)
    .filter(([key]) => PLURAL_SUFFIX.test(key))
    .flatMap(([key]) => categories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

it('has a text for every problem code', () => {
  expect(Object.keys(en.errors)).toEqual(expect.arrayContaining([...PROBLEM_CODES]));
});

it('selects Russian plural forms', () => {
  const { t } = createI18n('ru');

  const texts = [1, 3, 5, 21].map((count) => t('common.days', { count }));

  expect(texts).toEqual(['1 день', '3 дня', '5 дней', '21 день']);
});

it('does not interpret interpolation syntax in user text', () => {
  const { t } = createI18n('en');

  expect(t('common.plu', { plu: '$t(common.save) <b>' })).toBe('PLU $t(common.save) <b>');
});
