import { randomUUID } from 'node:crypto';

/** The backend that Jest's or Playwright's global setup started. */
export const API_URL = process.env.TEST_API_URL ?? '';
export const STUB_URL = process.env.TEST_STUB_URL ?? '';

export function createEmailAddress() {
  return `shopper-${randomUUID().slice(0, 8)}@example.com`;
}
