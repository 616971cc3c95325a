import { waitFor } from '@testing-library/react-native';

import { createClientWithToken, startSignedInPhone } from '../support/phones';

async function startTwoPhones() {
  const first = await startSignedInPhone();
  const second = await startSignedInPhone(first.email);
  return { first, second };
}

test('a second phone shows each edit without a refresh', async () => {
  const { first, second } = await startTwoPhones();

  // The first edit could arrive with the read that follows the socket's connection.
  first.list.addItem({ name: 'Arroz' });
  await waitFor(() => expect(second.getItemNames()).toEqual(['Arroz']));
  first.list.addItem({ name: 'Feijão' });

  await waitFor(() => expect(second.getItemNames()).toEqual(['Arroz', 'Feijão']));
});

test('a phone that was in the background catches up in the foreground', async () => {
  const { first, second } = await startTwoPhones();
  second.device.background();
  first.list.addItem({ name: 'Arroz' });
  await first.syncNow();

  second.device.foreground();

  await waitFor(() => expect(second.getItemNames()).toEqual(['Arroz']));
});

test('a revoked session signs an idle phone out', async () => {
  const phone = await startSignedInPhone();

  await createClientWithToken(phone).delete('/api/v1/auth/sessions/current', {});

  await waitFor(() => expect(phone.session.store.getState().endReason).toBe('session_expired'));
});
