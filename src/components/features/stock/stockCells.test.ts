import { buildStockCells, filterStockItems } from './stockCells';

function buildItem(name: string, quantity: string) {
  return { id: name, name, barcode: null, quantity, unit: 'un' as const };
}

const items = [buildItem('Açúcar cristal', '2'), buildItem('Café', '0'), buildItem('Sal', '0.5')];

test('puts what ran out before what is at home', () => {
  const keys = buildStockCells(items, {}).map(({ key }) => key);

  expect(keys).toEqual(['ranOut', 'Café', 'atHome', 'Açúcar cristal', 'Sal']);
});

test('keeps a held item in its section, and omits the empty section', () => {
  const keys = buildStockCells(items, { Café: 'atHome' }).map(({ key }) => key);

  expect(keys).toEqual(['atHome', 'Açúcar cristal', 'Café', 'Sal']);
});

test.each(['acucar', 'CRISTAL açú'])('finds "Açúcar cristal" by "%s"', (query) => {
  expect(filterStockItems(items, query)).toEqual([items[0]]);
});
