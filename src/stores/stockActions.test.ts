import type { StockItem } from '@/types/api';

import { createStockActions, MAX_STOCK_ITEMS } from './stockActions';
import { buildActionContext, buildStockItem } from '../../test/support/buildSyncData';

function setUp(...items: Partial<StockItem>[]) {
  const context = buildActionContext(
    [],
    [],
    items.map((item) => buildStockItem(item)),
  );
  return { stock: createStockActions(context), getOperations: context.getOperations };
}

test('items are sorted by name, ignoring accents', () => {
  const { stock } = setUp();

  ['Sal', 'Óleo', 'água'].forEach((name) => stock.addItem({ name }));

  expect(stock.getItems().map(({ name }) => name)).toEqual(['água', 'Óleo', 'Sal']);
});

describe('addItem', () => {
  test("adds to the same product as a delta in that item's unit", () => {
    const { stock, getOperations } = setUp({ quantity: '2', unit: 'kg' });

    stock.addItem({ name: 'arroz', quantity: '500', unit: 'g' });

    expect(getOperations()).toMatchObject([{ type: 'adjustStockItem', delta: '0.5', unit: 'kg' }]);
  });

  test('undoing a merge restores the item', () => {
    const { stock } = setUp({});
    const result = stock.addItem({ name: 'Arroz', barcode: '7890000000017' });

    if (result.ok) result.undo();

    expect(stock.getItems()).toEqual([buildStockItem()]);
  });

  test('refuses a unit that does not convert', () => {
    const { stock } = setUp({ unit: 'kg' });

    expect(stock.addItem({ name: 'Arroz' })).toEqual({ ok: false, code: 'units_incompatible' });
  });

  test('an item that ran out takes the new unit', () => {
    const { stock } = setUp({ quantity: '0', unit: 'kg' });

    stock.addItem({ name: 'Arroz', quantity: '2' });

    expect(stock.getItems()).toMatchObject([{ quantity: '2', unit: 'un' }]);
  });

  test('is refused when the sum is over the largest quantity', () => {
    const { stock } = setUp({ name: 'Sal', quantity: '99999' });

    expect(stock.addItem({ name: 'Sal' })).toEqual({ ok: false, code: 'quantity_too_high' });
  });

  test('is refused when the stock is full', () => {
    const { stock } = setUp(...Array.from({ length: MAX_STOCK_ITEMS }, (_, i) => ({ id: `${i}` })));

    expect(stock.addItem({ name: 'Sal' })).toEqual({ ok: false, code: 'stock_full' });
  });
});

test('adjustItem sends only what the shopper saw go down', () => {
  const { stock, getOperations } = setUp({ quantity: '0.3', unit: 'kg' });

  stock.adjustItem('stocked-rice', '-0.5');
  stock.adjustItem('stocked-rice', '-0.5');

  expect(getOperations()).toMatchObject([{ delta: '-0.3' }]);
});

test('a rename does not resend the quantity', () => {
  const { stock, getOperations } = setUp({});

  stock.updateItem('stocked-rice', { name: 'Arroz integral', quantity: '1.0', unit: 'un' });

  expect(getOperations()).toEqual([
    expect.objectContaining({ changes: { name: 'Arroz integral' } }),
  ]);
});

test('undoing deleteItem restores the item', () => {
  const { stock } = setUp({});

  stock.deleteItem('stocked-rice')();

  expect(stock.getItems()).toEqual([buildStockItem()]);
});

test('Undo of a deletion is refused when the stock has filled up since', () => {
  const { stock } = setUp(...Array.from({ length: MAX_STOCK_ITEMS }, (_, i) => ({ id: `${i}` })));
  const restore = stock.deleteItem('0');
  stock.addItem({ name: 'Sal' });

  expect(restore()).toEqual({ ok: false, code: 'stock_full' });
});
