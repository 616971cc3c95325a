import { z } from 'zod';

import { coalesceRuns } from '@/services/coalesceRuns';
import { classifyError } from '@/services/errors';
import { createStorageEntry } from '@/services/storage/storageEntry';
import type { KeyValueStorage } from '@/services/storage/types';

import { createApiClient, isSessionEndReason } from './apiClient';

/** Secure storage is meant for about 2 KB a key. A session that is dropped here expires when idle. */
const MAX_TOKEN_COUNT = 3;

/** Neither method rejects. */
export interface SessionRevoker {
  /** Resolves once the token is stored, without waiting for the server. */
  revokeToken(token: string): Promise<void>;
  retryRevocations(): Promise<void>;
}

/** Ends signed-out sessions on the server, also those that were signed out offline. */
export function createSessionRevoker(
  apiUrl: string,
  secureStorage: KeyValueStorage,
): SessionRevoker {
  const entry = createStorageEntry(secureStorage, {
    key: 'signedOutTokens',
    version: 1,
    schema: z.array(z.string()),
  });
  let tokensPromise: Promise<Set<string>> | undefined;
  const loadTokens = () => (tokensPromise ??= entry.read().then((tokens) => new Set(tokens)));

  async function saveTokens(tokens: Set<string>): Promise<void> {
    const value = tokens.size > 0 ? [...tokens].slice(-MAX_TOKEN_COUNT) : null;
    await Promise.allSettled([entry.write(value)]);
  }

  const retryRevocations = coalesceRuns(async () => {
    const tokens = await loadTokens();
    for (const token of [...tokens]) {
      try {
        await createApiClient(apiUrl, { token }).delete('/api/v1/auth/sessions/current', {});
      } catch (error) {
        if (!isSessionEndReason(classifyError(error))) return;
      }
      tokens.delete(token);
      await saveTokens(tokens);
    }
  });

  return {
    retryRevocations,
    async revokeToken(token) {
      await saveTokens((await loadTokens()).add(token));
      void retryRevocations();
    },
  };
}
