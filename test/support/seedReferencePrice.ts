import { setTimeout } from 'node:timers/promises';

import { createApiClient } from '@/services/api/apiClient';

import { API_URL } from './addresses';
import { seedAccount } from './seedAccount';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 200;

interface ReferencePriceSeed {
  barcode: string;
  storeName?: string;
  /** Each is paid by a different shopper. */
  prices?: string[];
}

/** Has other shoppers buy a product, and waits until the worker has published their median. */
export async function seedReferencePrice(seed: ReferencePriceSeed): Promise<void> {
  const { barcode, storeName = 'Mercado Central', prices = ['4.00', '5.00', '9.00'] } = seed;
  for (const pricePaid of prices) {
    await seedAccount({
      purchases: [{ storeName, items: [{ name: 'Produto', barcode, pricePaid }] }],
    });
  }

  const api = createApiClient(API_URL);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const reply = await api.get('/api/v1/reference-prices', { query: { barcode } });
    const price = reply.prices.find((each) => each.storeName === storeName);
    if (price !== undefined && price.sampleCount >= prices.length) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`no reference price appeared for barcode ${barcode} at ${storeName}`);
}
