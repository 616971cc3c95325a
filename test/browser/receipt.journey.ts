import { expect, test } from './fixtures';
import { openSignedInApp } from './shopper';
import { SAMPLE_RECEIPTS } from '../support/sampleReceipts';

test.use({ locale: 'en-US', cameraCode: { format: 'qrcode', text: SAMPLE_RECEIPTS.valid } });

test("a shopper imports a receipt from the camera's QR frames", async ({ page }) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).first().click();
  await openSignedInApp(page, { url: '/history' });

  await press('Import a receipt');
  await expect(page.getByText('Review receipt')).toBeVisible();
  await expect(page.getByText('ARROZ GRAO NORTE T1')).toBeVisible();
  await press('Save');

  await expect(page.getByText('Repeat on list')).toBeVisible();
  await press('Back');
  await expect(page.getByRole('button', { name: /156,42/ })).toBeVisible();
});
