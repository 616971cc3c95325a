import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createEmailAddress, STUB_URL } from '../support/addresses';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { readSignInCode } from '../support/signInCode';

async function submitEmail(text: string) {
  await fireEvent.press(await screen.findByText('Sign in with e-mail'));
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), text);
  await fireEvent.press(screen.getByText('Send code'));
}

async function openCodeStep() {
  const email = createEmailAddress();
  await renderApp();
  await submitEmail(email);
  const codeField = await screen.findByLabelText('6-digit code');
  return { email, codeField, code: await readSignInCode(STUB_URL, email) };
}

test('a fresh install opens on Welcome, with the disclaimer', async () => {
  await renderApp();

  expect(await screen.findByText(/not a medical device/)).toBeOnTheScreen();
});

test('the last digit of the mailed code signs in and opens the List', async () => {
  const { codeField, code } = await openCodeStep();

  await fireEvent.changeText(codeField, code);

  expect(await screen.findByRole('tab', { name: 'List', selected: true })).toBeOnTheScreen();
});

test('a wrong code is reported and cleared', async () => {
  const { codeField, code } = await openCodeStep();

  await fireEvent.changeText(codeField, code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/Wrong code/)).toBeOnTheScreen();
  expect(codeField).toHaveDisplayValue('');
});

test('going back from the code keeps the address', async () => {
  const { email } = await openCodeStep();

  await fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('case and surrounding spaces in the address are ignored', async () => {
  const email = createEmailAddress();
  await renderApp();

  await submitEmail(` ${email.toUpperCase()} `);

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('an incomplete address is reported beside the field', async () => {
  await renderApp();

  await submitEmail('shopper@example');

  expect(await screen.findByText(/Enter a full e-mail address/)).toBeOnTheScreen();
});

test('"Scan without an account" opens the camera above the List', async () => {
  await renderApp();

  await fireEvent.press(await screen.findByText('Scan without an account'));

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(true);
});

test('signing out returns to Welcome', async () => {
  await renderSignedInApp({ url: '/account' });

  await fireEvent.press(await screen.findByText('Sign out'));
  await fireEvent.press(await screen.findByText('Yes, sign out'));

  expect(await screen.findByText('Scan without an account')).toBeOnTheScreen();
});
