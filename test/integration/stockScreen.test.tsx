import { screen, userEvent } from '@testing-library/react-native';

import type { StockItemInput } from '@/stores/stockActions';

import { replaceText } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderApp, renderSignedInApp, scanCode, setOnline } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

function openStock(...entries: StockItemInput[]) {
  return renderSignedInApp({
    url: '/stock',
    prepare: ({ stock }) => entries.forEach((entry) => stock.addItem(entry)),
  });
}

async function typeEntry(text: string, { submitEditing = false } = {}) {
  await userEvent.type(await screen.findByLabelText('Search or add'), text, { submitEditing });
}

test('a new account has an empty stock', async () => {
  await openStock();

  expect(await screen.findByText('Nothing in stock yet.')).toBeOnTheScreen();
});

test('a typed entry is added with its quantity', async () => {
  await openStock();

  await typeEntry('1,5 kg de açúcar', { submitEditing: true });

  expect(screen.getByText('1,5 kg')).toBeOnTheScreen();
  expect(screen.getByText('1 product at home')).toBeOnTheScreen();
});

test('typing a product that is in stock adds to it', async () => {
  await openStock({ name: 'Açúcar', quantity: '1', unit: 'kg' });

  await typeEntry('500 g acucar', { submitEditing: true });

  expect(screen.getByText('Açúcar: 1,5 kg in stock')).toBeOnTheScreen();
});

test('an entry whose unit does not convert stays in the field', async () => {
  await openStock({ name: 'Açúcar', quantity: '1', unit: 'kg' });

  await typeEntry('2 açúcar', { submitEditing: true });

  expect(screen.getByDisplayValue('2 açúcar')).toBeOnTheScreen();
  expect(screen.getByText('1 kg')).toBeOnTheScreen();
});

test('search ignores accents', async () => {
  await openStock({ name: 'Açúcar' }, { name: 'Café' });

  await typeEntry('acu');

  expect(screen.getByLabelText('Increase Açúcar')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Increase Café')).not.toBeOnTheScreen();
});

test('Return on a search with results adds nothing', async () => {
  const { runtime } = await openStock({ name: 'Açúcar' });

  await typeEntry('acu', { submitEditing: true });

  expect(runtime.stock.getItems()).toHaveLength(1);
});

test.each([
  ['un', '2', '3 un'],
  ['kg', '1', '1,5 kg'],
  ['ml', '900', '1000 ml'],
] as const)('plus steps %s from %s to %s', async (unit, quantity, expectedMeasure) => {
  await openStock({ name: 'Item', quantity, unit });

  await pressButton('Increase Item');

  expect(screen.getByText(expectedMeasure)).toBeOnTheScreen();
});

test('minus stops at zero, and the item moves to "Ran out"', async () => {
  await openStock({ name: 'Café', quantity: '0.2', unit: 'kg' });

  await pressButton('Decrease Café');

  expect(screen.getByText('0 kg')).toBeOnTheScreen();
  expect(await screen.findByText('Ran out')).toBeOnTheScreen();
});

test('an item that ran out goes on the list with one tap', async () => {
  const { runtime } = await openStock({ name: 'Café', quantity: '0', unit: 'kg' });

  await pressButton('Add Café to the list');

  expect(screen.getByText('On the list')).toBeOnTheScreen();
  expect(runtime.list.getItems()).toMatchObject([{ name: 'Café', quantity: '1', unit: 'kg' }]);
});

test('the editor changes the name and accepts a quantity of zero', async () => {
  const { runtime } = await openStock({ name: 'Cafe' });

  await pressButton('Cafe');
  await replaceText('Name', 'Café moído');
  await replaceText('Quantity', '0');
  await pressButton('Save');

  await screen.findByText('Ran out');
  expect(runtime.stock.getItems()).toMatchObject([{ name: 'Café moído', quantity: '0' }]);
});

test('Undo restores a deleted item', async () => {
  await openStock({ name: 'Café', quantity: '2' });
  await pressButton('Café');
  await pressButton('Delete');
  await screen.findByText('Nothing in stock yet.');

  await pressButton('Undo');

  expect(await screen.findByText('2 un')).toBeOnTheScreen();
});

test('an offline edit survives a restart', async () => {
  const { device, quit } = await openStock({ name: 'Café' });
  await setOnline(device, false);
  await pressButton('Increase Café');
  await quit();

  await renderApp({ url: '/stock', device });

  expect(await screen.findByText('2 un')).toBeOnTheScreen();
});

test('a scanned product is added with its barcode', async () => {
  const { runtime } = await openStock();

  await pressButton('Scan into stock');
  await scanCode(SAMPLE_BARCODES.rice);

  await screen.findByText('Arroz branco tipo 1 is in stock');
  expect(runtime.stock.getItems()).toMatchObject([{ barcode: SAMPLE_BARCODES.rice }]);
});

test('the Product sheet says how many the shopper has', async () => {
  await renderSignedInApp({
    url: `/product/${SAMPLE_BARCODES.rice}`,
    prepare: ({ stock }) =>
      stock.addItem({ name: 'Arroz', barcode: SAMPLE_BARCODES.rice, quantity: '2' }),
  });

  expect(await screen.findByText('you have 2')).toBeOnTheScreen();
});
