import { format } from 'date-fns/format';

import { ACCOUNT_TIMEOUT_MS } from '@/services/api/apiClient';
import { type ActionResult, classifyError } from '@/services/errors';
import type { FileSharing } from '@/services/files/types';

import type { ServerContext } from './serverContext';

/** Sends the outbox first, so that the file includes this phone's edits. Never rejects. */
export async function exportData(
  server: ServerContext,
  fileSharing: FileSharing,
): Promise<ActionResult> {
  try {
    const api = await server.connectToApi();
    const data = await api.get('/api/v1/account/export', { timeoutMs: ACCOUNT_TIMEOUT_MS });
    const fileName = `cesta-clara-${format(server.getTimeMs(), 'yyyy-MM-dd')}.json`;
    await fileSharing.shareJsonFile(fileName, JSON.stringify(data, null, 2));
    return { ok: true };
  } catch (error) {
    return { ok: false, code: classifyError(error) };
  }
}
