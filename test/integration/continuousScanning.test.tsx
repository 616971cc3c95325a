import type { ServerResponse } from 'node:http';

import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Runtime } from '@/runtime/createRuntime';

import { startLocalServer } from '../support/localServer';
import { pressButton } from '../support/pressButton';
import {
  renderApp,
  renderSignedInApp,
  scanCode,
  scanFrames,
  setOnline,
} from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const url = '/scanner?mode=list';

function avoidGluten(runtime: Runtime) {
  return runtime.preferences.setAvoidances({ avoidGluten: true });
}

async function submitName(name: string, buttonName: string) {
  await userEvent.paste(await screen.findByLabelText('Product name'), name);
  await pressButton(buttonName);
}

describe('adding', () => {
  test('adds each product once, however many events its scan fires', async () => {
    const { runtime } = await renderSignedInApp({ url });

    const { rice, milk } = SAMPLE_BARCODES;
    await scanFrames([rice, rice, milk, rice, milk]);

    await waitFor(() => expect(runtime.list.getItems()).toHaveLength(2));
    expect(runtime.list.getItems()).toMatchObject([{ quantity: '1' }, { quantity: '1' }]);
  });

  test('a product that is still to buy has its quantity raised', async () => {
    await renderSignedInApp({
      url,
      prepare: ({ list }) => list.addItem({ name: 'Arroz', barcode: SAMPLE_BARCODES.rice }),
    });

    await scanCode(SAMPLE_BARCODES.rice);

    expect(screen.getByText('Arroz: 2 un on the list')).toBeOnTheScreen();
  });

  test('Undo removes the addition', async () => {
    const { runtime } = await renderSignedInApp({ url });
    await scanCode(SAMPLE_BARCODES.rice);

    await pressButton('Undo');

    expect(runtime.list.getItems()).toEqual([]);
  });

  test('Undo takes the scan off a typed row of the same name', async () => {
    const { runtime } = await renderSignedInApp({
      url,
      prepare: ({ list }) => list.addItem({ name: 'Leite integral', quantity: '2' }),
    });
    await scanCode(SAMPLE_BARCODES.milk);
    await screen.findByText('Leite integral: 3 un on the list');

    await pressButton('Undo');

    expect(runtime.list.getItems()).toMatchObject([
      { name: 'Leite integral', barcode: null, quantity: '2' },
    ]);
  });

  test('the confirmation carries the warning', async () => {
    await renderSignedInApp({ url, prepare: avoidGluten });

    await scanCode(SAMPLE_BARCODES.glutenTag);

    expect(await screen.findByText('contains gluten')).toBeOnTheScreen();
  });
});

test('a warning outlasts the next scan', async () => {
  await renderSignedInApp({ url, prepare: avoidGluten });
  await scanCode(SAMPLE_BARCODES.glutenTag);
  await screen.findByText('contains gluten');

  await scanCode(SAMPLE_BARCODES.rice);
  await screen.findByText('Arroz branco tipo 1 is on the list');

  expect(screen.getByRole('alert')).toHaveTextContent(/Contains gluten.*Biscoito recheado/);
});

