import { addDays } from 'date-fns/addDays';

import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { seedAccount } from '../support/seedAccount';
import { seedProPrices } from '../support/seedProPrices';

test('ranked', async ({ page, t, capture }) => {
  const { email } = await seedAccount({ preset: 'pro' });
  await openSignedInApp(page, { email, url: '/comparison' });
  await expect(page.getByText(t('comparison.cheapest'))).toBeVisible();
  await capture('comparison');

  await page.getByText(t('comparison.cheapest')).hover();
  await page.mouse.wheel(0, 620);
  await capture('comparison-items');
});

test('one store', async ({ page, t, capture }) => {
  const { email } = await seedProPrices(
    { 'Mercado Ipê': { Arroz: '27.90' } },
    { 'Mercado Ipê': 120 },
  );
  await openSignedInApp(page, {
    email,
    url: '/comparison',
    prepare: ({ list }) => list.addItems([{ name: 'Arroz' }, { name: 'Café' }]),
  });
  await expect(page.getByText(t('comparison.noRanking.oneStore.title'))).toBeVisible();
  await capture('comparison-one-store');

  await page.route('**/api/v1/comparison*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('comparison.staleTitle'))).toBeVisible();
  await capture('comparison-offline');
});

test('prices in another unit', async ({ page, t, capture }) => {
  const { email } = await seedAccount({
    proExpiresAt: addDays(new Date(), 30),
    purchases: [
      { daysAgo: 3, storeName: 'Mercado Ipê', items: [{ name: 'Abacaxi', pricePaid: '8.90' }] },
      { daysAgo: 9, storeName: 'Atacado Buriti', items: [{ name: 'Abacaxi', pricePaid: '7.49' }] },
      {
        daysAgo: 5,
        storeName: 'Feira do Porto',
        items: [{ name: 'Abacaxi', unit: 'kg', pricePaid: '5.99' }],
      },
    ],
  });
  await openSignedInApp(page, {
    email,
    url: '/comparison',
    prepare: ({ list }) => list.addItem({ name: 'Abacaxi' }),
  });
  await page.getByText(t('comparison.otherUnit', { unit: 'un' })).scrollIntoViewIfNeeded();
  await capture('comparison-other-unit');
});

test('loading, error and no purchases', async ({ page, t, capture }) => {
  const { email } = await seedProPrices({});
  await page.route('**/api/v1/comparison*', () => {});
  await openSignedInApp(page, { email, url: '/comparison' });
  await expect(page.getByText(t('comparison.title'))).toBeVisible();
  await capture('comparison-loading');

  await page.route('**/api/v1/comparison*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('comparison.errorTitle'))).toBeVisible();
  await capture('comparison-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('comparison.noPurchasesTitle'))).toBeVisible();
  await capture('comparison-no-purchases');
});
