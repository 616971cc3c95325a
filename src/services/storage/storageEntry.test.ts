import { z } from 'zod';

import { createStorageEntry } from './storageEntry';
import { createMemoryStorage } from '../../../test/support/fakeDevice';

function setUp() {
  const storage = createMemoryStorage();
  const entry = createStorageEntry(storage, { key: 'count', version: 2, schema: z.number() });
  return { storage, entry };
}

test('reads the last value that was written', async () => {
  const { entry } = setUp();

  await Promise.all([entry.write(1), entry.write(2)]);

  expect(await entry.read()).toBe(2);
});

test('writing null removes the key', async () => {
  const { storage, entry } = setUp();
  await entry.write(1);

  await entry.write(null);

  expect(storage.entries.size).toBe(0);
});

test.each([
  ['truncated JSON', '{"version":2,"val'],
  ['another version', '{"version":1,"value":5}'],
  ['a value that fails the schema', '{"version":2,"value":"five"}'],
])('reads %s as null', async (_description, text) => {
  const { storage, entry } = setUp();
  storage.entries.set('count', text);

  expect(await entry.read()).toBeNull();
});

test('a failed write rejects with storage_failed', async () => {
  const { storage, entry } = setUp();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  await expect(entry.write(1)).rejects.toMatchObject({ code: 'storage_failed' });
});
