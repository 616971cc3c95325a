import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { fillSampleList } from './sampleList';

test('list', async ({ page, t, capture }) => {
  await openSignedInApp(page, { prepare: fillSampleList });
  await expect(page.getByText('Tomate')).toBeVisible();
  await capture('list');

  await page.getByLabel(t('fields.priceOf', { name: 'Tomate' })).fill('12345,67');
  await capture('list-typing-price');

  await page.getByRole('button', { name: /^Biscoito/ }).click();
  await capture('list-item-editor');
});

test('weighed item', async ({ page, t, capture }) => {
  await openSignedInApp(page, { prepare: fillSampleList });
  await page.getByRole('button', { name: /^Tomate/ }).click();
  await page.getByRole('radio', { name: t('listItem.labelTotal') }).click();
  await page.getByRole('textbox', { name: t('listItem.labelTotal') }).fill('11,99');
  await page.getByRole('button', { name: t('common.close') }).click();
  await capture('list-item-editor-label-total');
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
});
