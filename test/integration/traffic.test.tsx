import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { API_URL, createEmailAddress, STUB_URL } from '../support/addresses';
import { createFakeDevice } from '../support/fakeDevice';
import { createStore, replaceText } from '../support/listSteps';
import { startPhone } from '../support/phones';
import { pressButton } from '../support/pressButton';
import { startRecordingProxy } from '../support/recordingProxy';
import { renderApp, scanCode } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { signIn } from '../support/signIn';

let api: Awaited<ReturnType<typeof startRecordingProxy>>;
let openFoodFacts: typeof api;

beforeEach(async () => {
  api = await startRecordingProxy(API_URL);
  openFoodFacts = await startRecordingProxy(STUB_URL);
});
afterEach(() => Promise.all([api.stop(), openFoodFacts.stop()]));

test('the traffic of a whole shopping trip contains no avoidance setting', async () => {
  const device = createFakeDevice();
  const phone = await startPhone({ device, apiUrl: api.url });
  phone.preferences.setAvoidances({ avoidLactose: true });
  await signIn(phone, createEmailAddress());
  await phone.stop();

  const app = await renderApp({
    device,
    url: '/account',
    apiUrl: api.url,
    openFoodFactsUrl: openFoodFacts.url,
  });
  await userEvent.press(await screen.findByRole('switch', { name: 'Gluten' }));
  await pressButton('Scan product');
  await scanCode(SAMPLE_BARCODES.glutenTag);
  await screen.findByRole('alert', { name: /Contains gluten/ });
  await pressButton('Add to cart');
  await replaceText('Price per unit', '5,49');
  await pressButton('Add');
  await act(() => router.navigate('/checkout'));
  await createStore('Mercado Ipê', 'Cuiabá');
  await pressButton('Finish');
  await act(app.runtime.exportData);
  await act(app.runtime.session.signOut);
  await app.quit();

  const traffic = `${api.getTraffic()}\n${openFoodFacts.getTraffic()}`;
  // The recording is readable, and covers HTTP bodies, the socket and Open Food Facts.
  expect(traffic).toContain('"type":"checkout"');
  expect(traffic).toContain('40{"token":');
  expect(traffic).toContain(`GET /api/v2/product/${SAMPLE_BARCODES.glutenTag}`);
  expect(traffic).not.toMatch(/avoid|gl[uú]ten|lactose/i);
});
