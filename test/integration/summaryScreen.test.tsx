import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { createFakeDevice } from '../support/fakeDevice';
import { pressButton } from '../support/pressButton';
import { pullToRefresh } from '../support/pullToRefresh';
import { renderSignedInApp } from '../support/renderApp';
import { seedAccount, type SeedPurchase } from '../support/seedAccount';

const PURCHASES: SeedPurchase[] = [
  {
    daysAgo: 0,
    storeName: 'Mercado Ipê',
    items: [
      { name: 'Arroz', pricePaid: '30.00' },
      { name: 'Detergente', pricePaid: '5.00' },
    ],
  },
  { daysAgo: 120, storeName: 'Atacado Sol', items: [{ name: 'Picanha', pricePaid: '65.00' }] },
  { daysAgo: 400, storeName: 'Atacado Sol', items: [{ name: 'Picanha', pricePaid: '59.00' }] },
];

async function openSummary(purchases = PURCHASES) {
  const { email } = await seedAccount({
    purchases,
    proExpiresAt: addDays(new Date(), 1),
  });
  return renderSignedInApp({ url: '/summary', email });
}

test('totals the last 12 months and leaves older purchases out', async () => {
  await openSummary();

  expect(await screen.findByText('R$ 100,00')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\w+ \d{4}: R\$/)).toHaveLength(12);
});

test('an average of fewer than 12 months names its first month', async () => {
  await openSummary();

  const firstMonth = format(addDays(new Date(), -120), 'MMMM');
  expect(await screen.findByText(new RegExp(`on average since ${firstMonth}$`))).toBeOnTheScreen();
});

test("a month's bar opens History on that month", async () => {
  await openSummary();
  const bar = await screen.findByRole('button', { name: /^\w+ \d{4}: R\$.65,00/ });
  // Jest lays nothing out, and the chart is drawn only once it has a width.
  await fireEvent(bar, 'layout', { nativeEvent: { layout: { width: 320 } } });

  await userEvent.press(bar);

  expect(await screen.findByText(/ · R\$ 65,00$/)).toBeOnTheScreen();
  expect(screen.queryByText('Mercado Ipê')).not.toBeOnTheScreen();
});

test("a category's bar opens History with the same amount", async () => {
  await openSummary();

  await pressButton(/^Cleaning/);

  expect(await screen.findByText(/ · R\$ 5,00$/)).toBeOnTheScreen();
  expect(screen.queryByText('Atacado Sol')).not.toBeOnTheScreen();
});

test("a store's bar opens History for the summary's period", async () => {
  await openSummary();

  await pressButton(/^Atacado Sol/);

  expect(await screen.findByText(/ · R\$ 65,00$/)).toBeOnTheScreen();
  expect(screen.queryByText('R$ 59,00')).not.toBeOnTheScreen();
});

test('pulling down counts a purchase that no live update announced', async () => {
  const { email, device } = await openSummary();
  await screen.findByText('R$ 100,00');
  await act(() => device.background());
  await seedAccount({ email, purchases: [{ daysAgo: 0 }] });

  await pullToRefresh();

  expect(await screen.findByText('R$ 110,00')).toBeOnTheScreen();
});

test.each(['/summary', '/comparison'])(
  '%s locks when Pro has expired on the server but not by the phone clock',
  async (url) => {
    const { email } = await seedAccount({ proExpiresAt: addDays(new Date(), -1) });
    const device = createFakeDevice();
    device.services.getTimeMs = () => addDays(new Date(), -2).getTime();

    await renderSignedInApp({ url, email, device });

    expect(await screen.findByText('Your subscription has ended')).toBeOnTheScreen();
  },
);

test('a shopper with no purchases is told how to start', async () => {
  await openSummary([]);

  expect(await screen.findByText('No purchases in the last 12 months')).toBeOnTheScreen();
});
