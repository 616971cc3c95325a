import { render, screen } from '@testing-library/react-native';

import { ItemPricesCard } from './ItemPricesCard';

const STORE_NAMES = ['Ipê', 'Buriti', 'Feira', 'Empório'];
const stores = STORE_NAMES.map((name) => ({ store: { id: name, name } }));

function buildPrice(storeName: string, overrides = {}) {
  return {
    storeId: storeName,
    storeName,
    unitPrice: '5.99',
    purchasedAt: '2024-03-04T15:00:00Z',
    isStale: false,
    isCheapest: false,
    ...overrides,
  };
}

async function renderCard(overrides) {
  const item = {
    name: 'Ovos',
    unit: 'un',
    packQuantity: null,
    packUnit: null,
    prices: [buildPrice('Ipê')],
    otherUnitPrices: [],
    ...overrides,
  };
  await render(<ItemPricesCard item={item} stores={stores} />);
}

test('a price in another unit names that unit and is said to be out of the totals', async () => {
  await renderCard({
    otherUnitPrices: [buildPrice('Feira', { otherUnit: 'kg', isSizeUnknown: false })],
  });

  expect(screen.getByText('per kg')).toBeOnTheScreen();
  expect(screen.getByText('Left out of the totals: the list asks for un.')).toBeOnTheScreen();
});

test('a price for a pack of unknown size says how to give the size', async () => {
  await renderCard({
    otherUnitPrices: [buildPrice('Feira', { otherUnit: 'un', isSizeUnknown: true })],
  });

  expect(screen.getByText('size not given')).toBeOnTheScreen();
  expect(screen.getByText(/Give it when you link the receipt line/)).toBeOnTheScreen();
});

test('each reason for leaving a price out of the totals is explained', async () => {
  await renderCard({
    otherUnitPrices: [
      buildPrice('Feira', { otherUnit: 'kg', isSizeUnknown: false }),
      buildPrice('Buriti', { otherUnit: 'un', isSizeUnknown: true }),
    ],
  });

  expect(screen.getByText(/the list asks for un/)).toBeOnTheScreen();
  expect(screen.getByText(/the pack size is missing/)).toBeOnTheScreen();
});

test('a store with a price in another unit is not listed as having no data', async () => {
  await renderCard({
    otherUnitPrices: [buildPrice('Feira', { otherUnit: 'kg', isSizeUnknown: false })],
  });

  expect(screen.getByText('2 other stores')).toBeOnTheScreen();
});

test('several stores without a price share one line', async () => {
  await renderCard({});

  expect(screen.getByText('3 other stores')).toBeOnTheScreen();
});

test('prices scaled to one pack size name that size', async () => {
  await renderCard({ packQuantity: '5', packUnit: 'kg' });

  expect(screen.getByRole('header')).toHaveTextContent('Ovos per 5 kg');
});
