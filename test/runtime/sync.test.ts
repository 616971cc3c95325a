import { getPurchaseQuery } from '@/services/queries/purchaseQueries';

import { startPhone, startSignedInPhone } from '../support/phones';
import { finishPurchase } from '../support/phoneSteps';

test('the server arrives at the list that the phone predicted', async () => {
  const phone = await startSignedInPhone();
  ['Arroz', 'Feijão', 'Sal'].forEach((name) => phone.list.addItem({ name }));
  // Only the server assigns categories.
  await phone.syncNow();
  const [rice, beans, salt] = phone.list.getItems();
  phone.list.updateItem(rice!.id, { quantity: '1.5', unit: 'kg', pricePaid: '6.90' });
  phone.list.moveItem(salt!.id, null);
  phone.list.deleteItem(beans!.id)();
  const predictedItems = phone.list.getItems();

  await phone.syncNow();

  expect((await startSignedInPhone(phone.email)).list.getItems()).toEqual(predictedItems);
});

test('an offline edit survives a restart and is sent on reconnect', async () => {
  const phone = await startSignedInPhone();
  phone.device.setOnline(false);
  phone.list.addItem({ name: 'Arroz' });
  await phone.stop();

  const restarted = await startPhone({ device: phone.device });
  expect(restarted.getItemNames()).toEqual(['Arroz']);
  restarted.device.setOnline(true);
  await restarted.syncNow();

  expect((await startSignedInPhone(phone.email)).getItemNames()).toEqual(['Arroz']);
});

test('the server saves the purchase that the phone showed as pending', async () => {
  const phone = await startSignedInPhone();
  phone.list.addItem({ name: 'Queijo', quantity: '333', unit: 'g', pricePaid: '49.90' });
  phone.list.addItem({ name: 'Sal', inCart: true });
  await phone.syncNow();
  const pendingPurchase = finishPurchase(phone);

  await phone.syncNow();

  const query = { ...getPurchaseQuery(phone.getApi, pendingPurchase.id), staleTime: 0 };
  const purchase = await phone.queryClient.fetchQuery(query);
  expect(purchase).toEqual({ ...pendingPurchase, purchasedAt: expect.any(String) });
});

test('a rejected edit is reported and does not block the next one', async () => {
  const phone = await startSignedInPhone();
  phone.list.addItem({ name: 'Arroz', quantity: '0' });
  phone.list.addItem({ name: 'Feijão' });

  await phone.syncNow();

  expect(phone.getItemNames()).toEqual(['Feijão']);
  expect(phone.userData.getState().rejections).toMatchObject([{ name: 'Arroz' }]);
});

test('a cart that another phone has already bought is rejected', async () => {
  const first = await startSignedInPhone();
  first.list.addItem({ name: 'Arroz', pricePaid: '6.90' });
  await first.syncNow();
  const second = await startSignedInPhone(first.email);
  second.device.setOnline(false);
  finishPurchase(first);
  finishPurchase(second);

  await first.syncNow();
  second.device.setOnline(true);
  await second.syncNow();

  expect(second.userData.getState().rejections).toMatchObject([{ code: 'already_purchased' }]);
});

describe('two phones that add the same product offline', () => {
  async function addOnBothPhones() {
    const first = await startSignedInPhone();
    const second = await startSignedInPhone(first.email);
    second.device.setOnline(false);
    first.list.addItem({ name: 'Leite', quantity: '2' });
    const addition = second.list.addItems([{ name: 'leite', quantity: '3' }]);
    await first.syncNow();
    second.device.setOnline(true);
    await second.syncNow();
    return { second, addition };
  }

  test('end with one row and the summed quantity', async () => {
    const { second } = await addOnBothPhones();

    expect(second.list.getItems()).toMatchObject([{ name: 'Leite', quantity: '5' }]);
  });

  test('can each undo only their own share', async () => {
    const { second, addition } = await addOnBothPhones();

    addition.undo();
    await second.syncNow();

    expect(second.list.getItems()).toMatchObject([{ name: 'Leite', quantity: '2' }]);
  });
});
