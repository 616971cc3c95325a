import type { Page } from '@playwright/test';

import { expect, test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

const PACKAGE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 100" width="240" height="400">
  <path d="M8 22 16 6h28l8 16v72H8z" fill="#2563eb"/><circle cx="30" cy="56" r="15" fill="#fff"/></svg>`;

function openProduct(
  page: Page,
  sample: keyof typeof SAMPLE_BARCODES,
  { avoidLactose = false } = {},
) {
  return openSignedInApp(page, {
    url: `/product/${SAMPLE_BARCODES[sample]}`,
    prepare: (runtime) => runtime.preferences.setAvoidances({ avoidGluten: true, avoidLactose }),
  });
}

test('product sheet', async ({ page, t, capture }) => {
  await openProduct(page, 'glutenTag');
  await expect(page.getByText(t('allergens.warning.gluten.contains')).first()).toBeVisible();
  await capture('product-warning');

  await page.getByRole('button', { name: t('score.explanation.title') }).click();
  await capture('product-score-explanation');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('product.addToCart') }).click();
  await page.getByLabel(t('fields.priceLabel.un')).fill('3,79');
  await capture('product-add-to-cart');
  await page.getByRole('button', { name: t('product.confirmAdd'), exact: true }).click();
  await capture('product-added');

  await page.getByRole('button', { name: t('common.undo') }).click();
  await page
    .getByText(t('nutrition.flag.addedSugar'), { exact: true })
    .evaluate((label) => label.scrollIntoView({ block: 'center' }));
  await capture('product-flags');
  await page.getByText(t('nutrition.nutriment.fiber'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('product-nutrition');
  await page.getByText(t('product.openSource')).scrollIntoViewIfNeeded();
  await capture('product-credit');
});

test('first product', async ({ page, t, capture }) => {
  await openSignedInApp(page, { url: `/product/${SAMPLE_BARCODES.traces}` });
  await expect(page.getByText(t('allergens.question.title'))).toBeVisible();
  await capture('product-avoidance-question');
});

test('product resembling a typed item', async ({ page, t, capture }) => {
  await openSignedInApp(page, {
    url: `/product/${SAMPLE_BARCODES.milk}`,
    prepare: ({ list, preferences }) => {
      list.addItem({ name: 'leite', quantity: '3' });
      return preferences.setAvoidances({});
    },
  });
  await expect(page.getByText(t('product.attach.question', { name: 'leite' }))).toBeVisible();
  await capture('product-attach-offer');
});

test('product data variants', async ({ page, t, capture }) => {
  await openProduct(page, 'noFlags');
  for (const sample of ['lactoseFree', 'estimatedSugar', 'incomplete', 'poorScore'] as const) {
    await page.goto(`/product/${SAMPLE_BARCODES[sample]}`);
    await expect(page.getByText(t('score.explanation.title'))).toBeVisible();
    await capture(`product-${sample.replace(/[A-Z]/g, '-$&').toLowerCase()}`);
  }
});

test('product photo', async ({ page, capture }) => {
  const imageUrl = 'https://images.example.com/front.svg';
  await page.route(imageUrl, (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: PACKAGE_SVG }),
  );
  await page.route('**/api/v2/product/**', async (route) => {
    const response = await route.fetch();
    const reply = await response.json();
    await route.fulfill({
      response,
      json: { ...reply, product: { ...reply.product, image_url: imageUrl } },
    });
  });
  const photoRequest = page.waitForResponse(imageUrl);
  await openProduct(page, 'milk');
  await photoRequest;
  await capture('product-photo');
});

test('product without data', async ({ page, t, capture }) => {
  await openProduct(page, 'unknown', { avoidLactose: true });
  await expect(page.getByText(t('product.missing.notFound.title'))).toBeVisible();
  await capture('product-not-found');
  await page.getByRole('button', { name: t('product.addToCart') }).click();
  await capture('product-add-by-name');

  await page.goto(`/product/${SAMPLE_BARCODES.storeLabel}`);
  await expect(page.getByText(t('product.missing.storeLabel.title'))).toBeVisible();
  await capture('product-store-label');

  await page.route('**/api/v2/product/**', (route) => route.abort());
  await page.goto(`/product/${SAMPLE_BARCODES.rice}`);
  await expect(page.getByText(t('product.missing.unavailable.title'))).toBeVisible();
  await capture('product-offline');

  // A request that is never answered keeps the skeleton on screen.
  await page.route('**/api/v2/product/**', () => {});
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('product-loading');
});
