import { test } from '../browser/fixtures';
import { openSignedInApp } from '../browser/shopper';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { seedAccount } from '../support/seedAccount';
import { seedReferencePrice } from '../support/seedReferencePrice';

const barcode = SAMPLE_BARCODES.glutenTag;

test('Pro prices', async ({ page, t, capture }) => {
  const { email } = await seedAccount({ preset: 'pro' });
  await openSignedInApp(page, { email, url: `/product/${barcode}` });
  await page
    .getByText(t('prices.cheapest'))
    .first()
    .evaluate((pill) => pill.scrollIntoView({ block: 'center' }));
  await capture('product-prices-pro');
});

test('free prices', async ({ page, t, capture }) => {
  await seedReferencePrice({ barcode, storeName: 'Atacado Central' });
  await openSignedInApp(page, { url: `/product/${barcode}` });
  await page
    .getByText(t('prices.referenceNote'))
    .evaluate((note) => note.scrollIntoView({ block: 'center' }));
  await capture('product-prices-free');
});
