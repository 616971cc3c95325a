import type { Edit } from './types';
import { buildListItem, buildReplica, buildSnapshot } from '../../../test/support/buildSyncData';

const NOW = new Date('2027-01-10T12:00:00Z');
const rice = buildListItem();
const beans = buildListItem({ id: 'beans', name: 'Feijão', position: 2000 });
const tickRice: Edit = { type: 'updateListItem', itemId: 'rice', changes: { inCart: true } };

test('a pending edit stays applied over a snapshot that lacks it', () => {
  const replica = buildReplica([rice]);
  replica.enqueueEdit(tickRice, NOW);

  const items = [{ ...rice, quantity: '3' }];
  replica.applySnapshot(buildSnapshot({ revision: 2, list: { name: '', items } }));

  expect(replica.getState().listItems.rice).toMatchObject({ inCart: true, quantity: '3' });
});

test('operations up to lastAppliedSequence leave the outbox', () => {
  const replica = buildReplica([rice]);
  replica.enqueueEdit(tickRice, NOW);
  replica.enqueueEdit({ type: 'renameList', name: 'Feira' }, NOW);

  replica.applySnapshot(buildSnapshot({ revision: 2, lastAppliedSequence: 1 }));

  expect(replica.getOutbox().pendingOperations).toMatchObject([{ operation: { sequence: 2 } }]);
});

test('a stale snapshot does not replace a newer one', () => {
  const replica = buildReplica();
  replica.applySnapshot(buildSnapshot({ revision: 5, list: { name: 'New', items: [] } }));

  replica.applySnapshot(buildSnapshot({ revision: 4, list: { name: 'Old', items: [] } }));

  expect(replica.getState().listName).toBe('New');
});

test('an unchanged item keeps its identity across snapshots', () => {
  const replica = buildReplica([rice, beans]);
  const items = [{ ...rice, inCart: true }, { ...beans }];

  replica.applySnapshot(buildSnapshot({ revision: 2, list: { name: '', items } }));

  expect(replica.getState().listItems.beans).toBe(beans);
});

test('a restored item shows although the snapshot has dropped it', () => {
  const replica = buildReplica();

  replica.enqueueEdit({ type: 'restoreListItem', itemId: 'rice' }, NOW, { restoredItem: rice });

  expect(replica.getState().listItems).toEqual({ rice });
});

describe('a rejected operation', () => {
  const rejectingSnapshot = buildSnapshot({
    revision: 2,
    lastAppliedSequence: 1,
    rejections: [{ sequence: 1, code: 'invalid_operation' }],
  });

  test('is reverted', () => {
    const replica = buildReplica([rice]);
    replica.enqueueEdit(tickRice, NOW);

    replica.applySnapshot(rejectingSnapshot);

    expect(replica.getState().listItems.rice?.inCart).toBe(false);
  });

  test('is reported once, by name, although the server repeats it', () => {
    const replica = buildReplica([rice]);
    replica.enqueueEdit(tickRice, NOW);

    replica.applySnapshot(rejectingSnapshot);
    replica.applySnapshot(rejectingSnapshot);

    expect(replica.getState().rejections).toEqual([
      { sequence: 1, code: 'invalid_operation', type: 'updateListItem', name: 'Arroz' },
    ]);
  });
});

test('a complete snapshot from a server restored to an earlier revision is applied', () => {
  const replica = buildReplica();
  replica.applySnapshot(buildSnapshot({ revision: 5, list: { name: 'New', items: [] } }));
  const list = { name: 'Restored', items: [] };

  replica.applySnapshot(buildSnapshot({ revision: 3, list, stock: [], stores: [] }));

  expect(replica.getState().listName).toBe('Restored');
  expect(replica.getOutbox().revision).toBe(3);
});
