import { setBillingBehavior } from '../browser/billing';
import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';

const UNSUCCESSFUL_PURCHASES = [
  { behavior: 'cancel', outcome: 'cancelled' },
  { behavior: 'fail', outcome: 'failed' },
  { behavior: 'timeout', outcome: 'timedOut' },
] as const;

test('paywall', async ({ page, t, capture }) => {
  const subscribeButton = page.getByRole('button', { name: /R\$/ });
  await openSignedInApp(page, { url: '/account' });
  await expect(page.getByText(t('paywall.status.free'))).toBeVisible();
  await capture('account-free');

  await page.getByRole('button', { name: t('paywall.status.subscribe'), exact: true }).click();
  await expect(subscribeButton).toBeVisible();
  await capture('paywall');

  await page.getByRole('button', { name: t('paywall.restore') }).click();
  await expect(page.getByText(t('paywall.outcomes.nothingToRestore.title'))).toBeVisible();
  await capture('paywall-nothing-to-restore');

  for (const { behavior, outcome } of UNSUCCESSFUL_PURCHASES) {
    await setBillingBehavior(page, behavior);
    await subscribeButton.click();
    await expect(page.getByText(t(`paywall.outcomes.${outcome}.title`))).toBeVisible();
    await capture(`paywall-${behavior}`);
  }

  await setBillingBehavior(page, 'succeed');
  await subscribeButton.click();
  await expect(page.getByText(t('paywall.activated'))).toBeVisible();
  await capture('account-pro');
});

test('paywall without an answer or plans', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/summary' });
  await expect(page.getByText(t('paywall.gate.title'))).toBeVisible();
  await capture('pro-locked');

  await page.getByRole('button', { name: t('paywall.gate.action') }).click();
  await expect(page.getByText(t('paywall.plans.yearly'))).toBeVisible();
  await setBillingBehavior(page, 'silent');
  await page.getByRole('button', { name: /R\$/ }).click();
  await capture('paywall-purchasing');

  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('paywall-loading');

  await setBillingBehavior(page, 'unreachable');
  await page.reload();
  await expect(page.getByText(t('paywall.plansErrorTitle'))).toBeVisible();
  await capture('paywall-error');

  await setBillingBehavior(page, 'noProducts');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('paywall.unavailableTitle'))).toBeVisible();
  await capture('paywall-unavailable');
});
