import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';

import { setCameraPermission } from '../support/fakeCamera';
import { pressButton } from '../support/pressButton';
import { renderSignedInApp, scanCode, scanFrames } from '../support/renderApp';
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

  test('gives one haptic for the several events of a scan', async () => {
    await renderSignedInApp({ url: '/scanner?mode=list' });

    await scanFrames([SAMPLE_BARCODES.rice, SAMPLE_BARCODES.rice]);

    await screen.findByText('Arroz branco tipo 1 is on the list');
    expect(impactAsync).toHaveBeenCalledTimes(1);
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
