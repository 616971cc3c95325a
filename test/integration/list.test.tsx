import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { addItem, replaceText, typePrice } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp } from '../support/renderApp';

function renderList(...items) {
  return renderSignedInApp({ prepare: ({ list }) => items.forEach(list.addItem) });
}

test('a staple of the empty list is added with one tap', async () => {
  await renderList();

  await pressButton('Add Rice');

  expect(await screen.findByRole('checkbox', { name: 'Rice' })).not.toBeChecked();
});

test('adding a product that is still to buy sums the quantities', async () => {
  await renderList({ name: 'Açúcar' });

  await addItem('acucar');

  expect(await screen.findByText('2 un')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('ticking an item puts it in the cart', async () => {
  await renderList({ name: 'Leite' }, { name: 'Café' });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Leite' }));

  expect(screen.getByText('1 of 2 in the cart')).toBeOnTheScreen();
  expect(screen.getByText('In the cart')).toBeOnTheScreen();
});

test('the price of an item in grams is per kilogram', async () => {
  await renderList({ name: 'Queijo', quantity: '500', unit: 'g' });

  await typePrice('Queijo', '40');

  expect(screen.getByText('R$ 20,00')).toBeOnTheScreen();
});

test('a row moves to the cart only after its price field loses focus', async () => {
  await renderList({ name: 'Leite' });

  await typePrice('Leite', '5,49', { skipBlur: true });
  expect(screen.getByText('R$ 5,49')).toBeOnTheScreen();
  expect(screen.queryByText('In the cart')).toBeNull();

  await fireEvent(screen.getByLabelText('Price of Leite'), 'blur');
  expect(await screen.findByText('In the cart')).toBeOnTheScreen();
});

test('hiding the keyboard lets a priced row move to the cart', async () => {
  await renderList({ name: 'Leite' });
  await typePrice('Leite', '5,49', { skipBlur: true });

  await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(screen.getByText('In the cart')).toBeOnTheScreen();
});

test('deleting the row whose price has focus updates the list', async () => {
  const { runtime } = await renderList({ name: 'Leite' });
  await typePrice('Leite', '5', { skipBlur: true });

  await act(() => runtime.list.deleteItem(runtime.list.getItems()[0].id));

  expect(screen.getByText('Your list is empty.')).toBeOnTheScreen();
});

test('the editor names an invalid quantity and keeps the item unchanged', async () => {
  const { runtime } = await renderList({ name: 'Leite' });
  await pressButton(/^Leite/);

  await replaceText('Quantity', '0');
  await pressButton('Save');

  expect(await screen.findByText('The quantity must be above zero.')).toBeOnTheScreen();
  expect(runtime.list.getItems()).toMatchObject([{ quantity: '1' }]);
});

test('Undo restores a deleted item', async () => {
  await renderList({ name: 'Leite' });
  await pressButton(/^Leite/);
  await pressButton('Delete');
  await screen.findByText('Your list is empty.');

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { name: 'Leite' })).toBeOnTheScreen();
});
