import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

test('scanner', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/scanner' });
  await page.getByRole('button', { name: t('scanner.turnTorchOn') }).click();
  await capture('scanner-torch');

  await page.getByRole('button', { name: t('scanner.manualEntry.open') }).click();
  await page.getByLabel(t('scanner.manualEntry.label')).fill('7890000010138');
  await page.getByRole('button', { name: t('scanner.manualEntry.submit') }).click();
  await capture('scanner-manual-entry-error');
});

test('camera denied', async ({ page, context, t, capture }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openSignedInApp(page, { url: '/scanner' });
  await expect(page.getByText(t('scanner.permission.title'))).toBeVisible();
  await capture('scanner-denied');
});

test.describe('from the list', () => {
  test.use({ cameraCode: { format: 'ean13', text: SAMPLE_BARCODES.estimatedSugar } });

  test('confirmation and naming', async ({ page, t, capture }) => {
    await openSignedInApp(page, {
      url: '/scanner?mode=list',
      prepare: ({ list, preferences }) => {
        list.addItem({ name: 'geleia' });
        return preferences.setAvoidances({ avoidGluten: true });
      },
    });
    await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
    await capture('scanner-attach-offer');
    await page.getByRole('button', { name: t('product.attach.accept'), exact: true }).click();
    await capture('scanner-confirmation');

    // A request that is never answered keeps the look-up in progress.
    await page.route('**/api/v2/product/**', () => {});
    await page.getByRole('button', { name: t('scanner.manualEntry.open') }).click();
    await page.getByLabel(t('scanner.manualEntry.label')).fill(SAMPLE_BARCODES.unknown);
    await page.getByRole('button', { name: t('scanner.manualEntry.submit') }).click();
    await capture('scanner-looking-up');
    await page.getByRole('button', { name: t('scanner.nameNow') }).click();
    await expect(page.getByLabel(t('product.nameLabel'))).toBeVisible();
    await capture('scanner-name-item');
  });
});

test('warning of an earlier scan', async ({ page, t, capture }) => {
  await openSignedInApp(page, {
    url: '/scanner?mode=list',
    prepare: ({ preferences }) => preferences.setAvoidances({ avoidGluten: true }),
  });
  for (const barcode of [SAMPLE_BARCODES.glutenTag, SAMPLE_BARCODES.rice]) {
    await page.getByRole('button', { name: t('scanner.manualEntry.open') }).click();
    await page.getByLabel(t('scanner.manualEntry.label')).fill(barcode);
    await page.getByRole('button', { name: t('scanner.manualEntry.submit') }).click();
    await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  }
  await expect(page.getByText(t('scanner.dismissWarning'))).toBeVisible();
  await capture('scanner-earlier-warning');
});
