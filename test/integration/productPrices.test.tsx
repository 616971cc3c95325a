import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { renderApp, renderSignedInApp } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { seedAccount } from '../support/seedAccount';
import { seedReferencePrice } from '../support/seedReferencePrice';

/** Unknown to the stub Open Food Facts server. */
const UNLISTED_BARCODE = '7899999000015';

test('a visitor sees the reference price of a product that Open Food Facts lacks', async () => {
  await seedReferencePrice({ barcode: UNLISTED_BARCODE, prices: ['4.00', '5.00', '9.00'] });

  await renderApp({ url: `/product/${UNLISTED_BARCODE}` });

  expect(await screen.findByText('R$ 5,00')).toBeOnTheScreen();
});

test('a free user is invited to Pro', async () => {
  await renderSignedInApp({ url: `/product/${SAMPLE_BARCODES.highSodium}` });

  expect(await screen.findByText('What did you pay before?')).toBeOnTheScreen();
});

test('a product without data shows no invitation to Pro', async () => {
  await renderSignedInApp({ url: `/product/${SAMPLE_BARCODES.unknown}` });

  await screen.findByText('Not in the database');

  expect(screen.queryByText('What did you pay before?')).not.toBeOnTheScreen();
});

test('a Pro user sees the price at each store and over the years', async () => {
  const barcode = SAMPLE_BARCODES.highSodium;
  const { email } = await seedAccount({
    proExpiresAt: addDays(new Date(), 30),
    purchases: [
      { daysAgo: 500, storeName: 'Buriti', items: [{ name: 'Molho', barcode, pricePaid: '3.29' }] },
      { daysAgo: 5, storeName: 'Ipê', items: [{ name: 'Molho', barcode, pricePaid: '4.19' }] },
    ],
  });

  await renderSignedInApp({ email, url: `/product/${barcode}` });

  expect(
    await screen.findByLabelText(/^Average price by month: from R\$.3,29 .* to R\$.4,19/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Buriti')).toBeOnTheScreen();
});
