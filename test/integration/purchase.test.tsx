import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startSignedInPhone } from '../support/phones';
import { finishPurchase } from '../support/phoneSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, setOnline } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { seedAccount } from '../support/seedAccount';

const MILK = { name: 'Leite', quantity: '3', pricePaid: '2.00' };

/** Buys the milk, with `stock` at home beforehand, and opens the purchase. */
async function openPurchase({ stock = [], toBuy = [] } = {}) {
  let purchaseId;
  const app = await renderSignedInApp({
    prepare: (runtime) => {
      stock.forEach(runtime.stock.addItem);
      runtime.list.addItem(MILK);
      const { storeId } = runtime.stores.createStore({ name: 'Mercado Ipê' });
      ({ purchaseId } = runtime.checkout.finishPurchase(storeId));
      runtime.list.addItems(toBuy);
    },
  });
  await screen.findByText('My list');
  await act(() => router.push(`/purchase/${purchaseId}`));
  await screen.findByText('Total paid');
  return app.runtime;
}

test('an item says what it added to stock', async () => {
  await openPurchase({ stock: [{ name: 'Leite' }] });

  expect(screen.getByText('stock +3')).toBeOnTheScreen();
});

test('an item says when its unit did not convert', async () => {
  await openPurchase({ stock: [{ name: 'Leite', unit: 'l' }] });

  expect(screen.getByText('stock: other unit')).toBeOnTheScreen();
});

test("an item that was bought under a provisional name shows its product's name", async () => {
  const { rice } = SAMPLE_BARCODES;
  const items = [{ name: `Produto ${rice}`, barcode: rice, pricePaid: '5.00' }];
  const { email, purchaseIds } = await seedAccount({ purchases: [{ daysAgo: 1, items }] });

  await renderSignedInApp({ email, url: `/purchase/${purchaseIds[0]}` });

  expect(await screen.findByText('Arroz branco tipo 1')).toBeOnTheScreen();
});

test('repeating sums quantities and copies no price', async () => {
  const runtime = await openPurchase({ toBuy: [{ name: 'leite' }] });

  await pressButton('Repeat on list');

  expect(screen.getByText('1 item added to the list')).toBeOnTheScreen();
  expect(runtime.list.getItems()).toMatchObject([{ quantity: '4', pricePaid: null }]);
});

test('repeating a long purchase lists its first items and counts the rest', async () => {
  const items = Array.from({ length: 25 }, (_, index) => ({ ...MILK, name: `Item ${index}` }));
  const { email, purchaseIds } = await seedAccount({ purchases: [{ daysAgo: 1, items }] });
  await renderSignedInApp({ email, url: `/purchase/${purchaseIds[0]}` });

  await pressButton('Repeat on list');

  expect(screen.getByText('and 5 more items')).toBeOnTheScreen();
});

test('Undo takes a repeated purchase off the list', async () => {
  const runtime = await openPurchase();
  await pressButton('Repeat on list');

  await pressButton('Undo');

  expect(runtime.list.getItems()).toEqual([]);
});

test('tracking an item starts its stock at the bought quantity', async () => {
  const runtime = await openPurchase();

  await pressButton(/^Leite/);
  await pressButton(/^Track in stock/);

  expect(runtime.stock.getItems()).toMatchObject([{ name: 'Leite', quantity: '3' }]);
});

test.each([
  ['takes its stock back', false, '1'],
  ['can leave its stock', true, '4'],
])('deleting a purchase %s', async (_name, keepsStock, expectedQuantity) => {
  const runtime = await openPurchase({ stock: [{ name: 'Leite' }] });
  await pressButton('Delete purchase');
  if (keepsStock) await userEvent.press(screen.getByRole('switch'));

  await pressButton('Delete');
  await act(() => runtime.syncNow());

  expect(screen.getByText('Purchase deleted')).toBeOnTheScreen();
  expect(runtime.stock.getItems()).toMatchObject([{ quantity: expectedQuantity }]);
});

test('a purchase says how many of its items another phone had already bought', async () => {
  const { email, device, runtime } = await renderSignedInApp({
    url: '/checkout',
    prepare: ({ list, stores }) => {
      list.addItem(MILK);
      stores.createStore({ name: 'Mercado Ipê' });
    },
  });
  await setOnline(device, false);
  const otherPhone = await startSignedInPhone(email);
  finishPurchase(otherPhone);
  await otherPhone.syncNow();
  await act(() => runtime.list.addItem({ name: 'Café', pricePaid: '18.90' }));
  await pressButton('Finish');

  await setOnline(device, true);

  expect(await screen.findByText('1 item was left out')).toBeOnTheScreen();
});

test('a free user cannot open a purchase from 120 days ago', async () => {
  const { email, purchaseIds } = await seedAccount({ purchases: [{ daysAgo: 120 }] });

  await renderSignedInApp({ email, url: `/purchase/${purchaseIds[0]}` });

  expect(await screen.findByText('Purchase unavailable')).toBeOnTheScreen();
});
