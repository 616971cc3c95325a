import { fillSampleList } from './sampleList';
import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { seedAccount } from '../support/seedAccount';

const UNKNOWN_PURCHASE_URL = '/purchase/3f0c1c52-8a54-4c0e-9d56-0d6a1b7e2c11';

test('purchase', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/checkout', prepare: fillSampleList });
  await page.getByRole('radio', { name: 'Atacado Central' }).click();
  await page.getByRole('button', { name: t('checkout.finish') }).click();
  await expect(page.getByText(t('purchase.totalPaid'))).toBeVisible();
  await expect(page.getByText(t('checkout.finished'))).toBeHidden();
  await capture('purchase');

  await page.getByRole('button', { name: /^Feijão/ }).click();
  await capture('purchase-item');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('purchase.repeat') }).click();
  await capture('purchase-repeated');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('purchase.delete') }).click();
  await capture('purchase-delete');
});

test('items bought on another phone', async ({ page, t, capture }) => {
  const { email, purchaseIds } = await seedAccount({ purchases: [{ daysAgo: 1 }] });
  await page.route('**/api/v1/purchases/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), skippedItemCount: 2 } });
  });
  await openSignedInApp(page, { email, url: `/purchase/${purchaseIds[0]}` });
  await expect(page.getByText(t('purchase.leftOutTitle', { count: 2 }))).toBeVisible();
  await capture('purchase-skipped-items');
});

test('loading, error and not found', async ({ page, t, capture }) => {
  await page.route('**/api/v1/purchases/*', () => {});
  await openSignedInApp(page, { url: UNKNOWN_PURCHASE_URL });
  await expect(page.getByText(t('purchase.title'))).toBeVisible();
  await capture('purchase-loading');

  await page.route('**/api/v1/purchases/*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('purchase.errorTitle'))).toBeVisible();
  await capture('purchase-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('purchase.notFoundTitle'))).toBeVisible();
  await capture('purchase-not-found');
});
