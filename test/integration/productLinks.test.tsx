import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { replaceText } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, scanCode, setOnline } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { SAMPLE_RECEIPTS } from '../support/sampleReceipts';
import { saveReceipt } from '../support/saveReceipt';

async function openReceipt({ qrCode = SAMPLE_RECEIPTS.valid, stockNames = [] } = {}) {
  let purchaseId;
  const app = await renderSignedInApp({
    prepare: async (runtime) => {
      stockNames.forEach((name) => runtime.stock.addItem({ name }));
      purchaseId = await saveReceipt(runtime, qrCode);
    },
  });
  await screen.findByText('My list');
  await act(() => router.push(`/purchase/${purchaseId}`));
  await screen.findByText('Total paid');
  return app;
}

async function pickTypedName(description, name) {
  await pressButton(new RegExp(`^${description}`));
  await replaceText('Search or type a name', name);
  await pressButton(`Use “${name}”`);
}

test('a discount is shown under the lines', async () => {
  await openReceipt({ qrCode: SAMPLE_RECEIPTS.discounted });

  expect(screen.getByText('− R$ 3,30')).toBeOnTheScreen();
});

test('one tap accepts a suggestion, and the printed description stays', async () => {
  await openReceipt({ stockNames: ['Tomate'] });

  await pressButton('Link to Tomate');

  expect(
    await screen.findByRole('button', { name: /^TOMATE SALADA KG.*Tomate/ }),
  ).toBeOnTheScreen();
});

test('an accepted suggestion shows before the server answers', async () => {
  await openReceipt({ stockNames: ['Tomate'] });

  await fireEvent.press(screen.getByRole('button', { name: 'Link to Tomate' }));

  expect(screen.queryByText('1 item linked')).toBeNull();
  expect(screen.getByRole('button', { name: /^TOMATE SALADA KG.*Tomate/ })).toBeOnTheScreen();
  await screen.findByText('1 item linked');
});

test('a suggestion comes back when it could not be saved', async () => {
  const { device } = await openReceipt({ stockNames: ['Tomate'] });
  await setOnline(device, false);

  await pressButton('Link to Tomate');

  expect(await screen.findByText(/connection/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link to Tomate' })).toBeOnTheScreen();
});

test('all suggestions are accepted at once', async () => {
  await openReceipt({ stockNames: ['Tomate', 'Arroz'] });

  await pressButton(/^Accept all 2 suggestions/);

  expect(await screen.findByText('2 items linked')).toBeOnTheScreen();
});

test('a link can state a pack size', async () => {
  await openReceipt();
  await pickTypedName('OVO BCO', 'Ovos');

  await userEvent.press(screen.getByRole('switch'));
  await replaceText('Quantity', '30');
  await pressButton('Link');

  expect(await screen.findByText('Ovos · 30 un')).toBeOnTheScreen();
});

test('a link in progress does not offer to track the printed line in stock', async () => {
  await openReceipt();

  await pickTypedName('OVO BCO', 'Ovos');

  expect(screen.queryByRole('button', { name: /^Track in stock/ })).toBeNull();
});

test('a scanned barcode links the line to that product', async () => {
  await openReceipt();
  await pressButton(/^OVO BCO/);
  await pressButton('Scan the barcode');

  await scanCode(SAMPLE_BARCODES.glutenTag);
  await screen.findByText('Biscoito recheado de chocolate');
  await pressButton('Link');

  expect(await screen.findByRole('button', { name: /^OVO BCO.*Biscoito/ })).toBeOnTheScreen();
});

test('a link can be removed', async () => {
  await openReceipt();
  await pickTypedName('OVO BCO', 'Ovos');
  await pressButton('Link');
  await pressButton(/^OVO BCO.*Ovos/);

  await pressButton('Remove link');

  await waitFor(() => expect(screen.queryByText('Ovos')).toBeNull());
  expect(screen.getByText('Link removed')).toBeOnTheScreen();
});

test('offline, the sheet stays open and says why', async () => {
  const { device } = await openReceipt();
  await pickTypedName('OVO BCO', 'Ovos');
  await setOnline(device, false);

  await pressButton('Link');

  expect(await screen.findByText(/connection/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link' })).toBeOnTheScreen();
});
