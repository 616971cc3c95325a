import { buildListCells } from './listCells';

const SECTIONS = [
  { section: 'toBuy', itemIds: ['rice', 'beans'] },
  { section: 'inCart', itemIds: ['milk'] },
];

test('each section starts with its header', () => {
  const keys = buildListCells(SECTIONS).map(({ key }) => key);

  expect(keys).toEqual(['toBuy', 'rice', 'beans', 'inCart', 'milk']);
});

test('the first and last rows of each section are marked', () => {
  const rows = buildListCells(SECTIONS).filter(({ kind }) => kind === 'item');

  expect(rows).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});
