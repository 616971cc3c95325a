import { recordEdit } from './recentItems';
import { buildListItem } from '../../../test/support/buildSyncData';

const items = recordEdit([], { type: 'addListItem', item: buildListItem({ name: 'Aroz' }) }, 0);

test('a corrected name replaces the typo', () => {
  const edit = { type: 'updateListItem', itemId: 'rice', changes: { name: 'Arroz' } } as const;

  expect(recordEdit(items, edit, 0)).toMatchObject([{ name: 'Arroz' }]);
});

test('an item that is deleted at once is forgotten', () => {
  expect(recordEdit(items, { type: 'deleteListItem', itemId: 'rice' }, 5_000)).toEqual([]);
});

test('an item that is deleted later is kept', () => {
  expect(recordEdit(items, { type: 'deleteListItem', itemId: 'rice' }, 3_600_000)).toBe(items);
});

test('a tick changes nothing', () => {
  const edit = { type: 'updateListItem', itemId: 'rice', changes: { inCart: true } } as const;

  expect(recordEdit(items, edit, 0)).toBe(items);
});
