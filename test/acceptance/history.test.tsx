import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../support/renderApp';
import { seedAccount } from '../support/seedAccount';

test('check 9: a free user sees the 30-day purchase but not the 120-day one, with a Pro banner', async () => {
  const { email } = await seedAccount({
    purchases: [
      { daysAgo: 30, storeName: 'Mercado Recente' },
      { daysAgo: 120, storeName: 'Mercado Antigo' },
    ],
  });

  await renderSignedInApp({ email, url: '/history' });

  expect(await screen.findByText('Mercado Recente')).toBeOnTheScreen();
  expect(screen.queryByText('Mercado Antigo')).toBeNull();
  expect(screen.getByText('1 older purchase is saved. Subscribe to Pro.')).toBeOnTheScreen();
});
