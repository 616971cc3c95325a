import { getSuggestionsQuery } from '@/services/queries/suggestionQueries';

import { startSignedInPhone } from '../support/phones';
import { getReceiptPreview, previewReceipt } from '../support/phoneSteps';
import { SAMPLE_RECEIPTS } from '../support/sampleReceipts';
import { saveReceipt } from '../support/saveReceipt';

/** The valid receipt has 6 un of it. */
const MILK_BARCODE = '7890000010078';

test('a save counts stock that was not sent yet, and updates it before it resolves', async () => {
  const phone = await startSignedInPhone();
  phone.stock.addItem({ name: 'Leite', barcode: MILK_BARCODE });

  await saveReceipt(phone, SAMPLE_RECEIPTS.valid);

  expect(phone.stock.getItems()).toMatchObject([{ quantity: '7' }]);
});

test('the open preview shows a link as soon as it is saved', async () => {
  const phone = await startSignedInPhone();
  const { store } = await previewReceipt(phone, SAMPLE_RECEIPTS.valid);
  const link = { storeCode: '104233', name: 'Arroz', barcode: null, packSize: null };

  await phone.productLinks.saveLinks({ cnpj: store.cnpj, links: [link] });

  expect(getReceiptPreview(phone).items[0]?.receiptLine?.link?.name).toBe('Arroz');
});

test('a save that fails offline keeps the preview', async () => {
  const phone = await startSignedInPhone();
  await previewReceipt(phone, SAMPLE_RECEIPTS.valid);
  phone.device.setOnline(false);

  expect(await phone.receiptImport.save({})).toEqual({ ok: false, code: 'offline' });
  expect(phone.receiptImport.store.getState()).toMatchObject({ status: 'ready', isSaving: false });
});

test('a new scan replaces an import that is still loading', async () => {
  const phone = await startSignedInPhone();
  phone.receiptImport.start(SAMPLE_RECEIPTS.valid, 'America/Cuiaba');

  const preview = await previewReceipt(phone, SAMPLE_RECEIPTS.second);

  expect(preview.total).toBe('106.29');
});

test('signing out drops the preview', async () => {
  const phone = await startSignedInPhone();
  await previewReceipt(phone, SAMPLE_RECEIPTS.valid);

  await phone.session.signOut();

  expect(phone.receiptImport.store.getState()).toEqual({ status: 'idle' });
});

test("the QR code never reaches the phone's storage", async () => {
  const phone = await startSignedInPhone();

  await saveReceipt(phone, SAMPLE_RECEIPTS.valid);
  await phone.stop();

  const { storage, secureStorage } = phone.device.services;
  const query = SAMPLE_RECEIPTS.valid.split('?p=')[1];
  expect(JSON.stringify([...storage.entries, ...secureStorage.entries])).not.toContain(query);
});

test('an item added offline goes in the aisle where it was bought before', async () => {
  const phone = await startSignedInPhone();
  await saveReceipt(phone, SAMPLE_RECEIPTS.valid);
  await phone.queryClient.fetchQuery(getSuggestionsQuery(phone.getApi));
  phone.device.setOnline(false);

  phone.list.addItem({ name: 'Leite', barcode: MILK_BARCODE });

  expect(phone.list.getItems()).toMatchObject([{ category: 'dairy' }]);
});
