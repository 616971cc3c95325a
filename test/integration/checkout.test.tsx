// Gives FlashList a viewport and row heights, which Jest does not lay out.
import '@shopify/flash-list/jestSetup';

import { act, screen } from '@testing-library/react-native';

import { typePrice } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, setOnline } from '../support/renderApp';

const PRICED_ITEM = { name: 'Leite', quantity: '3', pricePaid: '2.00' };
const UNPRICED_ITEM = { name: 'Sal', inCart: true };

async function openCheckout(items, storeNames = ['Mercado Ipê']) {
  const app = await renderSignedInApp({
    prepare: ({ list, stores }) => {
      items.forEach(list.addItem);
      storeNames.forEach((name) => stores.createStore({ name }));
    },
  });
  await pressButton('Check out');
  return app;
}

test('an empty cart explains what to do', async () => {
  await openCheckout([{ name: 'Leite' }]);

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

test('Checkout opens the receipt scanner', async () => {
  await openCheckout([PRICED_ITEM]);

  await pressButton(/^Import receipt/);

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('finishing needs a store', async () => {
  await openCheckout([PRICED_ITEM], ['Mercado Ipê', 'Atacado Buriti']);

  await pressButton('Finish');

  expect(await screen.findByText('Choose the store to finish.')).toBeOnTheScreen();
});

test('finishing needs one priced item', async () => {
  await openCheckout([UNPRICED_ITEM]);

  await pressButton('Finish');

  expect(await screen.findByText('Enter the price of at least one item.')).toBeOnTheScreen();
});

test('a new store needs a name', async () => {
  await openCheckout([PRICED_ITEM], []);

  await pressButton('New store');
  await pressButton('Save store');

  expect(await screen.findByText('Type the name of the store.')).toBeOnTheScreen();
});

test('an unpriced item can be priced at checkout', async () => {
  await openCheckout([PRICED_ITEM, UNPRICED_ITEM]);
  await screen.findByText('1 item has no price');

  await typePrice('Sal', '3,25');

  expect(screen.getByText('R$ 9,25')).toBeOnTheScreen();
  expect(screen.queryByText('1 item has no price')).toBeNull();
});

test('an item left unpriced is saved without a price', async () => {
  await openCheckout([PRICED_ITEM, UNPRICED_ITEM]);

  await pressButton('Finish');

  expect(await screen.findByText('No price')).toBeOnTheScreen();
});

test('finishing keeps only the items still to buy on the list', async () => {
  await openCheckout([PRICED_ITEM, { name: 'Café' }]);

  await pressButton('Finish');
  await screen.findByText('Total paid');
  await pressButton('Back');

  expect(await screen.findByRole('checkbox', { name: 'Café' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Leite' })).toBeNull();
});

test('a purchase finished offline shows as pending', async () => {
  const { device } = await openCheckout([PRICED_ITEM]);
  await setOnline(device, false);

  await pressButton('Finish');

  expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
});

test('a long cart mounts only its first rows', async () => {
  const items = Array.from({ length: 100 }, (_, index) => ({
    ...PRICED_ITEM,
    name: `Item ${index}`,
  }));

  await openCheckout(items);

  expect(await screen.findByText('100 items')).toBeOnTheScreen();
  expect(screen.getAllByText('3 un × R$ 2,00').length).toBeLessThan(30);
});

test('a long stock update is cut short, with a count of the rest', async () => {
  const items = Array.from({ length: 10 }, (_, index) => ({
    ...PRICED_ITEM,
    name: `Item ${index}`,
  }));
  const { runtime } = await openCheckout(items);

  await act(() => items.forEach(({ name }) => runtime.stock.addItem({ name })));

  expect(await screen.findByText(/Item 7: from 1 to 4\sand 2 more items$/)).toBeOnTheScreen();
});

test.each([
  ['un', 'Leite: from 1 to 4'],
  ['l', 'Leite: bought in un, but stocked in L'],
])('checkout previews the update of stock kept in %s', async (unit, expectedText) => {
  const { runtime } = await openCheckout([PRICED_ITEM]);

  await act(() => runtime.stock.addItem({ name: 'Leite', unit }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
