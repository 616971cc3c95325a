import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { replaceText } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { countPurchases } from '../support/receiptSteps';
import { renderSignedInApp } from '../support/renderApp';
import { seedAccount } from '../support/seedAccount';

test('check 12: deleting the account returns to Welcome, and signing in again is empty', async () => {
  const { email } = await seedAccount({ preset: 'free' });
  const { device, quit } = await renderSignedInApp({ email, url: '/account' });

  await pressButton('Delete account');
  await replaceText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete forever');
  expect(await screen.findByRole('button', { name: 'Sign in with e-mail' })).toBeOnTheScreen();
  await quit();

  const app = await renderSignedInApp({ email, device });
  expect(await screen.findByText('Your list is empty.')).toBeOnTheScreen();
  await act(() => router.navigate('/stock'));
  expect(await screen.findByText('Nothing in stock yet.')).toBeOnTheScreen();
  expect(await countPurchases(app)).toBe(0);
});
