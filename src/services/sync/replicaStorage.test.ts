import { randomUUID } from 'node:crypto';

import { loadReplica } from './replicaStorage';
import { buildListItem, buildSnapshot } from '../../../test/support/buildSyncData';
import { createMemoryStorage } from '../../../test/support/fakeDevice';

/** Stores a snapshot with one item, and two pending edits. */
async function setUp() {
  const storage = createMemoryStorage();
  const { replica, saveReplica } = await loadReplica(storage, randomUUID);
  const list = { name: '', items: [buildListItem()] };
  replica.applySnapshot(buildSnapshot({ revision: 7, list, stores: [], stock: [] }));
  replica.enqueueEdit({ type: 'moveListItem', itemId: 'rice', position: 5 }, new Date());
  replica.enqueueEdit({ type: 'renameList', name: 'Feira' }, new Date());
  await saveReplica();
  const reloadReplica = async () => (await loadReplica(storage, randomUUID)).replica;
  return { storage, replica, saveReplica, reloadReplica };
}

test('a reloaded replica equals the saved one', async () => {
  const { replica, reloadReplica } = await setUp();

  const reloaded = await reloadReplica();

  expect(reloaded.getState()).toEqual(replica.getState());
  expect(reloaded.getOutbox()).toEqual(replica.getOutbox());
});

test('an edit writes only the outbox', async () => {
  const { storage, replica, saveReplica } = await setUp();
  const setItem = jest.spyOn(storage, 'setItem');

  replica.enqueueEdit({ type: 'deleteListItem', itemId: 'rice' }, new Date());
  await saveReplica();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['outbox']);
});

test('an unreadable section keeps the outbox and asks for a full snapshot', async () => {
  const { storage, reloadReplica } = await setUp();
  storage.entries.set('list', '{');

  const outbox = (await reloadReplica()).getOutbox();

  expect(outbox.pendingOperations).toHaveLength(2);
  expect(outbox.revision).toBeNull();
});

test('an unreadable outbox starts again under a new deviceId', async () => {
  const { storage, replica, reloadReplica } = await setUp();
  storage.entries.set('outbox', '{');

  const outbox = (await reloadReplica()).getOutbox();

  expect(outbox.deviceId).not.toBe(replica.getOutbox().deviceId);
});

test('a damaged operation does not lose the others', async () => {
  const { storage, reloadReplica } = await setUp();
  storage.entries.set('outbox', storage.entries.get('outbox')!.replace('moveListItem', 'damaged'));

  const { pendingOperations } = (await reloadReplica()).getOutbox();

  expect(pendingOperations).toMatchObject([{ operation: { type: 'renameList' } }]);
});

test.each([
  ['an unreadable outbox', () => '{'],
  ['an outbox of another version', (text) => text.replace('"version":1', '"version":2')],
  ['a damaged operation', (text) => text.replace('moveListItem', 'damaged')],
])('%s is reported to the shopper', async (_description, damage) => {
  const { storage, reloadReplica } = await setUp();
  storage.entries.set('outbox', damage(storage.entries.get('outbox')));

  const { rejections } = (await reloadReplica()).getState();

  expect(rejections).toMatchObject([{ code: 'unreadable_edits' }]);
});
