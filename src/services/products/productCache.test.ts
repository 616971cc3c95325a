import { createProductCache } from './productCache';
import { buildProduct } from '../../../test/support/buildProduct';
import { createMemoryStorage } from '../../../test/support/fakeDevice';

/** Fills a cache of capacity 2 with the products "1" and "2", in that order. */
async function setUp(pinnedBarcode?: string) {
  const storage = createMemoryStorage();
  const isPinned = (barcode: string) => barcode === pinnedBarcode;
  const cache = createProductCache({ storage, isPinned, capacity: 2 });
  await cache.writeProduct(buildProduct({ barcode: '1' }));
  await cache.writeProduct(buildProduct({ barcode: '2' }));
  return { storage, cache };
}

test('evicts the least recently viewed product', async () => {
  const { cache } = await setUp();
  await cache.markViewed('1');

  await cache.writeProduct(buildProduct({ barcode: '3' }));

  expect(await cache.readProduct('1')).not.toBeNull();
  expect(await cache.readProduct('2')).toBeNull();
});

test('never evicts a pinned product', async () => {
  const { cache } = await setUp('1');

  await cache.writeProduct(buildProduct({ barcode: '3' }));

  expect(await cache.readProduct('1')).not.toBeNull();
});

test('clear leaves no key behind', async () => {
  const { storage, cache } = await setUp();

  await cache.clear();

  expect(storage.entries.size).toBe(0);
});
