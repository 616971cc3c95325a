import { screen } from '@testing-library/react-native';

import { startSignedInPhone } from '../support/phones';
import { pressButton } from '../support/pressButton';
import { scanReceipt } from '../support/receiptSteps';
import { renderSignedInApp, scanCode, setOnline } from '../support/renderApp';
import { SAMPLE_RECEIPTS } from '../support/sampleReceipts';
import { saveReceipt } from '../support/saveReceipt';

test.each([
  ['This code is not a receipt code', 'WIFI:S:Casa;;'],
  ['This receipt is not valid', SAMPLE_RECEIPTS.invalid],
  ['This is a test receipt, with no tax value', SAMPLE_RECEIPTS.testEnvironment],
  ['This receipt was cancelled', SAMPLE_RECEIPTS.cancelled],
  ['The store has not sent this receipt yet', SAMPLE_RECEIPTS.notTransmitted],
  ['Tax portal unavailable, try later', SAMPLE_RECEIPTS.error],
])('a failed import says "%s"', async (expectedMessage, qrCode) => {
  await scanReceipt(qrCode);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an offline import succeeds on Retry, with no second scan', async () => {
  const { device } = await renderSignedInApp({ url: '/receipt/scan' });
  await setOnline(device, false);
  await scanCode(SAMPLE_RECEIPTS.valid, 'qr');
  await screen.findByText('No connection');

  await setOnline(device, true);
  await pressButton('Retry');

  expect(await screen.findByText('Review receipt')).toBeOnTheScreen();
});

test('"already imported" leads to the purchase', async () => {
  const phone = await startSignedInPhone();
  await saveReceipt(phone, SAMPLE_RECEIPTS.valid);
  await scanReceipt(SAMPLE_RECEIPTS.valid, { email: phone.email });

  await pressButton('View the purchase');

  expect(await screen.findByText('Repeat on list')).toBeOnTheScreen();
});

test('"already imported" says why a purchase over 90 days old is not in History', async () => {
  const phone = await startSignedInPhone();
  await saveReceipt(phone, SAMPLE_RECEIPTS.old);

  await scanReceipt(SAMPLE_RECEIPTS.old, { email: phone.email });

  expect(await screen.findByText(/shows in History only with Pro/)).toBeOnTheScreen();
});
