import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/pressButton';
import { renderSignedInApp } from '../support/renderApp';

async function openGroupedList() {
  await renderSignedInApp({
    prepare: ({ list }) => list.addItems([{ name: 'Detergente' }, { name: 'Tomate' }]),
  });
  await pressButton('List options');
  await fireEvent.press(screen.getByRole('switch', { name: /Group by aisle/ }));
  await pressButton('Close');
}

test('grouping replaces "To buy" with the aisles, in store order', async () => {
  await openGroupedList();

  const headers = await screen.findAllByText(/^(To buy|Cleaning|Fruit and vegetables)$/);

  expect(headers.map((header) => header.children[0])).toEqual(['Fruit and vegetables', 'Cleaning']);
});

test('an aisle disappears when its last item goes in the cart', async () => {
  await openGroupedList();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Tomate' }));

  expect(screen.queryByText('Fruit and vegetables')).toBeNull();
  expect(screen.getByText('In the cart')).toBeOnTheScreen();
});

test('a screen reader is offered no move, since the aisles decide the order', async () => {
  await openGroupedList();

  const { accessibilityActions } = screen.getByRole('button', { name: /^Tomate/ }).props;

  expect(accessibilityActions).toMatchObject([{ name: 'delete' }]);
});
