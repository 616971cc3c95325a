import { screen, waitFor } from '@testing-library/react-native';

import { replaceText } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, setOnline } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

const barcode = SAMPLE_BARCODES.rice;

test.each([
  ['list', '/'],
  ['stock', '/stock'],
] as const)('a %s scan keeps the edit that was open when its name arrived', async (name, url) => {
  const { device, runtime } = await renderSignedInApp({ url });
  const collection = runtime[name];
  await setOnline(device, false);
  collection.addItem({ name: 'Arroz branco tipo 1' });
  collection.addItem({ name: `Product ${barcode}`, barcode });
  await pressButton(new RegExp(`^Product ${barcode}`));
  await screen.findByRole('button', { name: 'Save' });
  await setOnline(device, true);
  await runtime.products.lookUpProduct(barcode);

  await replaceText('Quantity', '5');
  await pressButton('Save');

  await waitFor(() => expect(collection.getItems()).toMatchObject([{ barcode, quantity: '6' }]));
});
