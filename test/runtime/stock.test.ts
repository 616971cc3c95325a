import { act } from '@testing-library/react-native';

import { useStockFor } from '@/hooks/useStock';
import { getPurchaseQuery } from '@/services/queries/purchaseQueries';

import { type Phone, startPhone, startSignedInPhone } from '../support/phones';
import { finishPurchase, renderPhoneHook } from '../support/phoneSteps';

const getQuantity = (phone: Phone) => phone.stock.getItems()[0]?.quantity;

async function startPhoneWithRice() {
  const phone = await startSignedInPhone();
  phone.stock.addItem({ name: 'Arroz', quantity: '1', unit: 'kg' });
  phone.list.addItem({ name: 'arroz', quantity: '500', unit: 'g', pricePaid: '6.00' });
  await phone.syncNow();
  return phone;
}

test('an offline checkout adds to stock once, through a restart and the sync', async () => {
  const phone = await startPhoneWithRice();
  phone.device.setOnline(false);
  finishPurchase(phone);
  await phone.stop();

  const restarted = await startPhone({ device: phone.device });
  expect(getQuantity(restarted)).toBe('1.5');
  restarted.device.setOnline(true);
  await restarted.syncNow();

  expect(getQuantity(restarted)).toBe('1.5');
});

test('the server records the stock update that the phone predicted', async () => {
  const phone = await startPhoneWithRice();
  const predicted = finishPurchase(phone);

  await phone.syncNow();

  const query = { ...getPurchaseQuery(phone.getApi, predicted.id), staleTime: 0 };
  expect((await phone.queryClient.fetchQuery(query)).items).toEqual(predicted.items);
});

test("a minus adds up with another phone's checkout", async () => {
  const first = await startPhoneWithRice();
  const second = await startSignedInPhone(first.email);
  second.device.setOnline(false);
  second.stock.adjustItem(second.stock.getItems()[0]!.id, '-0.2');
  finishPurchase(first);

  await first.syncNow();
  second.device.setOnline(true);
  await second.syncNow();

  expect(getQuantity(second)).toBe('1.3');
});

test.each([
  [true, '1'],
  [false, '1.5'],
])('deleting a purchase with revertStock %s leaves %s kg', async (revertStock, expected) => {
  const phone = await startPhoneWithRice();

  phone.purchases.deletePurchase(finishPurchase(phone), { revertStock });

  expect(getQuantity(phone)).toBe(expected);
  await phone.syncNow();
  expect(getQuantity(phone)).toBe(expected);
});

test("useStockFor does not re-render for another product's stock", async () => {
  const phone = await startPhoneWithRice();
  const useRice = jest.fn(function useRice() {
    return useStockFor({ name: 'ARROZ', barcode: null });
  });
  const { result } = await renderPhoneHook(phone, useRice);
  useRice.mockClear();

  await act(async () => {
    phone.stock.addItem({ name: 'Sal' });
    await phone.syncNow();
  });

  expect(result.current?.quantity).toBe('1');
  expect(useRice).not.toHaveBeenCalled();
});
