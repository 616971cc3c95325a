import { fillSampleList } from './sampleList';
import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';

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
