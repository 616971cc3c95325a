import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { pressButton } from '../support/pressButton';
import { pullToRefresh } from '../support/pullToRefresh';
import { renderSignedInApp } from '../support/renderApp';
import { seedAccount } from '../support/seedAccount';

async function openHistory(query = '') {
  const { email } = await seedAccount({
    purchases: [
      { daysAgo: 1, storeName: 'Feira', items: [{ name: 'Tomate', pricePaid: '8.00' }] },
      { daysAgo: 20, storeName: 'Atacado', items: [{ name: 'Carne', pricePaid: '120.00' }] },
      { daysAgo: 60, storeName: 'Padaria', items: [{ name: 'Bolo', pricePaid: '35.00' }] },
    ],
  });
  return renderSignedInApp({ email, url: `/history${query}` });
}

async function expectStores(expectedNames: string[]) {
  await waitFor(() => {
    const rows = screen.queryAllByRole('button', { name: /1 item/ });
    expect(rows).toHaveLength(expectedNames.length);
    expectedNames.forEach((name, index) =>
      expect(rows[index]).toHaveTextContent(name, { exact: false }),
    );
  });
}

test('purchases are listed newest first', async () => {
  await openHistory();

  await expectStores(['Feira', 'Atacado', 'Padaria']);
});

test('the store filter takes several stores', async () => {
  await openHistory();

  await pressButton('Stores');
  await fireEvent.press(screen.getByRole('checkbox', { name: /Feira/ }));
  await fireEvent.press(screen.getByRole('checkbox', { name: /Padaria/ }));
  await pressButton('Apply');

  await expectStores(['Feira', 'Padaria']);
});

test('a period preset applies in one tap', async () => {
  await openHistory();

  await pressButton('Period');
  await fireEvent.press(screen.getByText('Last 7 days'));

  await expectStores(['Feira']);
});

test('a custom date range includes its first and last day', async () => {
  const { email } = await seedAccount({
    proExpiresAt: addDays(new Date(), 1),
    purchases: [
      { purchasedAt: '2024-02-27T23:30:00-04:00', storeName: 'Feira' },
      { purchasedAt: '2024-02-28T00:30:00-04:00', storeName: 'Atacado' },
      { purchasedAt: '2024-03-02T23:30:00-04:00', storeName: 'Padaria' },
      { purchasedAt: '2024-03-03T00:30:00-04:00', storeName: 'Empório' },
    ],
  });
  await renderSignedInApp({ email, url: '/history?from=2024-02-01&to=2024-02-10' });

  await pressButton(/^Period/);
  await pressButton('Choose dates');
  await pressButton(/February 28,/);
  await pressButton('Next month');
  await pressButton(/March 2,/);
  await pressButton('Apply');

  await expectStores(['Padaria', 'Atacado']);
});

test.each([
  ['?from=2024-02-05&to=2024-03-02', 'Feb 5 – Mar 2, 2024'],
  ['?from=2023-12-20&to=2024-01-05', 'Dec 20, 2023 – Jan 5, 2024'],
])('the period %s is labelled %s', async (query, expectedLabel) => {
  await renderSignedInApp({ url: `/history${query}` });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('pulling down shows a purchase that no live update announced', async () => {
  const { email, device } = await openHistory();
  await expectStores(['Feira', 'Atacado', 'Padaria']);
  await act(() => device.background());
  await seedAccount({ email, purchases: [{ daysAgo: 0, storeName: 'Empório' }] });

  await pullToRefresh();

  expect(await screen.findByText('Empório')).toBeOnTheScreen();
});

test('the amount filter includes both limits', async () => {
  await openHistory();

  await pressButton('Amount');
  await fireEvent.changeText(screen.getByLabelText('Minimum'), '35');
  await fireEvent.changeText(screen.getByLabelText('Maximum'), '120');
  await pressButton('Apply');

  await expectStores(['Atacado', 'Padaria']);
});

test('a maximum below the minimum is reported beside the field', async () => {
  await openHistory('?minTotal=50.00');

  await pressButton(/^Amount/);
  await fireEvent.changeText(screen.getByLabelText('Maximum'), '10');
  await pressButton('Apply');

  expect(await screen.findByText('The maximum cannot be below the minimum.')).toBeOnTheScreen();
});

test('filters that match nothing can be cleared', async () => {
  await openHistory('?minTotal=500.00');
  await screen.findByText('No purchases match these filters');

  await pressButton('Clear filters');

  await expectStores(['Feira', 'Atacado', 'Padaria']);
});

test('a category filter shows the share of each purchase in that category', async () => {
  const items = [
    { name: 'Tomate', pricePaid: '8.00' },
    { name: 'Detergente', pricePaid: '3.00' },
  ];
  const { email } = await seedAccount({
    proExpiresAt: addDays(new Date(), 1),
    purchases: [{ daysAgo: 1, items }],
  });

  await renderSignedInApp({ email, url: '/history?category=produce' });

  expect(
    await screen.findByRole('button', { name: /total R\$\s11,00.*R\$\s8,00/ }),
  ).toBeOnTheScreen();
});

test('malformed filters in a link are ignored', async () => {
  await openHistory('?from=yesterday&storeIds=1,2&minTotal=-1');

  await expectStores(['Feira', 'Atacado', 'Padaria']);
});

test('filters survive a visit to another tab', async () => {
  await openHistory('?minTotal=100.00');

  await fireEvent.press(await screen.findByRole('tab', { name: 'Account' }));
  await fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  await expectStores(['Atacado']);
});
