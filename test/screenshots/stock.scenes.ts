import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

const PANTRY = [
  { name: 'Café torrado 500 g', quantity: '1' },
  { name: 'Arroz branco tipo 1', quantity: '2', barcode: SAMPLE_BARCODES.rice },
  { name: 'Açúcar', quantity: '1.5', unit: 'kg' },
  { name: 'Detergente neutro', quantity: '3' },
  { name: 'Leite integral', quantity: '4', barcode: SAMPLE_BARCODES.milk },
  { name: 'Óleo de soja', quantity: '900', unit: 'ml' },
  { name: 'Ovos', quantity: '12' },
  { name: 'Papel higiênico folha dupla neutro com 12 rolos', quantity: '1' },
] as const;

test('stock', async ({ page, t, capture }) => {
  await openSignedInApp(page, {
    url: '/stock',
    prepare: ({ stock, preferences }) => {
      PANTRY.forEach((entry) => stock.addItem(entry));
      return preferences.setAvoidances({ avoidLactose: true });
    },
  });
  await page.getByRole('button', { name: t('stock.decrease', { name: PANTRY[0].name }) }).click();
  await expect(page.getByText(t('stock.section.ranOut'), { exact: true })).toBeVisible();
  await capture('stock-ran-out');
  await page.getByText(t('stock.ranOut', { name: PANTRY[0].name })).click();
  await page.getByText(PANTRY[4].name).scrollIntoViewIfNeeded();
  await capture('stock');

  await page.getByRole('button', { name: PANTRY[1].name, exact: true }).click();
  await capture('stock-editor');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByLabel(t('stock.entryLabel')).fill('acu');
  await capture('stock-search');
  await page.getByLabel(t('stock.entryLabel')).fill('2 kg de farinha');
  await capture('stock-no-match');
});

test('empty stock', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/stock' });
  await expect(page.getByText(t('stock.emptyTitle'))).toBeVisible();
  await capture('stock-empty');
});

test('stock offline, with large amounts', async ({ page, context, t, capture }) => {
  await openSignedInApp(page, {
    url: '/stock',
    prepare: ({ stock }) => {
      stock.addItem({
        name: 'Farinha de trigo para panificação',
        quantity: '99998.1255',
        unit: 'kg',
      });
      stock.addItem({ name: 'Guardanapo de papel', quantity: '12000' });
    },
  });
  const increaseName = t('stock.increase', { name: 'Guardanapo de papel' });
  await expect(page.getByRole('button', { name: increaseName })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: increaseName }).click();
  await capture('stock-offline');
});

test('stock before its first snapshot', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: '/stock' });
  await expect(page.getByText(t('stock.emptyTitle'))).toBeVisible();
  await page.addInitScript(() => {
    const sectionKeys = Object.keys(localStorage).filter((key) => /\.(list|stock)$/.test(key));
    sectionKeys.forEach((key) => localStorage.removeItem(key));
  });

  // A request that is never answered keeps the skeleton on screen.
  await page.route('**/api/v1/snapshot*', () => {});
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('stock-loading');

  await page.route('**/api/v1/snapshot*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('stock.errorTitle'))).toBeVisible();
  await capture('stock-error');
});

test('stock of a visitor', async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('welcome.scanWithoutAccount') }).click();
  await expect(page.getByText(t('scanner.hint'))).toBeVisible();
  await page.goto('/stock');
  await expect(page.getByText(t('stock.signedOutTitle'))).toBeVisible();
  await capture('stock-signed-out');
});

test.describe('scanning into stock', () => {
  test.use({ cameraCode: { format: 'ean13', text: SAMPLE_BARCODES.rice } });

  test('confirmation', async ({ page, t, capture }) => {
    await openSignedInApp(page, { url: '/scanner?mode=stock' });
    await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
    await capture('stock-scanner');
  });
});
