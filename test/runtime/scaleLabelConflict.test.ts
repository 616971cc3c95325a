import { setTimeout } from 'node:timers/promises';

import { calculateTotal } from '@/domain/money';

import { startSignedInPhone } from '../support/phones';

test("a later price replaces the label's total that another phone entered", async () => {
  const firstPhone = await startSignedInPhone();
  firstPhone.list.addItem({ name: 'Queijo', quantity: '0.5', unit: 'kg' });
  await firstPhone.syncNow();
  const offlinePhone = await startSignedInPhone(firstPhone.email);
  offlinePhone.device.setOnline(false);
  const itemId = firstPhone.list.getItems()[0]!.id;
  firstPhone.list.updateItem(itemId, { pricePaid: '40.00', lineTotal: '20.00' });
  await firstPhone.syncNow();
  // Edit times are corrected by request latency, so the two edits need a clear gap.
  await setTimeout(300);

  offlinePhone.list.setPrice(itemId, '30.00');
  offlinePhone.device.setOnline(true);
  await offlinePhone.syncNow();

  expect(offlinePhone.list.getItems()).toMatchObject([{ pricePaid: '30.00' }]);
  expect(calculateTotal(offlinePhone.list.getItems())).toBe('15.00');
});
