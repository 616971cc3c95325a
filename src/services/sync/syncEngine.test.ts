import { buildReplica, buildSnapshot } from '../../../test/support/buildSyncData';
import type { ApiClient } from '../api/apiClient';
import { AppError } from '../errors';
import { startSyncEngine } from './syncEngine';

function setUp() {
  const post = jest.fn(async (_path, { body }) =>
    buildSnapshot({ lastAppliedSequence: body.operations.at(-1).sequence }),
  );
  const get = jest.fn();
  const saveReplica = jest.fn(async () => {});
  const onChange = jest.fn();
  const engine = startSyncEngine({
    replica: buildReplica(),
    saveReplica,
    api: { get, post } as unknown as ApiClient,
    getTimeMs: Date.now,
    isOnline: () => true,
    onChange,
    onSnapshot: () => {},
  });
  return {
    engine,
    get,
    post,
    onChange,
    saveReplica,
    getState: () => onChange.mock.lastCall[0],
    getBatchSizes: () => post.mock.calls.map(([, { body }]) => body.operations.length),
    renameList: (name = 'Feira') => engine.enqueueEdit({ type: 'renameList', name }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an edit shows before any request', () => {
  const { renameList, getState, post } = setUp();

  renameList('Churrasco');

  expect(getState().listName).toBe('Churrasco');
  expect(post).not.toHaveBeenCalled();
});

test('a burst of edits goes in one request', async () => {
  const { renameList, getBatchSizes } = setUp();

  ['F', 'Fe', 'Fei'].forEach((name) => renameList(name));
  await jest.runAllTimersAsync();

  expect(getBatchSizes()).toEqual([3]);
});

test('a long outbox goes in several batches', async () => {
  const { engine, renameList, getBatchSizes } = setUp();
  for (let count = 0; count < 450; count += 1) renameList();

  await engine.syncNow();

  expect(getBatchSizes()).toEqual([200, 200, 50]);
});

test('large operations are split by size', async () => {
  const { engine, renameList, getBatchSizes } = setUp();
  renameList('x'.repeat(200_000));
  renameList('y'.repeat(200_000));

  await engine.syncNow();

  expect(getBatchSizes()).toEqual([1, 1]);
});

test('an edit that could not be stored is not sent', async () => {
  const { engine, renameList, saveReplica, post, getState } = setUp();
  saveReplica.mockRejectedValue(new AppError('storage_failed', 'disk is full'));
  renameList();

  await engine.syncNow();

  expect(post).not.toHaveBeenCalled();
  expect(getState().syncErrorCode).toBe('storage_failed');
});

test('a failed request is retried until the outbox is empty', async () => {
  const { renameList, post, getState } = setUp();
  post.mockRejectedValueOnce(new AppError('timeout', 'no reply'));

  renameList();
  await jest.runAllTimersAsync();

  expect(getState()).toMatchObject({ pendingOperations: [], syncErrorCode: null });
});

test('retries back off', async () => {
  const { renameList, post } = setUp();
  post.mockRejectedValue(new AppError('timeout', 'no reply'));

  renameList();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(post.mock.calls.length).toBeGreaterThanOrEqual(6);
  expect(post.mock.calls.length).toBeLessThanOrEqual(7);
});

test('a reply that settles nothing is a failure, not a loop', async () => {
  const { engine, renameList, post, getState } = setUp();
  post.mockResolvedValue(buildSnapshot());
  renameList();

  await engine.syncNow();

  expect(getState().syncErrorCode).toBe('server_unavailable');
});

test('a stopped engine sends nothing', async () => {
  const { engine, renameList, post } = setUp();
  renameList();

  await engine.stop();
  await jest.runAllTimersAsync();

  expect(post).not.toHaveBeenCalled();
});

test("the announcement of this phone's own edit causes no read", async () => {
  const { engine, renameList, post, get } = setUp();
  post.mockImplementation(async () => {
    void engine.syncToRevision(2);
    return buildSnapshot({ revision: 2, lastAppliedSequence: 1 });
  });

  renameList();
  await jest.runAllTimersAsync();

  expect(get).not.toHaveBeenCalled();
});

test('batched edits are published once', () => {
  const { engine, renameList, onChange } = setUp();
  onChange.mockClear();

  engine.batchEdits(() => ['F', 'Fe'].forEach((name) => renameList(name)));

  expect(onChange).toHaveBeenCalledTimes(1);
});
