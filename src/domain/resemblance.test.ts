import { findResemblingItem } from './resemblance';

function buildItem(name: string) {
  return { name, barcode: null, inCart: false };
}

const MILK = { name: 'Leite UHT Integral', brand: 'Serra Alta' };

describe('findResemblingItem', () => {
  it.each([
    ['leite', 'Leite UHT Integral'],
    ['leite serra alta 1L', 'Leite UHT Integral'],
    ['leite sem lactose', 'Serra Alta Leite Zero Lactose'],
    ['pães de forma', 'Pão de Forma Tradicional'],
    ['mussarela', 'Queijo Mussarela Fatiado'],
  ])('matches %j to %j', (itemName, name) => {
    const item = buildItem(itemName);

    expect(findResemblingItem([item], { name, brand: 'Serra Alta' })).toBe(item);
  });

  it.each([
    ['leite', 'Chocolate ao Leite'],
    ['leite', 'Leite Condensado'],
    ['leite desnatado', 'Leite Integral'],
    ['sal', 'Salsicha'],
    ['leite', null],
  ])('does not match %j to %j', (itemName, name) => {
    expect(findResemblingItem([buildItem(itemName)], { name, brand: null })).toBeUndefined();
  });

  it('prefers the most specific item', () => {
    const items = [buildItem('leite'), buildItem('leite integral')];

    expect(findResemblingItem(items, MILK)).toBe(items[1]);
  });

  it.each([{ inCart: true }, { barcode: '78900004' }])('skips an item with %j', (overrides) => {
    expect(findResemblingItem([{ ...buildItem('leite'), ...overrides }], MILK)).toBeUndefined();
  });
});
