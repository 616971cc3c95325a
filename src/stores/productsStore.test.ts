import type { ProductResult } from '@/services/products/types';

import { createProducts } from './productsStore';
import { buildProduct } from '../../test/support/buildProduct';
import { createMemoryStorage } from '../../test/support/fakeDevice';

const DAY_MS = 24 * 60 * 60_000;
const product = buildProduct();
const { barcode } = product;

function setUp(result: ProductResult = { status: 'found', product }) {
  const fetchProduct = jest.fn(async (): Promise<ProductResult> => result);
  const options = { client: { fetchProduct }, storage: createMemoryStorage(), getTimeMs: Date.now };
  return {
    fetchProduct,
    products: createProducts(options),
    restart: () => createProducts(options),
  };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(product.fetchedAt) }));
afterEach(() => jest.useRealTimers());

test('concurrent look-ups share one request', async () => {
  const { products, fetchProduct } = setUp();

  await Promise.all([products.lookUpProduct(barcode), products.lookUpProduct(barcode)]);

  expect(fetchProduct).toHaveBeenCalledTimes(1);
});

test('a cached product needs no request after a restart', async () => {
  const { products, fetchProduct, restart } = setUp();
  await products.lookUpProduct(barcode);

  expect(await restart().lookUpProduct(barcode)).toEqual({ status: 'found', product });
  expect(fetchProduct).toHaveBeenCalledTimes(1);
});

test('an old copy is returned at once and refreshed in the background', async () => {
  const { products, fetchProduct } = setUp();
  await products.lookUpProduct(barcode);
  jest.advanceTimersByTime(DAY_MS + 1);
  const newProduct = buildProduct({ name: 'Nova receita', fetchedAt: new Date().toISOString() });
  fetchProduct.mockResolvedValue({ status: 'found', product: newProduct });

  expect(await products.lookUpProduct(barcode)).toEqual({ status: 'found', product });
  await jest.runAllTimersAsync();
  expect(products.store.getState()[barcode]).toEqual(newProduct);
});

test('an unknown barcode is requested once', async () => {
  const { products, fetchProduct } = setUp({ status: 'notFound' });

  await products.lookUpProduct(barcode);
  await products.lookUpProduct(barcode);

  expect(fetchProduct).toHaveBeenCalledTimes(1);
});

test('a failed prefetch is retried until the product is cached', async () => {
  const { products, fetchProduct } = setUp();
  fetchProduct.mockResolvedValueOnce({ status: 'unavailable', reason: 'rateLimited' });

  products.prefetcher.setBarcodes(new Set([barcode]));
  await jest.runAllTimersAsync();

  expect(products.store.getState()[barcode]).toEqual(product);
});

test('prefetching shows a cached product without a request', async () => {
  const { products, fetchProduct, restart } = setUp();
  await products.lookUpProduct(barcode);
  const restarted = restart();

  restarted.prefetcher.setBarcodes(new Set([barcode]));
  await jest.runAllTimersAsync();

  expect(restarted.store.getState()[barcode]).toEqual(product);
  expect(fetchProduct).toHaveBeenCalledTimes(1);
});

test('prefetching refreshes a copy that is over a day old', async () => {
  const { products, fetchProduct } = setUp();
  await products.lookUpProduct(barcode);
  jest.advanceTimersByTime(DAY_MS + 1);
  const newProduct = buildProduct({ containsGluten: 'yes', fetchedAt: new Date().toISOString() });
  fetchProduct.mockResolvedValue({ status: 'found', product: newProduct });

  products.prefetcher.setBarcodes(new Set([barcode]));
  await jest.runAllTimersAsync();

  expect(products.store.getState()[barcode]).toEqual(newProduct);
});
