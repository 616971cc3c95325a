import { screen } from '@testing-library/react-native';

import { pullToRefresh } from '../support/pullToRefresh';
import { renderSignedInApp, setOnline } from '../support/renderApp';
import { seedProPrices } from '../support/seedProPrices';

async function openComparison(prices, { names = ['Arroz', 'Café'], daysAgoByStore = {} } = {}) {
  const { email } = await seedProPrices(prices, daysAgoByStore);
  return renderSignedInApp({
    email,
    url: '/comparison',
    prepare: ({ list }) => list.addItems(names.map((name) => ({ name }))),
  });
}

test('stores are ranked on the items that they have in common', async () => {
  await openComparison({ Ipê: { Arroz: '20.00', Café: '18.00' }, Buriti: { Arroz: '25.00' } });

  expect(await screen.findByText('R$ 5,00 less on the one item in common')).toBeOnTheScreen();
  expect(screen.getByText('no data')).toBeOnTheScreen();
});

test("a store's full total is stated only when it covers more than the items in common", async () => {
  await openComparison({ Ipê: { Arroz: '20.00', Café: '18.00' }, Buriti: { Arroz: '25.00' } });

  expect(await screen.findByText('R$ 38,00 for 2 of 2 items')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 items')).toBeOnTheScreen();
});

test('the saving from splitting the list between stores is shown', async () => {
  await openComparison({
    Ipê: { Arroz: '20.00', Café: '18.00' },
    Buriti: { Arroz: '25.00', Café: '16.50' },
  });

  expect(await screen.findByText('Save another R$ 1,50')).toBeOnTheScreen();
});

test('equal totals are called a tie', async () => {
  await openComparison({ Ipê: { Arroz: '20.00' }, Buriti: { Arroz: '20.00' } });

  expect(await screen.findByText('A tie for this list')).toBeOnTheScreen();
});

test('a price over 90 days old is marked', async () => {
  await openComparison(
    { Ipê: { Arroz: '20.00' }, Buriti: { Arroz: '15.00' } },
    { daysAgoByStore: { Buriti: 200 } },
  );

  expect(await screen.findByText('old')).toBeOnTheScreen();
});

test('pulling down offline keeps the comparison and says that it is the saved one', async () => {
  const { device } = await openComparison({ Ipê: { Arroz: '20.00' }, Buriti: { Arroz: '25.00' } });
  await screen.findByText('Cheapest for this list');
  await setOnline(device, false);

  await pullToRefresh();

  expect(await screen.findByText('Showing the last saved comparison')).toBeOnTheScreen();
  expect(screen.getByText('Cheapest for this list')).toBeOnTheScreen();
});

test.each([
  ['Your prices are missing', {}, ['Arroz']],
  ['Nothing to compare yet', { Ipê: { Arroz: '20.00' } }, []],
  ['Only one store has prices', { Ipê: { Arroz: '20.00' } }, ['Arroz']],
  ['No items in common', { Ipê: { Arroz: '20.00' }, Buriti: { Café: '9.00' } }, ['Arroz', 'Café']],
])('without a ranking the screen says "%s"', async (expectedTitle, prices, names) => {
  await openComparison(prices, { names });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
