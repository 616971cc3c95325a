import { createStoreActions, MAX_STORES } from './storeActions';
import { buildActionContext } from '../../test/support/buildSyncData';

const store = { id: 'store', name: 'Mercado Buriti', city: 'Cuiabá', cnpj: null };

test('the same name and city return the existing store', () => {
  const { createStore } = createStoreActions(buildActionContext([], [store]));

  const result = createStore({ name: 'mercado  buriti', city: 'cuiaba' });

  expect(result).toEqual({ ok: true, storeId: store.id });
});

test('the same name in another city is a new store', () => {
  const context = buildActionContext([], [store]);

  createStoreActions(context).createStore({ name: store.name, city: 'Sinop' });

  expect(Object.values(context.getData().stores)).toMatchObject([
    { city: 'Cuiabá' },
    { city: 'Sinop' },
  ]);
});

test('a store past the limit is refused', () => {
  const { createStore } = createStoreActions(
    buildActionContext(
      [],
      Array.from({ length: MAX_STORES }, (_, id) => ({ ...store, id: `${id}` })),
    ),
  );

  expect(createStore({ name: 'Empório Ipê' })).toEqual({ ok: false, code: 'too_many_stores' });
});

describe('with a typed store and a store from a receipt', () => {
  const receiptStore = { ...store, id: 'receipt', name: 'Buriti Ltda', cnpj: '11222333000181' };
  const otherStore = { ...store, id: 'other', name: 'Empório Ipê' };
  const otherReceiptStore = { ...receiptStore, id: 'branch', cnpj: '11222333000262' };
  const setUp = () => buildActionContext([], [store, receiptStore, otherStore, otherReceiptStore]);

  test('the merged store keeps its name and gains the CNPJ', () => {
    const context = setUp();

    createStoreActions(context).mergeStores(receiptStore.id, store.id);

    expect(context.getData().stores[store.id]).toEqual({ ...store, cnpj: receiptStore.cnpj });
    expect(context.getData().stores[receiptStore.id]).toBeUndefined();
  });

  test('two different CNPJs do not merge', () => {
    const result = createStoreActions(setUp()).mergeStores(receiptStore.id, otherReceiptStore.id);

    expect(result).toEqual({ ok: false, code: 'store_cnpj_conflict' });
  });

  test("a typed store cannot take another typed store's name and city", () => {
    const result = createStoreActions(setUp()).renameStore(otherStore.id, store);

    expect(result).toEqual({ ok: false, code: 'store_name_taken' });
  });
});
