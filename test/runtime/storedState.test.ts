/**
 * The fixture is what release 1.0.0 stores, with one pending operation of each type. Never edit it:
 * a release that changes a stored format must still open it, and adds a fixture of its own.
 */
import storedState from '../fixtures/storedState-1.0.0.json';
import { createFakeDevice } from '../support/fakeDevice';
import { startPhone } from '../support/phones';
import { SAMPLE_BARCODES } from '../support/sampleBarcodes';

function startUpdatedPhone() {
  const device = createFakeDevice();
  for (const storageName of ['storage', 'secureStorage'] as const) {
    for (const [key, value] of Object.entries(storedState[storageName])) {
      device.services[storageName].entries.set(key, JSON.stringify(value));
    }
  }
  device.setOnline(false);
  return startPhone({ device });
}

test('the session and the preferences are kept', async () => {
  const { session, preferences } = await startUpdatedPhone();

  expect(session.store.getState().status).toBe('signedIn');
  expect(preferences.store.getState()).toMatchObject({
    avoidances: { avoidGluten: true },
    appearance: { theme: 'dark' },
  });
});

test('every unsent edit is kept', async () => {
  const { pendingOperations, rejections } = (await startUpdatedPhone()).userData.getState();

  expect(new Set(pendingOperations.map(({ operation }) => operation.type)).size).toBe(16);
  expect(rejections).toEqual([]);
});

test('the list, the stock and the stores show with those edits', async () => {
  const { list, stock, userData } = await startUpdatedPhone();

  expect(list.getItems()).toMatchObject([{ name: 'Feijão' }, { name: 'Arroz', quantity: '2' }]);
  expect(stock.getItems()).toMatchObject([
    { name: 'Leite', quantity: '5' },
    { name: 'Sal grosso' },
  ]);
  expect(Object.values(userData.getState().stores)).toMatchObject([{ name: 'Buriti' }]);
});

test('a viewed product opens offline', async () => {
  const { products } = await startUpdatedPhone();

  expect(await products.lookUpProduct(SAMPLE_BARCODES.glutenTag)).toMatchObject({
    status: 'found',
  });
});
