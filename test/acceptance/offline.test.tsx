import { act, screen, userEvent } from '@testing-library/react-native';

import type { Runtime } from '@/runtime/createRuntime';

import { addItem } from '../support/listSteps';
import { startLocalServer } from '../support/localServer';
import { pressButton } from '../support/pressButton';
import { renderApp, renderSignedInApp, scanCode, setOnline } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

const VIEWED_PRODUCT_NAME = 'Biscoito recheado de chocolate';

/** Leaves a phone with one list item and one viewed product, and the app closed. */
async function preparePhone() {
  const { device, email, quit } = await renderSignedInApp({
    url: `/product/${SAMPLE_BARCODES.glutenTag}`,
    prepare: (runtime: Runtime) => runtime.list.addItem({ name: 'Farinha de mandioca' }),
  });
  await screen.findByText(VIEWED_PRODUCT_NAME);
  await quit();
  return { device, email };
}

async function scanProduct(barcode: string) {
  await pressButton('Scan product');
  await scanCode(barcode);
}

describe('check 11: after a restart in airplane mode', () => {
  async function restartOffline() {
    const { device, email } = await preparePhone();
    device.setOnline(false);
    return { email, ...(await renderApp({ device })) };
  }

  test('the list and a viewed product open', async () => {
    await restartOffline();
    expect(await screen.findByText('Farinha de mandioca')).toBeOnTheScreen();

    await scanProduct(SAMPLE_BARCODES.glutenTag);

    expect(await screen.findByText(VIEWED_PRODUCT_NAME)).toBeOnTheScreen();
  });

  test('a new barcode shows the offline message', async () => {
    await restartOffline();

    await scanProduct(SAMPLE_BARCODES.highSodium);

    expect(await screen.findByText('Offline, product not cached')).toBeOnTheScreen();
  });

  test('that product loads by itself when the connection returns', async () => {
    const { device } = await restartOffline();
    await scanProduct(SAMPLE_BARCODES.highSodium);
    await screen.findByText('Offline, product not cached');

    await setOnline(device, true);

    expect(await screen.findByText('High in sodium')).toBeOnTheScreen();
  });

  test('a tick survives another restart and reaches a second phone', async () => {
    const { device, email, quit } = await restartOffline();
    await userEvent.press(await screen.findByRole('checkbox', { name: /Farinha de mandioca/ }));
    await quit();

    device.setOnline(true);
    const reconnected = await renderApp({ device });
    await screen.findByRole('checkbox', { checked: true });
    await act(reconnected.runtime.syncNow);
    await reconnected.quit();
    await renderSignedInApp({ email });

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });
});

describe('check 11: with servers that accept the connection and never answer', () => {
  let silentServer: Awaited<ReturnType<typeof startLocalServer>>;

  beforeEach(async () => {
    silentServer = await startLocalServer(() => {});
    const { device } = await preparePhone();
    await renderApp({ device, apiUrl: silentServer.url, openFoodFactsUrl: silentServer.url });
  });

  afterEach(() => silentServer.stop());

  // Shorter than every request timeout, so a screen that waited for a request would fail.
  const WITHOUT_NETWORK_WAIT = { timeout: 5_000 };

  test('the list opens and takes an item', async () => {
    await screen.findByText('Farinha de mandioca', {}, WITHOUT_NETWORK_WAIT);

    await addItem('Pequi em conserva');

    expect(screen.getByRole('checkbox', { name: /Pequi em conserva/ })).toBeOnTheScreen();
  });

  test('a viewed product opens', async () => {
    await scanProduct(SAMPLE_BARCODES.glutenTag);

    expect(
      await screen.findByText(VIEWED_PRODUCT_NAME, {}, WITHOUT_NETWORK_WAIT),
    ).toBeOnTheScreen();
  });

  test('a new barcode ends in the offline message', async () => {
    await scanProduct(SAMPLE_BARCODES.highSodium);

    expect(await screen.findByText('Offline, product not cached')).toBeOnTheScreen();
  });
});
