import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { darkColors } from '@/constants/colors';

import { pressButton } from '../support/pressButton';
import { renderSignedInApp, setOnline } from '../support/renderApp';

const openAccount = () => renderSignedInApp({ url: '/account' });

test('choosing a language translates the screen at once', async () => {
  await openAccount();

  await pressButton(/^Language/);
  await fireEvent.press(screen.getByText('Português'));

  expect(await screen.findByText('O que você evita')).toBeOnTheScreen();
});

test('choosing the dark appearance recolours the screen at once', async () => {
  await openAccount();

  await pressButton(/^Appearance/);
  await fireEvent.press(screen.getByText('Dark'));

  expect(screen.getByText('Gluten')).toHaveStyle({ color: darkColors.text });
});

test('signing out warns about edits that were not sent', async () => {
  const { device, runtime } = await openAccount();
  await setOnline(device, false);
  await act(() => runtime.list.addItem({ name: 'Arroz' }));

  await pressButton('Sign out');

  expect(screen.getByText('1 change has not been sent yet')).toBeOnTheScreen();
});

test('Export hands one JSON file with the account to the share sheet', async () => {
  const { device, email } = await openAccount();

  await pressButton(/^Export my data/);

  await waitFor(() =>
    expect([...device.sharedFiles.values()]).toEqual([expect.stringContaining(email)]),
  );
});

test('deletion needs the confirmation word, in any case and with stray spaces', async () => {
  await openAccount();
  await pressButton('Delete account');
  const field = screen.getByLabelText('Type DELETE to confirm');

  await fireEvent.changeText(field, 'DELET');
  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();

  await fireEvent.changeText(field, ' delete ');
  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeEnabled();
});
