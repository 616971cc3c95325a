import { fillSampleList } from './sampleList';
import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';

test('checkout', async ({ page, context, t, capture }) => {
  await openSignedInApp(page, { prepare: fillSampleList });
  await page.getByRole('checkbox', { name: 'Tomate' }).click();
  await page.getByRole('button', { name: t('list.finish') }).click();
  await page.getByRole('radio', { name: 'Atacado Central' }).click();
  await capture('checkout');

  await page.getByText(t('checkout.unpricedSection')).hover();
  await page.mouse.wheel(0, 400);
  await capture('checkout-items');

  await page.getByRole('button', { name: t('checkout.newStore.title') }).click();
  await page.getByRole('button', { name: t('checkout.newStore.save') }).click();
  await capture('checkout-new-store');

  await page.getByRole('button', { name: t('common.close') }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: t('checkout.finish') }).click();
  await capture('purchase-pending');
});

test('long cart', async ({ page, t, capture }) => {
  const items = Array.from({ length: 60 }, (_, index) => ({ name: `Item ${index + 1}` }));
  await openSignedInApp(page, {
    url: '/checkout',
    prepare: ({ list, stock, stores }) => {
      stores.createStore({ name: 'Supermercado e Atacadista Nossa Senhora do Bom Despacho' });
      items.forEach(stock.addItem);
      list.addItems(items.map((item) => ({ ...item, pricePaid: '1999.90' })));
    },
  });
  await page.getByText(t('checkout.storeSection')).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Item 60', { exact: true })).toBeAttached({ timeout: 200 });
  }).toPass();
  await page.mouse.wheel(0, 9000);
  await capture('checkout-long');

  await page.getByRole('button', { name: t('checkout.finish') }).click();
  await expect(page.getByText(t('purchase.totalPaid'))).toBeVisible();
  await expect(page.getByText(t('checkout.finished'))).toBeHidden();
  await capture('purchase-long');

  await page.getByRole('button', { name: t('purchase.repeat') }).click();
  await page.getByText(t('purchase.moreItems', { count: 40 })).scrollIntoViewIfNeeded();
  await capture('purchase-repeated-long');
});

test('empty cart', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/checkout' });
  await expect(page.getByText(t('checkout.emptyTitle'))).toBeVisible();
  await capture('checkout-empty');
});
