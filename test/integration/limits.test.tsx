import { act, screen } from '@testing-library/react-native';

import { addItem, replaceText } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, scanCode } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { seedAccount } from '../support/seedAccount';

const LIST_FULL = /limit of 500 items/;
const STORE_LABEL = '2012345001235';

const buildItems = (count) =>
  Array.from({ length: count }, (_, index) => ({ name: `Item ${index}` }));

function renderFullList(options = {}) {
  return renderSignedInApp({ ...options, prepare: ({ list }) => list.addItems(buildItems(500)) });
}

describe('a full list', () => {
  test('refuses a scanned product', async () => {
    await renderFullList({ url: '/scanner?mode=list' });

    await scanCode(SAMPLE_BARCODES.glutenTag);

    expect(await screen.findByText(LIST_FULL)).toBeOnTheScreen();
  });

  test('keeps the name that was typed for a scan', async () => {
    await renderFullList({ url: `/product/${STORE_LABEL}` });
    await pressButton('Add to list');
    await replaceText('Product name', 'Queijo');

    await pressButton('Add');

    expect(await screen.findByText(LIST_FULL)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Queijo')).toBeOnTheScreen();
  });

  test('says what a repeated purchase left out', async () => {
    const { email, purchaseIds } = await seedAccount({ purchases: [{ daysAgo: 1 }] });
    await renderFullList({ email, url: `/purchase/${purchaseIds[0]}` });

    await pressButton('Repeat on list');

    expect(screen.getByText('1 item was left out')).toBeOnTheScreen();
    expect(screen.getByText(LIST_FULL)).toBeOnTheScreen();
  });

  test('refuses an Undo and keeps offering it', async () => {
    const { runtime } = await renderFullList();
    await pressButton(/^Item 0/);
    await pressButton('Delete');
    await act(() => runtime.list.addItem({ name: 'Sal' }));

    await pressButton('Undo');

    expect(screen.getByText(LIST_FULL)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

test.each([
  ['100000 arroz', 'The largest quantity is 99.999.'],
  ['1,23456 kg de tomate', 'Use up to four decimal places.'],
  ['2 sal', /over the limit of 99.999/],
])('"%s" stays in the add field with the limit', async (text, expectedMessage) => {
  await renderSignedInApp({
    prepare: ({ list }) => list.addItem({ name: 'Sal', quantity: '99998' }),
  });

  await addItem(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('New item')).toHaveDisplayValue(text);
});

test('the stock stepper names the largest quantity', async () => {
  await renderSignedInApp({
    url: '/stock',
    prepare: ({ stock }) => stock.addItem({ name: 'Sal', quantity: '99999' }),
  });

  await pressButton(/^Increase/);

  expect(screen.getByText('The largest quantity is 99.999.')).toBeOnTheScreen();
});

test('the item editor names the longest name', async () => {
  await renderSignedInApp({ prepare: ({ list }) => list.addItem({ name: 'Sal' }) });
  await pressButton(/^Sal/);

  await replaceText('Name', 'a'.repeat(121));
  await pressButton('Save');

  expect(await screen.findByText('A name can have up to 120 characters.')).toBeOnTheScreen();
});

test.each([
  [0, 'a'.repeat(61), 'Use up to 60 characters.'],
  [200, 'Mercado Ipê', /limit of 200 stores/],
])(
  'with %i stores, a refused new store keeps its name',
  async (storeCount, name, expectedMessage) => {
    await renderSignedInApp({
      url: '/checkout',
      prepare: ({ list, stores }) => {
        list.addItem({ name: 'Sal', pricePaid: '2.00' });
        buildItems(storeCount).forEach(stores.createStore);
      },
    });
    await pressButton('New store');

    await replaceText('Store name', name);
    await pressButton('Save store');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Store name')).toHaveDisplayValue(name);
  },
);
