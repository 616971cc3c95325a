import { createListActions, MAX_LIST_ITEMS } from './listActions';
import { createPurchaseActions } from './purchaseActions';
import { buildActionContext, buildListItem } from '../../test/support/buildSyncData';

test('repeating onto an almost full list reports the items that fitted', () => {
  const listItems = Array.from({ length: MAX_LIST_ITEMS - 1 }, (_, index) =>
    buildListItem({ id: `${index}`, name: `Item ${index}` }),
  );
  const context = buildActionContext(listItems);
  const { repeatOnList } = createPurchaseActions(context, createListActions(context));
  const items = ['Leite', 'Café'].map((name) => ({
    name,
    barcode: null,
    quantity: '1',
    unit: 'un',
    receiptLine: null,
  }));

  expect(repeatOnList({ items })).toMatchObject({
    addedItems: [{ name: 'Leite' }],
    refusedCount: 1,
    refusalCode: 'list_full',
  });
});
