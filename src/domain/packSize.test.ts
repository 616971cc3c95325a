import { applyPackSize } from './packSize';

const PACK_SIZE = { quantity: '5', unit: 'kg' } as const;

test('counted packs are multiplied by their size', () => {
  expect(applyPackSize({ quantity: '2', unit: 'un' }, PACK_SIZE)).toEqual({
    quantity: '10',
    unit: 'kg',
  });
});

test('weighed goods ignore the pack size', () => {
  const purchasedMeasure = { quantity: '0.354', unit: 'kg' } as const;

  expect(applyPackSize(purchasedMeasure, PACK_SIZE)).toEqual(purchasedMeasure);
});
