import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { fillSampleList } from './sampleList';

const UNKNOWN_PURCHASE_URL = '/purchase/3f0c1c52-8a54-4c0e-9d56-0d6a1b7e2c11';

test('checkout', async ({ page, context, t, capture }) => {
  await openSignedInApp(page, { prepare: fillSampleList });
  await page.getByRole('checkbox', { name: 'Tomate' }).click();
  await page.getByRole('button', { name: t('list.finish') }).click();
  await page.getByRole('radio', { name: 'Atacado Central' }).click();
  await capture('checkout');

  await page.getByRole('button', { name: t('checkout.newStore.title') }).click();
  await page.getByRole('button', { name: t('checkout.newStore.save') }).click();
  await capture('checkout-new-store');

  await page.getByRole('button', { name: t('common.close') }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: t('checkout.finish') }).click();
  await capture('purchase-pending');
});

test('empty cart', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/checkout' });
  await expect(page.getByText(t('checkout.emptyTitle'))).toBeVisible();
  await capture('checkout-empty');
});

test('purchase loading and error', async ({ page, t, capture }) => {
  await page.route('**/api/v1/purchases/*', () => {});
  await openSignedInApp(page, { url: UNKNOWN_PURCHASE_URL });
  await expect(page.getByText(t('purchase.title'))).toBeVisible();
  await capture('purchase-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t('purchase.errorTitle'))).toBeVisible();
  await capture('purchase-error');
});