test('the warning of an earlier scan can be dismissed', async () => {
  await renderSignedInApp({ url, prepare: avoidGluten });
  await scanFrames([SAMPLE_BARCODES.glutenTag, SAMPLE_BARCODES.rice]);

  await pressButton('Got it');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

describe('naming', () => {
  test('an unknown product keeps its barcode', async () => {
    const { runtime } = await renderSignedInApp({ url });

    await scanCode(SAMPLE_BARCODES.unknown);
    await submitName('Doce de leite', 'Save');

    await screen.findByText('Doce de leite is on the list');
    expect(runtime.list.getItems()).toMatchObject([{ barcode: SAMPLE_BARCODES.unknown }]);
  });

  test("another phone's unnamed row is named when it is scanned again", async () => {
    const { milk } = SAMPLE_BARCODES;
    await renderSignedInApp({
      url,
      prepare({ list }) {
        // Like another phone's row, one that got its provisional name in an edit is not named unasked.
        list.addItem({ name: 'Leite', barcode: milk });
        list.updateItem(list.getItems()[0]!.id, { name: `Produto ${milk}` });
      },
    });

    await scanCode(milk);

    expect(await screen.findByText('Leite integral: 2 un on the list')).toBeOnTheScreen();
  });

  test('a weighing label is saved with no barcode', async () => {
    const { runtime } = await renderSignedInApp({ url });

    await scanCode(SAMPLE_BARCODES.storeLabel);
    await submitName('Queijo', 'Add');

    await screen.findByText('Queijo is on the list');
    expect(runtime.list.getItems()).toMatchObject([{ name: 'Queijo', barcode: null }]);
  });
});

describe('an uncached product scanned offline', () => {
  async function scanRiceOffline() {
    const app = await renderSignedInApp({ url, prepare: avoidGluten });
    await setOnline(app.device, false);
    await scanCode(SAMPLE_BARCODES.rice);
    await screen.findByText('Offline, product not cached');
    return app;
  }

  test('is not confirmed', async () => {
    await scanRiceOffline();

    expect(screen.getByText('gluten not confirmed')).toBeOnTheScreen();
  });

  test('is named on reconnect', async () => {
    const { device } = await scanRiceOffline();

    await setOnline(device, true);

    expect(await screen.findByText('Arroz branco tipo 1 is on the list')).toBeOnTheScreen();
  });
});

describe('while Open Food Facts has not answered', () => {
  let server: Awaited<ReturnType<typeof startLocalServer>>;
  let openResponses: Map<string | undefined, ServerResponse>;

  beforeEach(async () => {
    openResponses = new Map();
    server = await startLocalServer((request, response) =>
      openResponses.set(request.url?.match(/product\/(\d+)/)?.[1], response),
    );
  });
  afterEach(async () => {
    await screen.unmount();
    await server.stop();
  });

  const openScanner = () =>
    renderSignedInApp({ url, openFoodFactsUrl: server.url, prepare: avoidGluten });

  async function answerLookup(barcode: string, name: string, categoryTags: string[] = []) {
    await waitFor(() => expect(openResponses.has(barcode)).toBe(true));
    const product = { product_name: name, categories_tags: categoryTags };
    openResponses.get(barcode)?.end(JSON.stringify({ status: 1, product }));
  }

  test('each scan is already on the list', async () => {
    const { runtime } = await openScanner();

    await scanCode(SAMPLE_BARCODES.rice);
    await scanCode(SAMPLE_BARCODES.milk);

    expect(runtime.list.getItems()).toMatchObject([
      { barcode: SAMPLE_BARCODES.rice },
      { barcode: SAMPLE_BARCODES.milk },
    ]);
  });

  test('the product can be named without waiting', async () => {
    await openScanner();
    await scanCode(SAMPLE_BARCODES.rice);

    await pressButton('Type the name');
    await submitName('Arroz', 'Save');

    expect(await screen.findByText('Arroz is on the list')).toBeOnTheScreen();
  });

  test('a product that has no name keeps its category under the typed one', async () => {
    const { runtime } = await openScanner();
    await scanCode(SAMPLE_BARCODES.rice);
    await answerLookup(SAMPLE_BARCODES.rice, '', ['en:frozen-foods']);

    await submitName('Aquele da caixa azul', 'Save');

    await waitFor(() => expect(runtime.list.getItems()).toMatchObject([{ category: 'frozen' }]));
  });

  test('a scan outlasts the app, and is named after the restart', async () => {
    const { device, quit } = await openScanner();
    await scanCode(SAMPLE_BARCODES.rice);
    await quit();

    await renderApp({ device });

    expect(await screen.findByText('Arroz branco tipo 1')).toBeOnTheScreen();
  });

  test('the scanner can be closed, and the answer then names the row', async () => {
    await openScanner();
    await scanCode(SAMPLE_BARCODES.rice);
    await pressButton('Close');
    await screen.findByText(`Product ${SAMPLE_BARCODES.rice}`);

    await answerLookup(SAMPLE_BARCODES.rice, 'Arroz');

    expect(await screen.findByText('Arroz')).toBeOnTheScreen();
  });

  test('a warning that arrives after the next scan gives a haptic', async () => {
    await openScanner();
    await scanFrames([SAMPLE_BARCODES.glutenTag, SAMPLE_BARCODES.rice]);
    jest.mocked(notificationAsync).mockClear();

    await answerLookup(SAMPLE_BARCODES.glutenTag, 'Farinha de trigo');

    await screen.findByRole('alert');
    expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
  });

  test('dismissing one warning does not hide that of an answer that comes later', async () => {
    const { rice, milk, glutenTag } = SAMPLE_BARCODES;
    await openScanner();
    await scanFrames([glutenTag, rice, milk]);
    await answerLookup(glutenTag, 'Farinha de trigo');
    await pressButton('Got it');

    await answerLookup(rice, 'Cevadinha');

    expect(await screen.findByRole('alert')).toHaveTextContent('Contains glutenCevadinha');
  });
});

describe('a product that resembles a typed row', () => {
  async function scanMilkOverTypedRow() {
    const app = await renderSignedInApp({
      url,
      prepare: ({ list }) => list.addItem({ name: 'leite', quantity: '3' }),
    });
    await scanCode(SAMPLE_BARCODES.milk);
    await screen.findByText('Is this the “leite” on your list?');
    return app.runtime.list;
  }

  test('is attached to that row, which keeps its quantity', async () => {
    const list = await scanMilkOverTypedRow();

    await pressButton('Attach');

    expect(list.getItems()).toMatchObject([
      { name: 'Leite integral', barcode: SAMPLE_BARCODES.milk, quantity: '3' },
    ]);
  });

  test('Undo after attaching restores the typed row', async () => {
    const list = await scanMilkOverTypedRow();
    await pressButton('Attach');

    await pressButton('Undo');

    expect(list.getItems()).toMatchObject([{ name: 'leite', barcode: null, quantity: '3' }]);
  });

  test('gets a row of its own when the offer is declined', async () => {
    const list = await scanMilkOverTypedRow();

    await pressButton('Not this one');

    expect(
      list
        .getItems()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Leite integral', 'leite']);
  });
});
