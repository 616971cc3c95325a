import type { ListItem } from '@/types/api';

import { createListActions, MAX_LIST_ITEMS } from './listActions';
import { buildActionContext, buildListItem } from '../../test/support/buildSyncData';

function setUp(...items: Partial<ListItem>[]) {
  const context = buildActionContext(items.map((item) => buildListItem(item)));
  return { list: createListActions(context), getOperations: context.getOperations };
}

describe('addItem', () => {
  test('appends one unit by default', () => {
    const { list } = setUp({ name: 'Arroz' });

    list.addItem({ name: '  Feijão  preto ' });

    expect(list.getItems()[1]).toMatchObject({ name: 'Feijão preto', quantity: '1', unit: 'un' });
  });

  test('sums convertible quantities of the same product', () => {
    const { list } = setUp({ name: 'Açúcar', quantity: '1', unit: 'kg' });

    list.addItem({ name: 'acucar', quantity: '500', unit: 'g' });

    expect(list.getItems()).toMatchObject([{ name: 'Açúcar', quantity: '1.5', unit: 'kg' }]);
  });

  test('adds a second row when the units do not convert', () => {
    const { list } = setUp({ name: 'Tomate', unit: 'kg' });

    list.addItem({ name: 'Tomate', unit: 'un' });

    expect(list.getItems()).toHaveLength(2);
  });

  test('leaves an item that is in the cart as it is', () => {
    const { list } = setUp({ name: 'Arroz', inCart: true });

    list.addItem({ name: 'Arroz' });

    expect(list.getItems()).toMatchObject([{ quantity: '1' }, { quantity: '1', inCart: false }]);
  });

  test('gives a typed row the barcode of the product that merges into it', () => {
    const { list } = setUp({ name: 'Arroz' });

    list.addItem({ name: 'Arroz', barcode: '7890000000017' });

    expect(list.getItems()).toMatchObject([{ barcode: '7890000000017' }]);
  });

  test('with a price, moves the planned row to the cart with the actual quantity', () => {
    const { list } = setUp({ name: 'Arroz', quantity: '3' });

    list.addItem({ name: 'Arroz', quantity: '2', pricePaid: '5.49' });

    expect(list.getItems()).toMatchObject([{ quantity: '2', pricePaid: '5.49', inCart: true }]);
  });

  test('undoing a merge restores the row', () => {
    const { list } = setUp({ name: 'Arroz' });
    const result = list.addItem({ name: 'Arroz', barcode: '7890000000017', pricePaid: '5.49' });

    if (result.ok) result.undo();

    expect(list.getItems()).toEqual([buildListItem()]);
  });

  test('is refused when the list is full', () => {
    const { list } = setUp(...Array.from({ length: MAX_LIST_ITEMS }, (_, id) => ({ id: `${id}` })));

    expect(list.addItem({ name: 'Feijão' })).toEqual({ ok: false, code: 'list_full' });
  });
});

describe('updateItem', () => {
  test('sends only the fields that changed', () => {
    const { list, getOperations } = setUp({ pricePaid: '5.50' });

    list.updateItem('rice', { name: 'Arroz integral', quantity: '1', pricePaid: '5.5' });

    expect(getOperations()).toEqual([
      expect.objectContaining({ changes: { name: 'Arroz integral' } }),
    ]);
  });

  test('sends nothing for an item that is gone', () => {
    const { list, getOperations } = setUp();

    list.updateItem('rice', { inCart: true });

    expect(getOperations()).toEqual([]);
  });

  test("a new weight clears the scale label's total", () => {
    const { list } = setUp({ unit: 'kg', pricePaid: '40.00', lineTotal: '39.99' });

    list.updateItem('rice', { quantity: '2' });

    expect(list.getItems()).toMatchObject([{ lineTotal: null }]);
  });

  test("undoing a new price restores the scale label's total", () => {
    const { list } = setUp({ unit: 'kg', pricePaid: '40.00', lineTotal: '39.99' });

    list.updateItem('rice', { pricePaid: '30.00' })();

    expect(list.getItems()).toMatchObject([{ pricePaid: '40.00', lineTotal: '39.99' }]);
  });
});

test('setPrice puts the item in the cart', () => {
  const { list } = setUp({});

  list.setPrice('rice', '5.49');

  expect(list.getItems()).toMatchObject([{ pricePaid: '5.49', inCart: true }]);
});

test('undoing deleteItem restores the item at its position', () => {
  const { list } = setUp({ id: 'first', position: 1 }, { id: 'second', position: 2 });

  list.deleteItem('first')();

  expect(list.getItems()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
});

test('addItem prefers the row with the same barcode to one with the same name', () => {
  const barcode = '7890000000017';
  const { list } = setUp({ id: 'typed', position: 1 }, { id: 'scanned', barcode, position: 2 });

  expect(list.addItem({ name: 'Arroz', barcode })).toMatchObject({ itemId: 'scanned' });
});

describe('addItems', () => {
  test('merges repeated lines', () => {
    const { list } = setUp();

    list.addItems([{ name: 'Leite' }, { name: 'Sal' }, { name: 'leite', quantity: '2' }]);

    expect(list.getItems()).toMatchObject([{ name: 'Leite', quantity: '3' }, { name: 'Sal' }]);
  });

  test('counts repeated lines once', () => {
    const { list } = setUp();

    expect(list.addItems([{ name: 'Leite' }, { name: 'leite' }]).addedCount).toBe(1);
  });

  test('one undo reverts every addition and merge', () => {
    const { list } = setUp({ name: 'Arroz' });

    list.addItems([{ name: 'Arroz' }, { name: 'Sal' }, { name: 'Arroz' }, { name: 'Sal' }]).undo();

    expect(list.getItems()).toEqual([buildListItem()]);
  });

  test('returns the lines that do not fit', () => {
    const { list } = setUp();
    const inputs = Array.from({ length: MAX_LIST_ITEMS + 1 }, (_, i) => ({ name: `Item ${i}` }));

    expect(list.addItems(inputs)).toMatchObject({
      addedCount: MAX_LIST_ITEMS,
      refusedInputs: [inputs.at(-1)],
    });
  });
});

test('a new name is sent with its category tags', () => {
  const { list, getOperations } = setUp({});
  const changes = { name: 'Arroz agulhinha', categoryTags: ['en:rices'] };

  list.updateItem('rice', changes);

  expect(getOperations()).toMatchObject([{ changes }]);
});

describe('attachProduct', () => {
  const product = { barcode: '7890000000017', name: 'Arroz agulhinha', categoryTags: [] };

  test("takes the product's barcode and name, and keeps the quantity", () => {
    const { list } = setUp({ quantity: '3' });

    list.attachProduct('rice', product);

    expect(list.getItems()).toMatchObject([
      { barcode: product.barcode, name: product.name, quantity: '3' },
    ]);
  });

  test('can be undone', () => {
    const { list } = setUp({});

    list.attachProduct('rice', product)();

    expect(list.getItems()).toEqual([buildListItem()]);
  });
});
