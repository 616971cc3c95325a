import { addDays } from 'date-fns/addDays';

import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { seedAccount } from '../support/seedAccount';

const url = '/summary';
const SUMMARY_ROUTE = '**/api/v1/summary*';
const proExpiresAt = addDays(new Date(), 1);

test('summary', async ({ page, t, capture }) => {
  const { email } = await seedAccount({ preset: 'pro' });
  await openSignedInApp(page, { url, email });
  await expect(page.getByText(t('summary.period'))).toBeVisible();
  await capture('summary');

  await page.getByRole('button').filter({ hasText: '%' }).nth(5).scrollIntoViewIfNeeded();
  await capture('summary-categories');

  await page.getByRole('button').filter({ hasText: '%' }).last().scrollIntoViewIfNeeded();
  await capture('summary-stores');

  await page.route(SUMMARY_ROUTE, (route) => route.abort());
  // A recent copy is shown without a request.
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();
  await expect(page.getByText(t('summary.staleTitle'))).toBeVisible();
  await capture('summary-offline');
});

test('summary of one store', async ({ page, t, capture }) => {
  const { email } = await seedAccount({
    proExpiresAt,
    purchases: [{ daysAgo: 0 }, { daysAgo: 70 }],
  });
  await openSignedInApp(page, { url, email });
  await expect(page.getByText(t('summary.period'))).toBeVisible();
  await capture('summary-one-store');
});

test('summary without data', async ({ page, t, capture }) => {
  const { email } = await seedAccount({ proExpiresAt });
  // A request that is never answered keeps the skeleton on screen.
  await page.route(SUMMARY_ROUTE, () => {});
  await openSignedInApp(page, { url, email });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('summary-loading');

  await page.route(SUMMARY_ROUTE, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('summary.errorTitle'))).toBeVisible();
  await capture('summary-error');

  await page.unroute(SUMMARY_ROUTE);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('summary.emptyTitle'))).toBeVisible();
  await capture('summary-empty');
});
