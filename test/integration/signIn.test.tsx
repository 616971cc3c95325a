import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createEmailAddress, STUB_URL } from '../support/addresses';
import { pressButton } from '../support/pressButton';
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

describe('resending the code', () => {
  const RESEND_DELAY_MS = 45_000;

  function advanceClock(durationMs: number) {
    const getRealTimeMs = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + durationMs);
  }
  afterEach(() => jest.restoreAllMocks());

  test('is not offered at first', async () => {
    await openCodeStep();

    expect(screen.getByText(/^Resend code in 0:/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend code' })).not.toBeOnTheScreen();
  });

  test('mails a new code that signs in', async () => {
    const { email, codeField, code: firstCode } = await openCodeStep();
    advanceClock(RESEND_DELAY_MS);

    await pressButton('Resend code');
    await screen.findByText('We sent a new code.');
    const newCode = await readSignInCode(STUB_URL, email);
    await fireEvent.changeText(codeField, newCode);

    expect(newCode).not.toBe(firstCode);
    expect(await screen.findByRole('tab', { name: 'List', selected: true })).toBeOnTheScreen();
  });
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
