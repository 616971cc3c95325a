import type { ApiClient } from '@/services/api/apiClient';

/** What an action needs when only the server can carry it out. */
export interface ServerContext {
  /**
   * Sends the outbox, so that the server sees what the shopper sees, and resolves to the API.
   * Rejects when the phone is offline or the outbox cannot be sent.
   */
  connectToApi(): Promise<ApiClient>;
  syncNow(): Promise<void>;
  isOnline(): boolean;
  getTimeMs(): number;
}
