import type { ApiClient } from '@/services/api/apiClient';
import { type ActionResult, classifyError } from '@/services/errors';
import type { ProductLinkKey, ProductLinksInput } from '@/types/api';

import type { ServerContext } from './serverContext';

/** Both need a connection, and resolve after the screens that show the link have the change. */
export interface ProductLinkActions {
  saveLinks(input: ProductLinksInput): Promise<ActionResult>;
  removeLink(key: ProductLinkKey): Promise<ActionResult>;
}

export function createProductLinkActions(
  server: ServerContext,
  refreshReceipts: () => Promise<unknown>,
): ProductLinkActions {
  async function changeLinks(
    sendRequest: (api: ApiClient) => Promise<unknown>,
  ): Promise<ActionResult> {
    try {
      await sendRequest(await server.connectToApi());
    } catch (error) {
      return { ok: false, code: classifyError(error) };
    }
    // The new revision would otherwise arrive during the refresh and restart it.
    await server.syncNow();
    await refreshReceipts();
    return { ok: true };
  }

  return {
    saveLinks: (body) => changeLinks((api) => api.put('/api/v1/product-links', { body })),
    removeLink: (query) => changeLinks((api) => api.delete('/api/v1/product-links', { query })),
  };
}
