import { act, fireEvent, screen } from '@testing-library/react-native';

import { describeItem } from '@/components/features/list/describeItem';
import { RowFrame } from '@/components/ui/rows/RowFrame';

import { scrollListToCell } from '../support/listLayout';
import { typePrice } from '../support/listSteps';
import { renderSignedInApp } from '../support/renderApp';

// A row describes its item once per render, so the calls record which rows rendered.
jest.mock('@/components/features/list/describeItem', () => ({
  describeItem: jest.fn(jest.requireActual('@/components/features/list/describeItem').describeItem),
}));
jest.mock('@/components/ui/rows/RowFrame', () => ({
  RowFrame: jest.fn(jest.requireActual('@/components/ui/rows/RowFrame').RowFrame),
}));

const ITEMS = Array.from({ length: 300 }, (_, index) => ({ name: `Item ${index + 1}` }));

async function renderList(itemCount = ITEMS.length) {
  const items = ITEMS.slice(0, itemCount);
  const app = await renderSignedInApp({ prepare: ({ list }) => list.addItems(items) });
  await screen.findByRole('checkbox', { name: 'Item 1' });
  await act(() => app.runtime.syncNow());
  jest.mocked(describeItem).mockClear();
  jest.mocked(RowFrame).mockClear();
  return app;
}

function getRenderedRowNames() {
  return [...new Set(jest.mocked(describeItem).mock.calls.map(([item]) => item.name))];
}

test('a long list mounts only the rows near the screen', async () => {
  await renderList();

  await scrollListToCell(60);

  expect(screen.getByText('Item 60')).toBeOnTheScreen();
  expect(screen.queryByText('Item 30')).toBeNull();
  expect(screen.queryByText('Item 90')).toBeNull();
});

test('a row stays mounted off screen while its price has focus', async () => {
  await renderList();
  await scrollListToCell(20);
  await fireEvent(screen.getByLabelText('Price of Item 20'), 'focusCapture');

  await scrollListToCell(60);

  expect(screen.getByLabelText('Price of Item 20')).toBeOnTheScreen();
});

test('with 300 items, a tick renders only the row that takes the free position', async () => {
  await renderList();

  await fireEvent.press(screen.getByLabelText('Item 2'));

  expect(screen.getByText('1 of 300 in the cart')).toBeOnTheScreen();
  expect(getRenderedRowNames()).toEqual(['Item 12']);
});

test('a tick re-renders only that row, when it stays on screen', async () => {
  await renderList(5);

  await fireEvent.press(screen.getByLabelText('Item 2'));

  expect(getRenderedRowNames()).toEqual(['Item 2']);
});

test('a tick does not re-render the frames of the rows that it shifts', async () => {
  await renderList(5);

  await fireEvent.press(screen.getByLabelText('Item 2'));

  expect(RowFrame).toHaveBeenCalledTimes(1);
});

test('with 300 items, a price keystroke re-renders that row only', async () => {
  await renderList();

  await typePrice('Item 2', '5,49', { skipBlur: true });

  expect(screen.getByText('R$ 5,49')).toBeOnTheScreen();
  expect(getRenderedRowNames()).toEqual(['Item 2']);
});

test("the server's reply to an edit re-renders no other row", async () => {
  const { runtime } = await renderList();
  await typePrice('Item 2', '5', { skipBlur: true });

  await act(() => runtime.syncNow());

  expect(getRenderedRowNames()).toEqual(['Item 2']);
});
