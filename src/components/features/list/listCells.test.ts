import { buildListCells, getDropTarget } from './listCells';

const ITEM_IDS = { toBuy: ['rice', 'beans'], inCart: ['milk'] };

const getKeys = (cells) => cells.map(({ key }) => key);

test('each section starts with its header', () => {
  expect(getKeys(buildListCells(ITEM_IDS, 10))).toEqual([
    'toBuy',
    'rice',
    'beans',
    'inCart',
    'milk',
  ]);
});

test('an empty section has no header', () => {
  expect(getKeys(buildListCells({ toBuy: [], inCart: ['milk'] }, 10))).toEqual(['inCart', 'milk']);
});

test('maxRowCount limits the rows across both sections', () => {
  expect(getKeys(buildListCells(ITEM_IDS, 2))).toEqual(['toBuy', 'rice', 'beans']);
});

test('a row dropped under another row follows it', () => {
  const cells = buildListCells(ITEM_IDS, 10);

  expect(getDropTarget(cells, 2)).toEqual({ inCart: false, previousItemId: 'rice' });
});

test('a row dropped under the cart header is first in the cart', () => {
  const cells = buildListCells(ITEM_IDS, 10);

  expect(getDropTarget(cells, 4)).toEqual({ inCart: true, previousItemId: null });
});
