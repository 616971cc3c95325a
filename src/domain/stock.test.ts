import type { Unit } from './quantity';
import { adjustStockQuantity, previewStockUpdates } from './stock';
import vectors from '../../test/vectors.json';

function castUnit<Item extends { unit: string }>(item: Item) {
  return { ...item, unit: item.unit as Unit };
}

describe('previewStockUpdates', () => {
  const cheese = { id: 'a', name: 'Queijo', barcode: null, quantity: '200', unit: 'g' } as const;

  it.each(vectors.stockUpdates)('agrees with the server on $case', (vector) => {
    const stock = vector.stock.map(castUnit);

    const { updates } = previewStockUpdates(stock, vector.items.map(castUnit));

    const quantities = stock.map(
      (item) => updates.find((update) => update.stockItem === item)?.newQuantity ?? item.quantity,
    );
    expect(quantities).toEqual(vector.expectedQuantities);
  });

  it("reports the added quantity in the stock item's unit", () => {
    const { updates } = previewStockUpdates([cheese], [{ ...cheese, quantity: '0.5', unit: 'kg' }]);

    expect(updates).toEqual([{ stockItem: cheese, addedQuantity: '500', newQuantity: '700' }]);
  });

  it('reports an item whose unit does not convert', () => {
    const item = { ...cheese, quantity: '1', unit: 'un' } as const;

    expect(previewStockUpdates([cheese], [item])).toEqual({
      updates: [],
      unitMismatches: [{ item, stockItem: cheese }],
    });
  });
});

describe('adjustStockQuantity', () => {
  it('stops at 0', () => {
    expect(adjustStockQuantity('0.5', '-1')).toBe('0');
  });
});
