import { fillSampleList } from './sampleList';
import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';

test('stores', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/stores', prepare: fillSampleList });
  await expect(page.getByText('Atacado Central')).toBeVisible();
  await capture('stores');

  await page.getByRole('button', { name: 'Atacado Central' }).click();
  await capture('stores-editor');

  await page.getByRole('button', { name: t('stores.merge') }).click();
  await capture('stores-merge');

  await page.getByRole('button', { name: 'Mercado do Bairro' }).click();
  await capture('stores-merge-confirm');
});

test('no stores', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/stores' });
  await expect(page.getByText(t('stores.emptyTitle'))).toBeVisible();
  await capture('stores-empty');
});
