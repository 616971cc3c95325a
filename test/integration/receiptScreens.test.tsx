import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Runtime } from '@/runtime/createRuntime';

import { createEmailAddress, STUB_URL } from '../support/addresses';
import { replaceText } from '../support/listSteps';
import { pressButton } from '../support/pressButton';
import { scanReceipt } from '../support/receiptSteps';
import { renderApp, renderSignedInApp, scanCode } from '../support/renderApp';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { SAMPLE_RECEIPTS } from '../support/sampleReceipts';
import { seedAccount } from '../support/seedAccount';
import { readSignInCode } from '../support/signInCode';

const url = '/receipt/scan';

async function pasteLink(text: string) {
  await pressButton('Paste the receipt link');
  await replaceText('Receipt link', text);
  await pressButton('Find the receipt');
}

async function openPreview(options: Parameters<typeof scanReceipt>[1] = {}) {
  const app = await scanReceipt(SAMPLE_RECEIPTS.valid, options);
  await screen.findByText('Review receipt');
  return app;
}

async function saveReceipt() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Repeat on list' });
}

describe('starting an import', () => {
  test('a pasted message that contains the link opens the preview', async () => {
    await renderSignedInApp({ url });

    await pasteLink(`Segue a nota: ${SAMPLE_RECEIPTS.valid} Obrigado!`);

    expect(await screen.findByText('R$ 156,42')).toBeOnTheScreen();
  });

  test('a bare access key is refused with the reason', async () => {
    await renderSignedInApp({ url });

    await pasteLink('5127 0100 1112 2200 0100 6500 0000 0000 0111 2345 6786');

    expect(await screen.findByText(/The access key alone is not enough/)).toBeOnTheScreen();
  });

  test('the raw text of a QR code is preferred to its display form', async () => {
    await renderSignedInApp({ url });
    const event = { type: 'qr', data: 'sefaz.mt.gov.br', raw: SAMPLE_RECEIPTS.valid };

    await fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', event);

    expect(await screen.findByText('Review receipt')).toBeOnTheScreen();
  });

  test('the product scanner offers to import a receipt', async () => {
    await renderSignedInApp({ url: '/scanner' });
    await scanCode(SAMPLE_RECEIPTS.valid, 'qr');

    await pressButton(/^Import this receipt/);

    expect(await screen.findByText('Review receipt')).toBeOnTheScreen();
  });

  test("the product scanner ignores a package's own QR code", async () => {
    await renderSignedInApp({ url: '/scanner' });

    await scanCode('https://example.com/promo', 'qr');

    expect(screen.queryByText('Import this receipt')).not.toBeOnTheScreen();
    expect(screen.getByTestId('camera')).toHaveProp('barcodeScannerSettings', {
      barcodeTypes: expect.not.arrayContaining(['qr']),
    });
  });

  test('a visitor signs in, and the import goes on with no second scan', async () => {
    const email = createEmailAddress();
    await renderApp();
    await pressButton('Scan without an account');
    await scanCode(SAMPLE_RECEIPTS.valid, 'qr');

    await pressButton(/^Import this receipt/);
    await replaceText('E-mail', email);
    await pressButton('Send code');
    await screen.findByLabelText('6-digit code');
    await replaceText('6-digit code', await readSignInCode(STUB_URL, email));

    expect(await screen.findByText('Review receipt')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  function listMilkAndSalt({ list }: Runtime) {
    list.addItem({ name: 'Leite', barcode: SAMPLE_BARCODES.milk });
    list.addItem({ name: 'Sal' });
  }

  test('removes the bought items from the list', async () => {
    const { runtime } = await openPreview({ prepare: listMilkAndSalt });

    await saveReceipt();

    expect(runtime.list.getItems()).toMatchObject([{ name: 'Sal' }]);
  });

  test('keeps the list when the shopper declines', async () => {
    const { runtime } = await openPreview({ prepare: listMilkAndSalt });

    await userEvent.press(screen.getByRole('switch', { name: /^Remove what I bought/ }));
    await saveReceipt();

    expect(runtime.list.getItems()).toHaveLength(2);
  });

  function putSaltInCart({ list }: Runtime) {
    list.addItem({ name: 'Sal', pricePaid: '3.00' });
  }

  test('keeps a cart item that is not on the receipt', async () => {
    const { runtime } = await openPreview({ prepare: putSaltInCart });

    await saveReceipt();

    expect(runtime.list.getItems()).toMatchObject([{ name: 'Sal', pricePaid: '3.00' }]);
  });

  test('removes the rest of the cart on request', async () => {
    const { runtime } = await openPreview({ prepare: putSaltInCart });

    await userEvent.press(screen.getByRole('switch', { name: /^Remove what is left/ }));
    await saveReceipt();

    expect(runtime.list.getItems()).toEqual([]);
  });

  test("replaces the day's manual purchase on request", async () => {
    const { email } = await seedAccount({ purchases: [{ daysAgo: 0 }] });
    const { device, quit } = await openPreview({ email });

    await userEvent.press(screen.getByRole('switch', { name: /^Replace the/ }));
    await saveReceipt();
    await quit();
    await renderApp({ url: '/history', device });

    expect(await screen.findByText('R$ 156,42')).toBeOnTheScreen();
    expect(screen.queryByText('R$ 10,00')).not.toBeOnTheScreen();
  });

  test('a receipt over 90 days old leads a free user to History, which counts it', async () => {
    await scanReceipt(SAMPLE_RECEIPTS.old);
    await screen.findByText('This receipt is over 90 days old');

    await pressButton('Save');

    expect(await screen.findByText(/^1 older purchase is saved/)).toBeOnTheScreen();
  });

  test('Undo takes back a receipt over 90 days old, with its stock and list changes', async () => {
    const milk = { name: 'Leite', barcode: SAMPLE_BARCODES.milk, quantity: '3' };
    const { runtime } = await scanReceipt(SAMPLE_RECEIPTS.old, {
      prepare: ({ list, stock }) => {
        list.addItem(milk);
        stock.addItem(milk);
      },
    });
    await screen.findByText('This receipt is over 90 days old');
    await pressButton('Save');
    await screen.findByText(/^1 older purchase is saved/);

    await pressButton('Undo');

    await waitFor(() => expect(screen.queryByText(/^1 older purchase/)).not.toBeOnTheScreen());
    expect(runtime.stock.getItems()).toMatchObject([milk]);
    expect(runtime.list.getItems()).toMatchObject([milk]);
  });

  test('waits for an accepted suggestion to reach the server', async () => {
    await openPreview({ prepare: ({ stock }) => stock.addItem({ name: 'Tomate' }) });

    await fireEvent.press(screen.getByRole('button', { name: 'Link to Tomate' }));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await screen.findByText('1 item linked');
  });

  test('an accepted suggestion adds the line to stock', async () => {
    const { runtime } = await openPreview({
      prepare: ({ stock }) => stock.addItem({ name: 'Tomate', quantity: '1', unit: 'kg' }),
    });

    await pressButton('Link to Tomate');
    await screen.findByText('1 item linked');
    await saveReceipt();

    expect(runtime.stock.getItems()).toMatchObject([{ quantity: '2.205' }]);
  });
});
