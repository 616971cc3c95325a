import { screen, userEvent } from '@testing-library/react-native';

import type { Avoidances } from '@/domain/avoidance';

import { createEmailAddress, STUB_URL } from '../support/addresses';
import { pressButton } from '../support/pressButton';
import { renderApp, renderSignedInApp, scanCode, setOnline } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { readSignInCode } from '../support/signInCode';

function openProduct(sample: keyof typeof SAMPLE_BARCODES, avoidances: Partial<Avoidances> = {}) {
  return renderSignedInApp({
    url: `/product/${SAMPLE_BARCODES[sample]}`,
    prepare: (runtime) => runtime.preferences.setAvoidances(avoidances),
  });
}

describe('score', () => {
  test('lists each term under "How we calculate"', async () => {
    await openProduct('glutenTag');

    await pressButton('How we calculate');

    expect(screen.getAllByText('−15')).toHaveLength(2);
    for (const points of ['−19.32', '+5.2', '+5.7', '62 out of 100']) {
      expect(screen.getByText(points)).toBeOnTheScreen();
    }
  });

  test('shows the Nutri-Score and the NOVA group of the record', async () => {
    await openProduct('glutenTag');

    expect(await screen.findByText('Nutri-Score E')).toBeOnTheScreen();
    expect(screen.getByText('NOVA 4')).toBeOnTheScreen();
  });

  test('shows a dash and names the missing values when data is incomplete', async () => {
    await openProduct('incomplete');

    expect(await screen.findByText('Incomplete data')).toBeOnTheScreen();
    expect(screen.getByText('—')).toBeOnTheScreen();
    expect(screen.getByText(/total sugars, saturated fat, sodium/)).toBeOnTheScreen();
  });

  test('states unknown added sugar together with total sugars', async () => {
    await openProduct('estimatedSugar');

    expect(await screen.findByText('Added sugar unknown')).toBeOnTheScreen();
    expect(screen.getByText(/Total sugars: 58 g per 100 g/)).toBeOnTheScreen();
  });

  test.each([
    ['liquid', 'Nutrition · per 100 ml'],
    ['prepared', 'Nutrition · per 100 g, as prepared'],
  ] as const)('labels the table of the %s sample', async (sample, expectedTitle) => {
    await openProduct(sample);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('avoidances', () => {
  test.each([
    ['traces', 'May contain gluten'],
    ['conflict', 'The data on this product disagree. Check the label.'],
    ['estimatedSugar', 'Gluten not confirmed'],
    ['unknown', 'Gluten not confirmed'],
    ['rateLimited', 'Gluten not confirmed'],
  ] as const)('warns about the %s sample with "%s"', async (sample, expectedText) => {
    await openProduct(sample, { avoidGluten: true });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('joins two unconfirmed substances in one warning', async () => {
    await openProduct('unknown', { avoidGluten: true, avoidLactose: true });

    expect(await screen.findByText('Gluten and lactose not confirmed')).toBeOnTheScreen();
  });

  test('says that lactose-free dairy contains milk, with no warning', async () => {
    await openProduct('lactoseFree', { avoidLactose: true });

    expect(await screen.findByText('Lactose-free, contains milk')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('applies an answer to the question at once', async () => {
    await renderSignedInApp({ url: `/product/${SAMPLE_BARCODES.milk}` });

    await pressButton('Lactose');

    expect(screen.getByText('Contains lactose')).toBeOnTheScreen();
  });

  test('asks the question on the first product only', async () => {
    await renderSignedInApp({ url: `/product/${SAMPLE_BARCODES.milk}` });
    await screen.findByText('Do you avoid either of these?');

    await pressButton('Scan another product');
    await scanCode(SAMPLE_BARCODES.rice);

    await screen.findByText('Arroz branco tipo 1');
    expect(screen.queryByText('Do you avoid either of these?')).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('says that the product is not cached, and loads it on reconnect', async () => {
    const { device } = await renderSignedInApp({ url: '/scanner' });
    await setOnline(device, false);

    await scanCode(SAMPLE_BARCODES.rice);
    expect(await screen.findByText('Offline, product not cached')).toBeOnTheScreen();
    await setOnline(device, true);

    expect(await screen.findByText('Arroz branco tipo 1')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('"Add to list" saves the name and the barcode', async () => {
    const { runtime } = await openProduct('rice');
    await screen.findByText('Arroz branco tipo 1');

    await pressButton('Add to list');

    expect(screen.getByText('1 un on the list')).toBeOnTheScreen();
    expect(runtime.list.getItems()).toMatchObject([
      { name: 'Arroz branco tipo 1', barcode: SAMPLE_BARCODES.rice, inCart: false },
    ]);
  });

  test('"Add to cart" saves the price and the quantity', async () => {
    const { runtime } = await openProduct('milk');
    await screen.findByText('Leite integral');

    await pressButton('Add to cart');
    await userEvent.paste(screen.getByLabelText('Price per unit'), '5,49');
    await pressButton('Increase the quantity');
    expect(screen.getByText('R$ 10,98')).toBeOnTheScreen();
    await pressButton('Add');

    expect(await screen.findByText('2 un in the cart')).toBeOnTheScreen();
    expect(runtime.list.getItems()).toMatchObject([{ pricePaid: '5.49', inCart: true }]);
  });

  test('a product that is not in the database is added by name and keeps its barcode', async () => {
    const { runtime } = await openProduct('unknown');
    await screen.findByText('Not in the database');

    await pressButton('Add to list');
    await userEvent.type(screen.getByLabelText('Product name'), 'Doce de leite');
    await pressButton('Add');

    await screen.findByText('Doce de leite is on the list');
    expect(runtime.list.getItems()).toMatchObject([{ barcode: SAMPLE_BARCODES.unknown }]);
  });

  test('an attached product goes in the cart with the quantity of the typed row', async () => {
    const { runtime } = await renderSignedInApp({
      url: `/product/${SAMPLE_BARCODES.milk}`,
      prepare: ({ list }) => list.addItem({ name: 'leite', quantity: '3' }),
    });

    await pressButton('Attach');
    await pressButton('Add to cart');
    await pressButton('Add');

    await screen.findByText('3 un in the cart');
    expect(runtime.list.getItems()).toMatchObject([{ name: 'Leite integral' }]);
  });

  test('a visitor is asked to sign in, and the addition then completes', async () => {
    const email = createEmailAddress();
    await renderApp();
    await pressButton('Scan without an account');
    await scanCode(SAMPLE_BARCODES.rice);
    await screen.findByText('Arroz branco tipo 1');

    await pressButton('Add to list');
    await userEvent.paste(await screen.findByLabelText('E-mail'), email);
    await pressButton('Send code');
    const codeField = await screen.findByLabelText('6-digit code');
    await userEvent.paste(codeField, await readSignInCode(STUB_URL, email));

    expect(await screen.findByText('1 un on the list')).toBeOnTheScreen();
  });
});
