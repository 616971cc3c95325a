import { fillSampleList } from './sampleList';
import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { SAMPLE_RECEIPTS } from '../support/sampleReceipts';
import { saveReceipt } from '../support/saveReceipt';

test('linking a saved receipt', async ({ page, context, t, capture }) => {
  let purchaseId = '';
  await openSignedInApp(page, {
    prepare: async (runtime) => {
      fillSampleList(runtime);
      purchaseId = await saveReceipt(runtime, SAMPLE_RECEIPTS.valid);
    },
  });
  await page.goto(`/purchase/${purchaseId}`);
  await expect(page.getByText(t('purchase.totalPaid'))).toBeVisible();
  await capture('purchase-receipt');

  await page.getByRole('button', { name: /^OVO BCO/ }).click();
  await capture('link-picker');

  await page.getByLabel(t('productLink.search')).fill('Ovos');
  await page.getByRole('button', { name: t('productLink.useName', { name: 'Ovos' }) }).click();
  await page.getByRole('switch').click();
  await page.getByRole('textbox', { name: t('fields.quantity') }).fill('30');
  await capture('link-pack-size');

  await page.getByRole('button', { name: t('productLink.save'), exact: true }).click();
  await page.getByText('Ovos · 30 un').scrollIntoViewIfNeeded();
  await capture('purchase-receipt-linked');

  await page.getByRole('button', { name: /^OVO BCO/ }).click();
  await capture('link-edit');

  await context.setOffline(true);
  await page.getByRole('button', { name: t('productLink.remove') }).click();
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await capture('link-offline');

  await page.getByRole('button', { name: t('productLink.change') }).click();
  await page.getByRole('button', { name: t('productLink.scan') }).click();
  await capture('link-scanner');
});
