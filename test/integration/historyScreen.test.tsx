import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { pressButton } from '../support/pressButton';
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
  await renderSignedInApp({ email, url: `/history${query}` });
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
