import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { SAMPLE_RECEIPTS } from '../support/sampleReceipts';
import { seedAccount } from '../support/seedAccount';

const url = '/receipt/scan';

async function pasteLink(page: Page, t: TFunction, text: string) {
  await page.getByRole('button', { name: t('receipt.link.open') }).click();
  await page.getByLabel(t('receipt.link.label'), { exact: true }).fill(text);
  await page.getByRole('button', { name: t('receipt.link.submit') }).click();
}

test('receipt scanner and progress', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url });
  await expect(page.getByText(t('receipt.scanHint'))).toBeVisible();
  await capture('receipt-scanner');

  await pasteLink(page, t, '51270100111222000100650000000000011123456786');
  await capture('receipt-link-error');

  await page.getByLabel(t('receipt.link.label'), { exact: true }).fill(SAMPLE_RECEIPTS.slow);
  await page.getByRole('button', { name: t('receipt.link.submit') }).click();
  await capture('receipt-progress');
});

test('receipt preview', async ({ page, t, capture }) => {
  const { email } = await seedAccount({ purchases: [{ daysAgo: 0 }] });
  await openSignedInApp(page, {
    url,
    email,
    prepare: ({ list, stock }) => {
      list.addItems([
        { name: 'Arroz', pricePaid: '27.90' },
        { name: 'Tomate' },
        { name: 'Pão francês', pricePaid: '9.50' },
        { name: 'Feijão carioca', barcode: SAMPLE_BARCODES.noFlags },
      ]);
      stock.addItem({ name: 'Leite integral', barcode: SAMPLE_BARCODES.milk });
    },
  });
  await pasteLink(page, t, SAMPLE_RECEIPTS.valid);
  await expect(page.getByText(t('receipt.previewTitle'))).toBeVisible();
  await capture('receipt-preview');

  await page.getByText(t('receipt.replaceHint')).scrollIntoViewIfNeeded();
  await capture('receipt-preview-options');

  await page.getByText(t('productLink.suggestionsMessage')).click();
  await expect(page.getByText(t('productLink.suggestionsMessage'))).toBeHidden();
  await page.getByText('DETERG NEUTRO 500ML').scrollIntoViewIfNeeded();
  await capture('receipt-preview-linked');
});

test('discounted receipt, imported twice', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url });
  await pasteLink(page, t, SAMPLE_RECEIPTS.discounted);
  await expect(page.getByText(t('receipt.previewTitle'))).toBeVisible();
  await capture('receipt-preview-discount');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('receipt.saved'))).toBeVisible();

  await page.goto(url);
  await pasteLink(page, t, SAMPLE_RECEIPTS.discounted);
  await expect(page.getByText(t('errors.receipt_already_imported'))).toBeVisible();
  await capture('receipt-already-imported');
});

test('receipt over 90 days old', async ({ page, t, capture }) => {
  await openSignedInApp(page, {
    url,
    prepare: ({ stock }) => {
      stock.addItem({ name: 'Leite integral', barcode: SAMPLE_BARCODES.milk });
    },
  });
  await pasteLink(page, t, SAMPLE_RECEIPTS.old);
  await expect(page.getByText(t('receipt.outsideWindow.title'))).toBeVisible();
  await capture('receipt-preview-old');

  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('history.proMessage', { count: 1 }))).toBeVisible();
  await capture('receipt-saved-old');

  await page.goto(url);
  await pasteLink(page, t, SAMPLE_RECEIPTS.old);
  await expect(page.getByText(t('receipt.outsideWindow.alreadyImported'))).toBeVisible();
  await capture('receipt-already-imported-old');
});

test('receipt with the most lines', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url });
  await pasteLink(page, t, SAMPLE_RECEIPTS.large);
  await expect(page.getByText(t('common.itemCount', { count: 990 }))).toBeVisible();
  expect(await page.getByRole('button').count()).toBeLessThan(60);
  await capture('receipt-preview-large');
});

test('receipt failures', async ({ page, context, t, capture }) => {
  await openSignedInApp(page, { url });
  const failures = [
    ['otherState', 'unsupported_state'],
    ['error', 'portal_unavailable'],
    ['cancelled', 'receipt_cancelled'],
    ['notTransmitted', 'receipt_not_transmitted'],
  ] as const;
  for (const [sample, code] of failures) {
    await pasteLink(page, t, SAMPLE_RECEIPTS[sample]);
    await expect(page.getByText(t(`errors.${code}`), { exact: true })).toBeVisible();
    await capture(`receipt-${code.replace('receipt_', '').replaceAll('_', '-')}`);
    await page.getByRole('button', { name: t('receipt.scanAnother') }).click();
  }

  await context.setOffline(true);
  await pasteLink(page, t, SAMPLE_RECEIPTS.valid);
  await expect(page.getByText(t('receiptAdvice.offline'))).toBeVisible();
  await capture('receipt-offline');
});

test.describe('in the product scanner', () => {
  test.use({ cameraCode: { format: 'qrcode', text: SAMPLE_RECEIPTS.valid } });

  test('receipt offer', async ({ page, t, capture }) => {
    await openSignedInApp(page, { url: '/scanner' });
    await expect(page.getByText(t('receipt.offer.title'))).toBeVisible();
    await capture('receipt-offer');
  });
});
