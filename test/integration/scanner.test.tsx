import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';

import { setCameraPermission } from '../support/fakeCamera';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, scanCode, setOnline } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  setCameraPermission('granted');
});

async function typeCode(code: string) {
  await pressButton('Type the code');
  await userEvent.paste(screen.getByLabelText('Barcode'), code);
  await pressButton('Find product');
}

describe('camera', () => {
  test.each([
    ['ean8', '96385074', '96385074'],
    ['upc_a', '078000003864', '0078000003864'],
    ['ean13', '078000003864', '0078000003864'],
    ['upc_e', '07838604', '0078000003864'],
  ])('reads %s %s as %s', async (type, data, expectedBarcode) => {
    await renderSignedInApp({ url: '/scanner' });

    await scanCode(data, type);

    expect(await screen.findByText(`Barcode ${expectedBarcode}`)).toBeOnTheScreen();
  });

  test('ignores an event without data and a wrong check digit', async () => {
    await renderSignedInApp({ url: '/scanner' });

    await fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { type: 'ean13' });
    await scanCode('7890000010017');

    expect(screen.getByText('Point at the barcode')).toBeOnTheScreen();
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test('turns the torch on', async () => {
    await renderSignedInApp({ url: '/scanner' });

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  test('asks for the permission on first use', async () => {
    setCameraPermission('undetermined');

    await renderSignedInApp({ url: '/scanner' });

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('offers the settings when the permission is denied, and starts once it is granted', async () => {
    setCameraPermission('denied');
    await renderSignedInApp({ url: '/scanner' });

    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    await act(() => setCameraPermission('granted'));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('offers Retry when the camera fails to start', async () => {
    await renderSignedInApp({ url: '/scanner' });

    await fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'in use' });
    await pressButton('Retry');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  test('accepts a code with spaces while the camera is denied', async () => {
    setCameraPermission('denied');
    await renderSignedInApp({ url: '/scanner' });

    await typeCode('7 890000 010139');

    expect(await screen.findByText('Arroz branco tipo 1')).toBeOnTheScreen();
  });

  test('points out a wrong digit', async () => {
    await renderSignedInApp({ url: '/scanner' });

    await typeCode('7890000010138');

    expect(await screen.findByText(/One of the digits is wrong/)).toBeOnTheScreen();
  });
});

describe('from the list', () => {
  const url = '/scanner?mode=list';

  test('adds one item with one haptic for the several events of a scan', async () => {
    const { runtime } = await renderSignedInApp({ url });

    await scanCode(SAMPLE_BARCODES.rice);
    await scanCode(SAMPLE_BARCODES.rice);
    await scanCode(SAMPLE_BARCODES.rice);

    await screen.findByText('Arroz branco tipo 1 is on the list');
    expect(runtime.list.getItems()).toMatchObject([{ quantity: '1' }]);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('Undo removes the addition', async () => {
    const { runtime } = await renderSignedInApp({ url });
    await scanCode(SAMPLE_BARCODES.rice);

    await pressButton('Undo');

    expect(runtime.list.getItems()).toEqual([]);
  });

  test('shows the warning on the confirmation', async () => {
    await renderSignedInApp({
      url,
      prepare: (runtime) => runtime.preferences.setAvoidances({ avoidGluten: true }),
    });

    await scanCode(SAMPLE_BARCODES.glutenTag);

    expect(await screen.findByText('contains gluten')).toBeOnTheScreen();
  });

  test('an uncached product is named offline, and is not confirmed', async () => {
    const { device } = await renderSignedInApp({
      url,
      prepare: (runtime) => runtime.preferences.setAvoidances({ avoidGluten: true }),
    });
    await setOnline(device, false);

    await scanCode(SAMPLE_BARCODES.rice);
    await userEvent.type(await screen.findByLabelText('Product name'), 'Arroz');
    await pressButton('Add');

    expect(await screen.findByText('gluten not confirmed')).toBeOnTheScreen();
  });

  test('a weighing label is added by name with no barcode', async () => {
    const { runtime } = await renderSignedInApp({ url });

    await scanCode(SAMPLE_BARCODES.storeLabel);
    await userEvent.type(await screen.findByLabelText('Product name'), 'Queijo');
    await pressButton('Add');

    await screen.findByText('Queijo is on the list');
    expect(runtime.list.getItems()).toMatchObject([{ name: 'Queijo', barcode: null }]);
  });
});
