import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

const PANTRY = [
  { name: 'Café torrado 500 g', quantity: '1' },
  { name: 'Arroz branco tipo 1', quantity: '2', barcode: SAMPLE_BARCODES.rice },
  { name: 'Açúcar', quantity: '1.5', unit: 'kg' },
  { name: 'Detergente neutro', quantity: '3' },
  { name: 'Leite integral 1 L', quantity: '4' },
  { name: 'Óleo de soja', quantity: '900', unit: 'ml' },
  { name: 'Ovos', quantity: '12' },
  { name: 'Papel higiênico folha dupla neutro com 12 rolos', quantity: '1' },
] as const;

test('stock', async ({ page, t, capture }) => {
  await openSignedInApp(page, {
    url: '/stock',
    prepare: ({ stock }) => PANTRY.forEach((entry) => stock.addItem(entry)),
  });
  await page.getByRole('button', { name: t('stock.decrease', { name: PANTRY[0].name }) }).click();
  await expect(page.getByText(t('stock.section.ranOut'), { exact: true })).toBeVisible();
  await capture('stock-ran-out');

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
