import { listPendingPurchases } from '@/services/sync/pendingPurchases';
import type { ListItem } from '@/types/api';

import { createCheckoutActions } from './checkoutActions';
import { buildActionContext, buildListItem } from '../../test/support/buildSyncData';

const store = { id: 'store', name: 'Mercado Buriti', city: null, cnpj: null };

function setUp(...items: Partial<ListItem>[]) {
  const listItems = items.map((item, index) => buildListItem({ id: `${index}`, ...item }));
  const context = buildActionContext(listItems, [store]);
  return { ...createCheckoutActions(context, () => ({})), getData: context.getData };
}

test('removes only the cart items from the list', () => {
  const { finishPurchase, getData } = setUp({ inCart: true, pricePaid: '2.00' }, { name: 'Sal' });

  finishPurchase(store.id);

  expect(Object.values(getData().listItems)).toMatchObject([{ name: 'Sal' }]);
});

test('the pending purchase has the total, and weights in kg', () => {
  const { finishPurchase, getData } = setUp(
    { inCart: true, quantity: '500', unit: 'g', pricePaid: '40.00' },
    { inCart: true },
  );

  finishPurchase(store.id);

  expect(listPendingPurchases(getData().pendingOperations)).toMatchObject([
    {
      store,
      total: '20.00',
      items: [{ quantity: '0.5', unit: 'kg', lineTotal: '20.00' }, { lineTotal: null }],
    },
  ]);
});

test('needs a priced item in the cart', () => {
  const { finishPurchase } = setUp({ inCart: true }, { pricePaid: '2.00' });

  expect(finishPurchase(store.id)).toEqual({ ok: false, code: 'no_priced_item' });
});

test('needs a known store', () => {
  const { finishPurchase } = setUp({ inCart: true, pricePaid: '2.00' });

  expect(finishPurchase('unknown')).toEqual({ ok: false, code: 'store_not_found' });
});
