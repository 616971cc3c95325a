import { i18n } from '@/i18n';

import * as features from './strings';

function listPlaceholders(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+/g) ?? []).map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test.each(Object.entries(features))(
  '%s has the same placeholders in both languages',
  (_name, strings) => {
    expect(new Set(listPlaceholders(strings.en))).toEqual(
      new Set(listPlaceholders(strings['pt-BR'])),
    );
  },
);

test.each([
  [0, 'Nenhum item'],
  [1, '1 item'],
  [2, '2 itens'],
])('a count of %i reads "%s" in Portuguese', (count, expected) => {
  expect(i18n.t('common.itemCount', { count, lng: 'pt-BR' })).toBe(expected);
});

test('an interpolated name is not escaped', () => {
  expect(i18n.t('navigation.rejectedNamedEdit', { name: 'Sal & <Cia>', reason: '' })).toContain(
    'Sal & <Cia>',
  );
});
