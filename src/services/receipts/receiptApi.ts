import type { ApiClient } from '@/services/api/apiClient';
import type { ReceiptImportReply, ReceiptSaveOptions, SavedReceipt } from '@/types/api';

/** One import on the server. */
export interface RemoteImport {
  read(): Promise<ReceiptImportReply>;
  /** A retry after a lost reply returns the same purchase. */
  save(options: ReceiptSaveOptions): Promise<SavedReceipt>;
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
    save: (body) => api.post('/api/v1/receipt-imports/{import_id}/purchase', { path, body }),
    discard: () =>
      void Promise.allSettled([api.delete('/api/v1/receipt-imports/{import_id}', { path })]),
  };
}
