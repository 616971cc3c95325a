import { planMove } from './listPosition';

const items = [
  { id: 'a', position: 100 },
  { id: 'b', position: 200 },
  { id: 'c', position: 300 },
];

test('a move between two items changes only the moved one', () => {
  expect(planMove(items, 'c', 'a')).toEqual([{ id: 'c', position: 150 }]);
});

test('null moves the item to the top', () => {
  expect(planMove(items, 'c', null)).toEqual([{ id: 'c', position: 50 }]);
});

test('an item can move after the last one', () => {
  expect(planMove(items, 'a', 'c')[0]?.position).toBeGreaterThan(300);
});

test('a move to the current index changes nothing', () => {
  expect(planMove(items, 'b', 'a')).toEqual([]);
});

test('a move after an item that is gone changes nothing', () => {
  expect(planMove(items, 'b', 'deleted')).toEqual([]);
});

test('the list is respaced when no position is free', () => {
  const adjacentItems = items.map(({ id }, index) => ({ id, position: index + 1 }));

  expect(planMove(adjacentItems, 'c', 'a')).toEqual([
    { id: 'a', position: 65_536 },
    { id: 'c', position: 131_072 },
    { id: 'b', position: 196_608 },
  ]);
});
