import { getPurchaseItemName } from './purchaseItemName';

test('a description in capitals becomes sentence case', () => {
  const description = 'CAFÉ TORR MOÍDO 500G';

  expect(getPurchaseItemName({ name: description, receiptLine: { description } })).toBe(
    'Café torr moído 500g',
  );
});

test.each([
  ['a typed name', 'OMO', null],
  ['a linked name', 'OMO', { description: 'SAB PO OMO 1KG' }],
  ['a description in mixed case', 'Sabão OMO', { description: 'Sabão OMO' }],
])('%s is kept', (_title, name, receiptLine) => {
  expect(getPurchaseItemName({ name, receiptLine })).toBe(name);
});
