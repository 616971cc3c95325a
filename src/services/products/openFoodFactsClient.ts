import { create as createAxios } from 'axios';

import { parseProductReply, PRODUCT_FIELDS } from '@/domain/openFoodFacts/reply';
import { classifyError } from '@/services/errors';
import { runWithTimeout } from '@/services/runWithTimeout';

import { createRateLimiter, type RequestPriority } from './rateLimiter';
import type { ProductResult } from './types';

export const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';
const PRODUCT_TIMEOUT_MS = 8_000;

interface ClientOptions {
  baseUrl: string;
  userAgent: string;
  getTimeMs(): number;
  isOnline(): boolean;
}

export interface OpenFoodFactsClient {
  /** Sends at most one request, and never rejects. */
  fetchProduct(barcode: string, priority: RequestPriority): Promise<ProductResult>;
}

export function createOpenFoodFactsClient(options: ClientOptions): OpenFoodFactsClient {
  const rateLimiter = createRateLimiter(options.getTimeMs);
  const http = createAxios({
    baseURL: options.baseUrl,
    headers: { 'User-Agent': options.userAgent },
    params: { fields: PRODUCT_FIELDS.join(',') },
    // An unknown barcode is a 404 with a JSON body.
    validateStatus: () => true,
  });

  async function requestProduct(barcode: string): Promise<ProductResult> {
    const url = `/api/v2/product/${encodeURIComponent(barcode)}.json`;
    const { status, headers, data } = await runWithTimeout(
      (signal) => http.get<unknown>(url, { signal }),
      PRODUCT_TIMEOUT_MS,
    );
    const retryAfter: unknown = headers['retry-after'];
    if (typeof retryAfter === 'string') rateLimiter.applyRetryAfter(retryAfter);
    if (status === 429) return { status: 'unavailable', reason: 'rateLimited' };

    if (status === 200 || status === 404) {
      const reply = parseProductReply(data, barcode, new Date(options.getTimeMs()));
      if (reply.kind === 'found') return { status: 'found', product: reply.product };
      if (reply.kind === 'notFound') return { status: 'notFound' };
    }
    return { status: 'unavailable', reason: 'failed' };
  }

  return {
    async fetchProduct(barcode, priority) {
      if (!options.isOnline()) return { status: 'unavailable', reason: 'offline' };
      if (!rateLimiter.acquireRequest(priority)) {
        return { status: 'unavailable', reason: 'rateLimited' };
      }
      try {
        return await requestProduct(barcode);
      } catch (error) {
        const reason = classifyError(error) === 'offline' ? 'offline' : 'failed';
        return { status: 'unavailable', reason };
      }
    },
  };
}
