import { act, renderHook } from '@testing-library/react-native';

import { useHiddenItemIds } from './useHiddenItemIds';

const buildSections = (toBuy, inCart = []) => [
  { section: 'toBuy', itemIds: toBuy },
  { section: 'inCart', itemIds: inCart },
];

function renderWindow(sections) {
  return renderHook((props) => useHiddenItemIds(props, 2), { initialProps: sections });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tick mounts the next row only after a delay', async () => {
  const { result, rerender } = await renderWindow(buildSections(['rice', 'beans', 'milk']));

  await rerender(buildSections(['beans', 'milk'], ['rice']));
  expect([...result.current]).toEqual(['milk']);

  await act(() => jest.advanceTimersByTime(1_000));
  expect([...result.current]).toEqual(['rice']);
});

test('a deletion mounts the next row at once', async () => {
  const { result, rerender } = await renderWindow(buildSections(['rice', 'beans', 'milk']));

  await rerender(buildSections(['beans', 'milk']));

  expect(result.current.size).toBe(0);
});
