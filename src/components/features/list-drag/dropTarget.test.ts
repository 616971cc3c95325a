import { buildListCells } from '@/components/features/list/listCells';

import { findDropTarget, previewDrop } from './dropTarget';

const SECTIONS = [
  { section: 'toBuy', itemIds: ['rice', 'beans', 'coffee'] },
  { section: 'inCart', itemIds: ['milk'] },
];
const HEIGHTS = { toBuy: 30, rice: 60, beans: 120, coffee: 60, inCart: 40, milk: 60 };

function buildFrames(sections) {
  let bottom = 0;
  return buildListCells(sections).map((cell) => {
    const height = HEIGHTS[cell.key];
    bottom += height;
    return { cell, top: bottom - height, height };
  });
}

test.each([
  ['short of half of the next row', 89, { section: 'toBuy', previousItemId: null }],
  ['over half of the next row', 91, { section: 'toBuy', previousItemId: 'beans' }],
  ['over the cart header', 231, { section: 'inCart', previousItemId: null }],
  ['below the last row', 900, { section: 'inCart', previousItemId: 'milk' }],
  ['above the first header', -50, { section: 'toBuy', previousItemId: null }],
])('finds the target of a row dragged %s', (_name, rowTop, expectedTarget) => {
  expect(findDropTarget(buildFrames(SECTIONS), 'rice', rowTop)).toEqual(expectedTarget);
});

test('the target stays the same once a taller row has made way', () => {
  const target = findDropTarget(buildFrames(SECTIONS), 'rice', 91);

  const previewFrames = buildFrames(previewDrop(SECTIONS, 'rice', target));

  expect(findDropTarget(previewFrames, 'rice', 91)).toEqual(target);
});

test('a row that is not mounted has no target', () => {
  expect(findDropTarget(buildFrames(SECTIONS), 'unmounted', 91)).toBeNull();
});

test('the preview keeps the section that a drag empties', () => {
  expect(previewDrop(SECTIONS, 'milk', { section: 'toBuy', previousItemId: 'rice' })).toEqual([
    { section: 'toBuy', itemIds: ['rice', 'milk', 'beans', 'coffee'] },
    { section: 'inCart', itemIds: [] },
  ]);
});
