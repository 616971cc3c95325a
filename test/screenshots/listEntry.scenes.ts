import { fillSampleList } from './sampleList';
import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';

test('quick entry', async ({ page, t, capture }) => {
  await openSignedInApp(page);
  const field = page.getByLabel(t('list.addLabel'));
  await expect(page.getByText(t('list.emptyTitle'))).toBeVisible();
  await capture('list-empty');

  await field.fill('- 2 leite\n- 500g queijo\n- meia dúzia de ovos');
  await capture('list-pasted');

  await field.fill('2 kg de arr');
  await capture('list-suggestions');

  await field.press('Enter');
  await expect(field).toBeFocused();
});

test('list menu and pending edits', async ({ page, context, t, capture }) => {
  await openSignedInApp(page, { prepare: fillSampleList });
  await page.getByRole('button', { name: t('listMenu.title') }).click();
  await capture('list-options');

  await page.getByText(t('listMenu.rename')).click();
  await expect(page.getByLabel(t('listMenu.nameLabel'))).toBeFocused();
  await page.getByLabel(t('listMenu.nameLabel')).fill('Churrasco de domingo');
  await capture('list-rename');

  await context.setOffline(true);
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('list-pending');

  await page.getByText(t('sync.pendingLabel', { count: 1 })).click();
  await capture('list-pending-details');
});

test('grouped by aisle', async ({ page, t, capture }) => {
  await openSignedInApp(page, { prepare: fillSampleList });
  await page.getByRole('button', { name: t('listMenu.title') }).click();
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByText(t('categories.produce'))).toBeVisible();
  await capture('list-aisles');
});
