import type { ApiClient } from '@/services/api/apiClient';
import type { ReceiptImportReply, ReceiptSaveOptions } from '@/types/api';

/** One import on the server. */
export interface RemoteImport {
  read(): Promise<ReceiptImportReply>;
  /** Resolves to the purchase's id. A retry after a lost reply returns the same one. */
  save(options: ReceiptSaveOptions): Promise<string>;
  /** Never rejects, because an import that is left behind expires by itself. */
  discard(): void;
}

export async function startRemoteImport(
  api: ApiClient,
  qrCode: string,
  timeZone: string,
): Promise<RemoteImport> {
  const { id } = await api.post('/api/v1/receipt-imports', { body: { qrCode } });
  const path = { import_id: id };

  return {
    read: () => api.get('/api/v1/receipt-imports/{import_id}', { path, query: { timeZone } }),
    async save(body) {
      const reply = await api.post('/api/v1/receipt-imports/{import_id}/purchase', { path, body });
      return reply.purchaseId;
    },
    discard: () =>
      void Promise.allSettled([api.delete('/api/v1/receipt-imports/{import_id}', { path })]),
  };
}
