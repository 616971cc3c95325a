import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { seedAccount } from '../support/seedAccount';

const HISTORY_REQUEST = /\/api\/v1\/purchases\?/;

test('history and its filters', async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const { email } = await seedAccount({ preset: 'free' });
  await openSignedInApp(page, { email, url: '/history' });
  await expect(page.getByText(t('history.proTitle'))).toBeAttached();
  await capture('history');

  await pressButton(t('history.filters.stores'));
  await page.getByRole('checkbox').first().click();
  await capture('history-store-filter');
  await pressButton(t('history.filters.apply'));
  await capture('history-filtered');

  await pressButton(t('history.filters.period'));
  await capture('history-period-filter');
  await pressButton(t('history.filters.chooseDates'));
  await capture('history-calendar-empty');
  await pressButton(t('fields.previousMonth'));
  await page.getByText('6', { exact: true }).click();
  await page.getByText('23', { exact: true }).click();
  await capture('history-calendar');
  await pressButton(t('history.filters.apply'));

  await pressButton(t('history.filters.total'));
  await page.getByLabel(t('history.filters.minTotal')).fill('5000');
  await capture('history-amount-filter');
  await pressButton(t('history.filters.apply'));
  await expect(page.getByText(t('history.noMatchTitle'))).toBeVisible();
  await capture('history-no-match');
});

test('history without purchases', async ({ page, t, capture }) => {
  await page.route(HISTORY_REQUEST, () => {});
  await openSignedInApp(page, { url: '/history' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('history-loading');

  await page.route(HISTORY_REQUEST, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('history.errorTitle'))).toBeVisible();
  await capture('history-error');

  await page.unroute(HISTORY_REQUEST);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('history.emptyTitle'))).toBeVisible();
  await capture('history-empty');
});

test('history with long names, large amounts and a pending purchase', async ({
  page,
  context,
  t,
  capture,
}) => {
  const storeName = 'Supermercado e Atacadista Nossa Senhora do Bom Despacho';
  const items = [
    { name: 'Picanha', quantity: '12', pricePaid: '99999.99' },
    { name: 'Tomate', pricePaid: '7.99' },
  ];
  const { email } = await seedAccount({ purchases: [{ daysAgo: 1, storeName, items }] });
  await openSignedInApp(page, {
    email,
    url: '/history',
    prepare: ({ list }) => list.addItem({ name: 'Café', pricePaid: '18.90' }),
  });
  await page.getByRole('button', { name: t('history.filters.category') }).click();
  await capture('history-category-filter');
  await page.getByRole('radio', { name: t('categories.produce') }).click();
  await expect(page.getByText(storeName)).toBeVisible();
  await capture('history-category');
  await page
    .getByLabel(t('history.filters.clearNamed', { name: t('history.filters.category') }))
    .click();
  await expect(page.getByText(t('common.itemCount', { count: 2 }))).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('tab', { name: t('navigation.list') }).click();
  await page.getByRole('button', { name: t('list.finish') }).click();
  await page.getByRole('radio', { name: storeName }).click();
  await page.getByRole('button', { name: t('checkout.finish'), exact: true }).click();
  await expect(page).toHaveURL(/purchase/);
  await page
    .getByRole('button', { name: t('common.back'), exact: true })
    .last()
    .click();
  await page.getByRole('tab', { name: t('navigation.history') }).click();
  await expect(page.getByText(t('history.pending'), { exact: true })).toBeVisible();
  await capture('history-offline-pending');
});

test('a Pro history loads more pages as it scrolls', async ({ page, t, capture }) => {
  const { email } = await seedAccount({ preset: 'pro' });
  await openSignedInApp(page, { email, url: '/history' });
  await expect(page.getByText(t('history.fullWindow'))).toBeVisible();

  const nextPage = page.waitForResponse(/cursor=/);
  await page.getByRole('button', { name: /R\$/ }).first().hover();
  await page.mouse.wheel(0, 6000);
  await nextPage;
  await capture('history-pro');
});
