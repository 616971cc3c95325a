import type { ApiClient } from '@/services/api/apiClient';
import type { Operation, Snapshot } from '@/types/api';

import type { Outbox } from './types';

const MAX_BATCH_OPERATIONS = 200;
/** A UTF-16 unit takes up to 3 bytes, so this stays under the server's 1 MB body limit. */
const MAX_BATCH_JSON_LENGTH = 300_000;

function selectBatch({ pendingOperations }: Outbox): Operation[] {
  const batch: Operation[] = [];
  let jsonLength = 0;
  for (const { operation } of pendingOperations.slice(0, MAX_BATCH_OPERATIONS)) {
    jsonLength += JSON.stringify(operation).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(operation);
  }
  return batch;
}

/** Posts the oldest pending operations, or only reads when there are none. */
export function exchangeSnapshot(api: ApiClient, outbox: Outbox, sentAt: Date): Promise<Snapshot> {
  const { deviceId, revision } = outbox;
  const operations = selectBatch(outbox);
  if (operations.length === 0) {
    return api.get('/api/v1/snapshot', {
      query: { deviceId, knownRevision: revision ?? undefined },
    });
  }
  return api.post('/api/v1/sync', {
    body: { deviceId, sentAt: sentAt.toISOString(), knownRevision: revision, operations },
  });
}
