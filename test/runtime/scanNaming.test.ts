import { createProvisionalName } from '@/domain/scannedItemName';
import type { Runtime } from '@/runtime/createRuntime';

import { buildProduct } from '../support/buildProduct';
import { startPhone, startSignedInPhone } from '../support/phones';
import { finishPurchase } from '../support/phoneSteps';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';
import { signIn } from '../support/signIn';

// Open Food Facts does not know this barcode, so each test decides when the product arrives.
const barcode = SAMPLE_BARCODES.unknown;
const scan = { name: createProvisionalName(barcode, 'en'), barcode };

function receiveProduct(phone: Runtime) {
  phone.products.store.setState({ [barcode]: buildProduct({ barcode, name: 'Arroz' }) });
}

test('a stock scan is added to a typed row once, although two phones learn its name', async () => {
  const scanningPhone = await startSignedInPhone();
  scanningPhone.stock.addItem({ name: 'Arroz', quantity: '3' });
  scanningPhone.stock.addItem(scan);
  await scanningPhone.syncNow();
  const otherPhone = await startSignedInPhone(scanningPhone.email);

  receiveProduct(scanningPhone);
  receiveProduct(otherPhone);
  await scanningPhone.syncNow();
  await otherPhone.syncNow();

  expect(otherPhone.stock.getItems()).toMatchObject([{ name: 'Arroz', quantity: '4' }]);
});

test('a phone that learns the name does not bring back a stock scan that was undone', async () => {
  const scanningPhone = await startSignedInPhone();
  scanningPhone.stock.addItem(scan);
  await scanningPhone.syncNow();
  const otherPhone = await startSignedInPhone(scanningPhone.email);
  otherPhone.device.setOnline(false);
  scanningPhone.stock.deleteItem(scanningPhone.stock.getItems()[0]!.id);
  await scanningPhone.syncNow();

  receiveProduct(otherPhone);
  otherPhone.device.setOnline(true);
  await otherPhone.syncNow();

  expect(otherPhone.stock.getItems()).toEqual([]);
});

test('a row that is added under a provisional name gets the name that the phone knows', async () => {
  const phone = await startSignedInPhone();
  receiveProduct(phone);

  phone.list.addItem(scan);

  expect(phone.getItemNames()).toEqual(['Arroz']);
});

test('a scan whose deletion is undone gets the name that arrived meanwhile', async () => {
  const phone = await startSignedInPhone();
  phone.list.addItem(scan);
  const restoreItem = phone.list.deleteItem(phone.list.getItems()[0]!.id);
  receiveProduct(phone);

  restoreItem();

  expect(phone.getItemNames()).toEqual(['Arroz']);
});

test('a scan is named after a restart and a new sign-in', async () => {
  const phone = await startSignedInPhone();
  phone.list.addItem(scan);
  await phone.syncNow();
  await phone.session.signOut();
  await phone.stop();
  const restarted = await startPhone({ device: phone.device });
  await signIn(restarted, phone.email);

  receiveProduct(restarted);

  expect(restarted.getItemNames()).toEqual(['Arroz']);
});

test("buying another phone's scan adds to the typed stock row of its product", async () => {
  const scanningPhone = await startSignedInPhone();
  scanningPhone.stock.addItem({ name: 'Arroz', quantity: '3' });
  scanningPhone.list.addItem({ ...scan, pricePaid: '5.00' });
  await scanningPhone.syncNow();
  const buyingPhone = await startSignedInPhone(scanningPhone.email);
  receiveProduct(buyingPhone);

  finishPurchase(buyingPhone);
  await buyingPhone.syncNow();

  expect(buyingPhone.stock.getItems()).toMatchObject([{ quantity: '4' }]);
});
