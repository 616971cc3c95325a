import { screen, userEvent } from '@testing-library/react-native';

import { renderSignedInApp, scanCode } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

test('check 2: a scanned barcode shows name, score, badges, ingredients and nutrition', async () => {
  await renderSignedInApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Scan product' }));
  await scanCode(SAMPLE_BARCODES.glutenTag);

  expect(await screen.findByText('Biscoito recheado de chocolate')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score 62 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('High in added sugar')).toBeOnTheScreen();
  expect(screen.getByText('High in saturated fat')).toBeOnTheScreen();
  expect(screen.getByText(/^Farinha de trigo enriquecida/)).toBeOnTheScreen();
  expect(screen.getByText('483 kcal')).toBeOnTheScreen();
});

test('check 3: avoiding gluten shows a warning on this phone and not on a second one', async () => {
  const firstPhone = await renderSignedInApp({ url: '/account' });
  await userEvent.press(await screen.findByRole('switch', { name: 'Gluten' }));
  await userEvent.press(screen.getByRole('button', { name: 'Scan product' }));
  await scanCode(SAMPLE_BARCODES.glutenTag);
  expect(await screen.findByRole('alert', { name: /Contains gluten/ })).toBeOnTheScreen();
  await firstPhone.quit();

  await renderSignedInApp({ url: '/account', email: firstPhone.email });

  expect(await screen.findByRole('switch', { name: 'Gluten' })).not.toBeChecked();
});

test('check 4: a solid with 700 mg of sodium per 100 g is high in sodium', async () => {
  await renderSignedInApp({ url: `/product/${SAMPLE_BARCODES.highSodium}` });

  expect(await screen.findByText('High in sodium')).toBeOnTheScreen();
});
