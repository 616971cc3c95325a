import { buildListCells, getDropTarget } from './listCells';

const SECTIONS = [
  { section: 'toBuy', itemIds: ['rice', 'beans'] },
  { section: 'inCart', itemIds: ['milk'] },
];

const getKeys = (cells) => cells.map(({ key }) => key);

test('each section starts with its header', () => {
  expect(getKeys(buildListCells(SECTIONS, new Set()))).toEqual([
    'toBuy',
    'rice',
    'beans',
    'inCart',
    'milk',
  ]);
});

test('an empty section has no header', () => {
  const sections = [
    { section: 'toBuy', itemIds: [] },
    { section: 'inCart', itemIds: ['milk'] },
  ];

  expect(getKeys(buildListCells(sections, new Set()))).toEqual(['inCart', 'milk']);
});

test('a section whose rows are all hidden has no header', () => {
  expect(getKeys(buildListCells(SECTIONS, new Set(['milk'])))).toEqual(['toBuy', 'rice', 'beans']);
});

test('a row dropped under another row follows it', () => {
  const cells = buildListCells(SECTIONS, new Set());

  expect(getDropTarget(cells, 2)).toEqual({
    inCart: false,
    previousItemId: 'rice',
  });
});

test('a row dropped under the cart header is first in the cart', () => {
  const cells = buildListCells(SECTIONS, new Set());

  expect(getDropTarget(cells, 4)).toEqual({ inCart: true, previousItemId: null });
});
