import type { IncomingMessage } from 'node:http';

import { createOpenFoodFactsClient } from './openFoodFactsClient';
import { startLocalServer } from '../../../test/support/localServer';

const BARCODE = '7890000000017';
const USER_AGENT = 'CestaClara/1.0.0 (operator@example.com)';
let server: Awaited<ReturnType<typeof startLocalServer>>;

async function setUp(status: number, body: string, { headers = {}, isOnline = true } = {}) {
  const requests: IncomingMessage[] = [];
  server = await startLocalServer((request, response) => {
    requests.push(request);
    response.writeHead(status, headers).end(body);
  });
  const client = createOpenFoodFactsClient({
    baseUrl: server.url,
    userAgent: USER_AGENT,
    getTimeMs: Date.now,
    isOnline: () => isOnline,
  });
  return { requests, fetchProduct: () => client.fetchProduct(BARCODE, 'foreground') };
}

afterEach(() => server.stop());

test('sends one request with the fields and the User-Agent', async () => {
  const { requests, fetchProduct } = await setUp(200, '{"status":1,"product":{}}');

  await fetchProduct();

  expect(requests).toHaveLength(1);
  expect(requests[0]?.url).toMatch(`/api/v2/product/${BARCODE}.json?fields=`);
  expect(requests[0]?.headers['user-agent']).toBe(USER_AGENT);
});

test.each([
  [200, '{"status":1,"product":{}}', { status: 'found' }],
  [200, '{"status":0}', { status: 'notFound' }],
  [404, '{"status":0}', { status: 'notFound' }],
  [404, '<html>Not found</html>', { status: 'unavailable', reason: 'failed' }],
  [200, '<html>Wi-Fi login</html>', { status: 'unavailable', reason: 'failed' }],
  [503, '{"status":0}', { status: 'unavailable', reason: 'failed' }],
  [429, '{"status":"failure"}', { status: 'unavailable', reason: 'rateLimited' }],
])('reads HTTP %i with %s as %j', async (status, body, expected) => {
  const { fetchProduct } = await setUp(status, body);

  expect(await fetchProduct()).toMatchObject(expected);
});

test('sends nothing during Retry-After', async () => {
  const { requests, fetchProduct } = await setUp(429, '', { headers: { 'Retry-After': '60' } });

  await fetchProduct();
  await fetchProduct();

  expect(requests).toHaveLength(1);
});

test('sends nothing while offline', async () => {
  const { requests, fetchProduct } = await setUp(200, '', { isOnline: false });

  expect(await fetchProduct()).toEqual({ status: 'unavailable', reason: 'offline' });
  expect(requests).toHaveLength(0);
});
