import { fillExtremeList, fillSampleList } from './sampleList';
import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';

test('list', async ({ page, t, capture }) => {
  await openSignedInApp(page, { prepare: fillSampleList });
  await expect(page.getByText('Tomate')).toBeVisible();
  await capture('list');

  await page.getByLabel(t('fields.priceOf', { name: 'Tomate' })).click();
  await page.keyboard.type('7,99', { delay: 200 });
  await capture('list-typing-price');

  await page.getByRole('button', { name: /^Biscoito/ }).click();
  await capture('list-item-editor');
});

test('weighed item', async ({ page, t, capture }) => {
  await openSignedInApp(page, { prepare: fillSampleList });
  await page.getByRole('button', { name: /^Tomate/ }).click();
  await page.getByRole('radio', { name: t('listItem.labelTotal') }).click();
  await page.getByRole('textbox', { name: t('listItem.labelTotal') }).fill('11,99');
  await capture('list-item-editor-label-total');

  await page.getByRole('button', { name: t('common.close') }).click();
  await capture('list-item-editor-discard');
});

test('empty list', async ({ page, context, t, capture }) => {
  await openSignedInApp(page);
  await expect(page.getByText(t('list.emptyTitle'))).toBeVisible();
  await context.setOffline(true);
  await capture('list-empty-offline');
});

test('signed out', async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('welcome.scanWithoutAccount') }).click();
  await page.goto('/');
  await expect(page.getByText(t('list.signedOutTitle'))).toBeVisible();
  await capture('list-signed-out');

  await page.goto('/checkout');
  await expect(page.getByText(t('checkout.signedOutTitle'))).toBeVisible();
  await capture('checkout-signed-out');

  await page.goto('/stores');
  await expect(page.getByText(t('stores.signedOutTitle'))).toBeVisible();
  await capture('stores-signed-out');
});

test('long names and large amounts', async ({ page, t, capture }) => {
  await openSignedInApp(page, { prepare: fillExtremeList });
  await expect(page.getByText(t('list.cartTotal'))).toBeVisible();
  await capture('list-extremes');
  await page.getByTestId('list-scroll').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await capture('list-extremes-end');

  await page.getByRole('button', { name: t('list.finish') }).click();
  await capture('checkout-extremes');

  await page.getByRole('button', { name: t('checkout.finish') }).click();
  await capture('purchase-extremes');
});

test('loading and error', async ({ page, t, capture }) => {
  await openSignedInApp(page);
  await expect(page.getByText(t('list.emptyTitle'))).toBeVisible();
  await page.addInitScript(() => {
    const listKeys = Object.keys(localStorage).filter((key) => key.endsWith('.list'));
    listKeys.forEach((key) => localStorage.removeItem(key));
  });

  await page.route('**/api/v1/snapshot*', () => {});
  await page.reload();
  await expect(page.getByText(t('list.title'))).toBeVisible();
  await capture('list-loading');

  await page.route('**/api/v1/snapshot*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('list.errorTitle'))).toBeVisible();
  await capture('list-error');
});
