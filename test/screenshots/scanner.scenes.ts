import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

async function typeCode(page: Page, t: TFunction, code: string) {
  await page.getByRole('button', { name: t('scanner.manualEntry.open') }).click();
  await page.getByLabel(t('scanner.manualEntry.label')).fill(code);
  await page.getByRole('button', { name: t('scanner.manualEntry.submit') }).click();
}

test('scanner', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/scanner' });
  await page.getByRole('button', { name: t('scanner.turnTorchOn') }).click();
  await capture('scanner-torch');

  await typeCode(page, t, '7890000010138');
  await capture('scanner-manual-entry-error');
});

test('camera denied', async ({ page, context, t, capture }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openSignedInApp(page, { url: '/scanner?mode=list' });
  await expect(page.getByText(t('scanner.permission.title'))).toBeVisible();
  await capture('scanner-denied');

  await typeCode(page, t, SAMPLE_BARCODES.rice);
  await expect(page.getByText(t('scanner.lookingUp'))).toBeHidden();
  await capture('scanner-denied-confirmation');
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
    await expect(page.getByText(t('product.attach.question', { name: 'geleia' }))).toBeVisible();
    await capture('scanner-attach-offer');
    await page.getByRole('button', { name: t('product.attach.accept'), exact: true }).click();
    await capture('scanner-confirmation');

    // A request that is never answered keeps the look-up in progress.
    await page.route('**/api/v2/product/**', () => {});
    await typeCode(page, t, SAMPLE_BARCODES.unknown);
    await capture('scanner-looking-up');
    await page.getByRole('button', { name: t('scanner.nameNow') }).click();
    await expect(page.getByLabel(t('product.nameLabel'))).toBeVisible();
    await capture('scanner-name-item');
  });
});

test('warning of an earlier scan', async ({ page, context, t, capture }) => {
  await openSignedInApp(page, {
    url: '/scanner?mode=list',
    prepare: ({ preferences }) => preferences.setAvoidances({ avoidGluten: true }),
  });
  await typeCode(page, t, SAMPLE_BARCODES.glutenTag);
  await typeCode(page, t, SAMPLE_BARCODES.rice);
  await expect(page.getByText(t('scanner.dismissWarning'))).toBeVisible();
  await expect(page.getByText(t('scanner.lookingUp'))).toBeHidden();
  await capture('scanner-earlier-warning');

  await context.setOffline(true);
  await typeCode(page, t, SAMPLE_BARCODES.milk);
  await expect(page.getByText(t('scanner.missingName.unavailable'))).toBeVisible();
  await capture('scanner-offline');
});
