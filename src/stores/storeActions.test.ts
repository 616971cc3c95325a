import { buildActionContext } from '../../test/support/buildSyncData';
import { createStoreActions, MAX_STORES } from './storeActions';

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
