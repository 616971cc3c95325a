import type { ServerResponse } from 'node:http';

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Runtime } from '@/runtime/createRuntime';

import { startLocalServer } from '../support/localServer';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, scanCode, scanFrames, setOnline } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

const url = '/scanner?mode=list';

function avoidGluten(runtime: Runtime) {
  return runtime.preferences.setAvoidances({ avoidGluten: true });
}

async function submitName(name: string) {
  await userEvent.paste(await screen.findByLabelText('Product name'), name);
  await pressButton('Add');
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

  test('the confirmation carries the warning', async () => {
    await renderSignedInApp({ url, prepare: avoidGluten });

    await scanCode(SAMPLE_BARCODES.glutenTag);

    expect(await screen.findByText('contains gluten')).toBeOnTheScreen();
  });
});

test('a warning outlasts the next scan, until it is dismissed', async () => {
  await renderSignedInApp({ url, prepare: avoidGluten });
  await scanCode(SAMPLE_BARCODES.glutenTag);
  await screen.findByText('contains gluten');

  await scanCode(SAMPLE_BARCODES.rice);
  await screen.findByText('Arroz branco tipo 1 is on the list');

  expect(screen.getByRole('alert')).toHaveTextContent(/Contains gluten.*Biscoito recheado/);
  await pressButton('Got it');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

describe('naming', () => {
  test('an unknown product keeps its barcode', async () => {
    const { runtime } = await renderSignedInApp({ url });

    await scanCode(SAMPLE_BARCODES.unknown);
    await submitName('Doce de leite');

    await screen.findByText('Doce de leite is on the list');
    expect(runtime.list.getItems()).toMatchObject([{ barcode: SAMPLE_BARCODES.unknown }]);
  });

  test('an uncached product named offline is not confirmed', async () => {
    const { device } = await renderSignedInApp({ url, prepare: avoidGluten });
    await setOnline(device, false);

    await scanCode(SAMPLE_BARCODES.rice);
    await submitName('Arroz');

    expect(await screen.findByText('gluten not confirmed')).toBeOnTheScreen();
  });

  test('a weighing label is saved with no barcode', async () => {
    const { runtime } = await renderSignedInApp({ url });

    await scanCode(SAMPLE_BARCODES.storeLabel);
    await submitName('Queijo');

    await screen.findByText('Queijo is on the list');
    expect(runtime.list.getItems()).toMatchObject([{ name: 'Queijo', barcode: null }]);
  });
});

describe('while Open Food Facts has not answered', () => {
  let server: Awaited<ReturnType<typeof startLocalServer>>;
  let openResponses: ServerResponse[];

  beforeEach(async () => {
    openResponses = [];
    server = await startLocalServer((_request, response) => openResponses.push(response));
  });
  afterEach(async () => {
    await screen.unmount();
    await server.stop();
  });

  test('the next product can be scanned', async () => {
    await renderSignedInApp({ url, openFoodFactsUrl: server.url });

    await scanCode(SAMPLE_BARCODES.rice);
    await scanCode(SAMPLE_BARCODES.milk);

    expect(screen.getByText('Looking up 2 products…')).toBeOnTheScreen();
  });

  test('the product can be named without waiting', async () => {
    await renderSignedInApp({ url, openFoodFactsUrl: server.url });
    await scanCode(SAMPLE_BARCODES.rice);

    await pressButton('Type the name');
    await submitName('Arroz');

    expect(await screen.findByText('Arroz is on the list')).toBeOnTheScreen();
  });

  test('a scan is saved when the app leaves the foreground', async () => {
    const { device, runtime } = await renderSignedInApp({ url, openFoodFactsUrl: server.url });
    await scanCode(SAMPLE_BARCODES.rice);

    await act(() => device.background());

    expect(runtime.list.getItems()).toMatchObject([{ barcode: SAMPLE_BARCODES.rice }]);
  });

  test('closing the scanner saves the scan, and the answer then names it', async () => {
    await renderSignedInApp({ url, openFoodFactsUrl: server.url });
    await scanCode(SAMPLE_BARCODES.rice);
    await waitFor(() => expect(openResponses).toHaveLength(1));

    await pressButton('Close');
    await screen.findByText(`Product ${SAMPLE_BARCODES.rice}`);
    openResponses[0]?.end(JSON.stringify({ status: 1, product: { product_name: 'Arroz' } }));

    expect(await screen.findByText('Arroz')).toBeOnTheScreen();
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
