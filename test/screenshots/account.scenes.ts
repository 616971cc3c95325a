import { addYears } from 'date-fns/addYears';

import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { createEmailAddress } from '../support/addresses';
import { seedAccount } from '../support/seedAccount';

test('welcome and sign-in', async ({ page, t, capture }) => {
  await page.goto('/');
  await expect(page.getByText(t('welcome.scanTitle'))).toBeVisible();
  await capture('welcome');

  await page.getByRole('button', { name: t('common.signIn') }).click();
  const emailField = page.getByLabel(t('signIn.emailLabel'), { exact: true });
  await emailField.fill('voce@example');
  await emailField.press('Enter');
  await capture('sign-in-invalid-email');

  await emailField.fill(createEmailAddress());
  await emailField.press('Enter');
  await page.getByLabel(t('signIn.codeLabel')).fill('481');
  await capture('sign-in-code');

  await page.getByLabel(t('signIn.codeLabel')).fill('481000');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture('sign-in-wrong-code');
});

test('account', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/account' });
  await page.getByRole('switch', { name: t('allergens.name.gluten') }).click();
  await capture('account');

  await page.getByRole('button', { name: t('account.signOut'), exact: true }).click();
  await capture('account-sign-out');

  await page.getByRole('button', { name: t('account.confirmSignOut') }).click();
  await page.getByRole('button', { name: t('welcome.scanWithoutAccount') }).click();
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('tab', { name: t('navigation.account') }).click();
  await capture('account-visitor');

  await page.getByRole('tab', { name: t('navigation.history') }).click();
  await capture('history-signed-out');
});

test('account settings', async ({ page, context, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const { email } = await seedAccount({ proExpiresAt: addYears(new Date(), 1) });
  await openSignedInApp(page, { email, url: '/account' });
  await pressButton(t('account.appearance'));
  await capture('account-appearance');
  await pressButton(t('common.close'));

  await pressButton(t('account.language'));
  await capture('account-language');
  await pressButton(t('common.close'));

  const download = page.waitForEvent('download');
  await pressButton(t('account.export'));
  expect((await download).suggestedFilename()).toMatch(/\.json$/);

  await pressButton(t('about.title'));
  await capture('about');
  await page.getByText(t('about.lucide')).scrollIntoViewIfNeeded();
  await capture('about-end');
  await pressButton(t('common.back'));

  await context.setOffline(true);
  await page.getByRole('tab', { name: t('navigation.list') }).click();
  await pressButton(t('list.addNamed', { name: t('list.staples.rice') }));
  await page.getByRole('tab', { name: t('navigation.account') }).click();
  await pressButton(t('account.signOut'));
  await capture('account-sign-out-unsent');
  await pressButton(t('common.cancel'));

  await pressButton(t('account.deletion.action'));
  await capture('account-delete');
  await page.getByRole('dialog').getByRole('textbox').fill(t('account.deletion.word'));
  await pressButton(t('account.deletion.confirm'));
  await capture('account-delete-offline');

  await context.setOffline(false);
  await pressButton(t('account.deletion.confirm'));
  await expect(page.getByText(t('welcome.scanTitle'))).toBeVisible();
  await capture('welcome-account-deleted');
});

test('unknown link', async ({ page, t, capture }) => {
  await page.goto('/unknown');
  await expect(page.getByText(t('navigation.notFoundTitle'))).toBeVisible();
  await capture('not-found');
});
