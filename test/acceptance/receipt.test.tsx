import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/pressButton';
import { countPurchases, scanReceipt } from '../support/receiptSteps';
import { SAMPLE_RECEIPTS } from '../support/sampleReceipts';

const ISSUER = /IPÊ COMÉRCIO DE ALIMENTOS/i;

test('check 7: a Mato Grosso receipt is previewed, saved, and refused the second time', async () => {
  const firstImport = await scanReceipt(SAMPLE_RECEIPTS.valid);
  expect(await screen.findByText(ISSUER)).toBeOnTheScreen();
  expect(await screen.findByText('ARROZ GRAO NORTE T1')).toBeOnTheScreen();

  await pressButton('Save');
  expect(await screen.findByText('Receipt')).toBeOnTheScreen();
  await firstImport.quit();

  await scanReceipt(SAMPLE_RECEIPTS.valid, { email: firstImport.email });
  expect(await screen.findByText('Receipt already imported')).toBeOnTheScreen();
});

test("check 8: another state's receipt is refused, and nothing is saved", async () => {
  const app = await scanReceipt(SAMPLE_RECEIPTS.otherState);

  expect(await screen.findByText('Receipt not from a supported state')).toBeOnTheScreen();
  expect(await countPurchases(app)).toBe(0);
});
