import { createStore } from 'zustand/vanilla';

import type { ProductsByBarcode } from '@/domain/product';
import type { ListItem, StockItem } from '@/types/api';

import { createListActions } from './listActions';
import { startNamingScannedItems } from './scannedItemNames';
import { createStockActions } from './stockActions';
import { SIGNED_OUT_DATA } from './userDataStore';
import { buildProduct } from '../../test/support/buildProduct';
import {
  buildActionContext,
  buildListItem,
  buildStockItem,
} from '../../test/support/buildSyncData';

const product = buildProduct({ name: 'arroz', categoryTags: ['en:rices'] });
const { barcode } = product;
const scannedRow = { id: 'scanned', name: `Produto ${barcode}`, barcode };

/** Only the row `scannedRow.id` counts as added on this phone. */
function receiveProduct(rows: { list?: Partial<ListItem>[]; stock?: Partial<StockItem>[] }) {
  const context = buildActionContext(
    rows.list?.map(buildListItem),
    [],
    rows.stock?.map(buildStockItem),
  );
  const list = createListActions(context);
  const stock = createStockActions(context);
  const products = createStore<ProductsByBarcode>(() => ({}));
  startNamingScannedItems({
    products,
    userData: createStore(() => SIGNED_OUT_DATA),
    provisionalItems: { hasId: (id) => id === scannedRow.id, removeId: () => {} },
    editedItemId: createStore<string | null>(() => null),
    collections: [list, stock],
    batchEdits: context.batchEdits,
  });

  products.setState({ [barcode]: product });
  return { list: list.getItems(), stock: stock.getItems(), operations: context.getOperations() };
}

test.each([`Produto ${barcode}`, `Product ${barcode}`])('renames the list row %j', (name) => {
  expect(receiveProduct({ list: [{ ...scannedRow, name }] }).list).toMatchObject([
    { name: 'Arroz' },
  ]);
});

test("sends the product's category tags with its name", () => {
  expect(receiveProduct({ list: [scannedRow] }).operations).toMatchObject([
    { changes: { categoryTags: ['en:rices'] } },
  ]);
});

test('renames a stock row', () => {
  expect(receiveProduct({ stock: [scannedRow] }).stock).toMatchObject([{ name: 'Arroz' }]);
});

test('keeps a name that the shopper typed', () => {
  expect(receiveProduct({ list: [{ ...scannedRow, name: 'Arroz da vó' }] }).operations).toEqual([]);
});

test("leaves another phone's list row to that phone", () => {
  expect(receiveProduct({ list: [{ ...scannedRow, id: 'other' }] }).operations).toEqual([]);
});

test('merges into a typed list row of the same name', () => {
  const { list } = receiveProduct({ list: [{ name: 'Arroz', quantity: '3' }, scannedRow] });

  expect(list).toMatchObject([{ name: 'Arroz', barcode, quantity: '4' }]);
});

test('merges into a typed stock row of the same name', () => {
  const { stock } = receiveProduct({ stock: [{ name: 'Arroz', quantity: '0' }, scannedRow] });

  expect(stock).toMatchObject([{ name: 'Arroz', barcode, quantity: '1' }]);
});

test('keeps both stock rows when their units do not convert', () => {
  const { stock } = receiveProduct({ stock: [{ name: 'Arroz', unit: 'kg' }, scannedRow] });

  expect(stock.map(({ unit }) => unit).sort()).toEqual(['kg', 'un']);
});

test('a ticked row does not replace the quantity of a typed row', () => {
  const { list } = receiveProduct({
    list: [
      { name: 'Arroz', quantity: '3' },
      { ...scannedRow, inCart: true },
    ],
  });

  expect(list).toMatchObject([
    { name: 'Arroz', quantity: '3', inCart: false },
    { name: 'Arroz', quantity: '1', inCart: true },
  ]);
});

test('a row that was priced and then unticked keeps its price', () => {
  const { list } = receiveProduct({
    list: [{ name: 'Arroz' }, { ...scannedRow, pricePaid: '4.50' }],
  });

  expect(list).toContainEqual(expect.objectContaining({ name: 'Arroz', pricePaid: '4.50' }));
});

test('merges a row whose unit was changed to one that converts', () => {
  const { list } = receiveProduct({
    list: [
      { name: 'Arroz', quantity: '1', unit: 'kg' },
      { ...scannedRow, quantity: '500', unit: 'g' },
    ],
  });

  expect(list).toMatchObject([{ quantity: '1.5', unit: 'kg' }]);
});
