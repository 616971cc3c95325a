import { renderHook } from '@testing-library/react-native';

import { useHiddenItemIds } from './useHiddenItemIds';

const ITEM_IDS = Array.from({ length: 60 }, (_, index) => `item${index}`);

function buildProps({ tickedCount = 0, scrollCount = 0, itemIds = ITEM_IDS } = {}) {
  const sections = [
    { section: 'toBuy', itemIds: itemIds.slice(tickedCount) },
    { section: 'inCart', itemIds: itemIds.slice(0, tickedCount) },
  ];
  return { sections, rowWindow: { maxRowCount: 30, scrollCount } };
}

test.each([
  ['stays hidden after a tick', { tickedCount: 1 }, true],
  ['is mounted when the shopper scrolls after a tick', { tickedCount: 1, scrollCount: 1 }, false],
  ['is mounted when ticks bring it onto the first screen', { tickedCount: 19 }, false],
  ['is mounted after a deletion', { itemIds: ITEM_IDS.slice(1) }, false],
])('the 31st row %s', async (_name, change, isHidden) => {
  const { result, rerender } = await renderHook(
    ({ sections, rowWindow }) => useHiddenItemIds(sections, rowWindow),
    { initialProps: buildProps() },
  );

  await rerender(buildProps(change));

  expect(result.current.has('item30')).toBe(isHidden);
});
