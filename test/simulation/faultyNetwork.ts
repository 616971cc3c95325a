import { text } from 'node:stream/consumers';

import axios, { type AxiosResponse } from 'axios';

import { startLocalServer } from '../support/localServer';

type Reply = AxiosResponse<string>;

/** Decides the fate of one request. Resolving to null drops the phone's connection. */
export type Transport = (forwardRequest: () => Promise<Reply>) => Promise<Reply | null>;

export const deliverBoth: Transport = (forwardRequest) => forwardRequest();
export const loseRequest: Transport = async () => null;
export const loseReply: Transport = (forwardRequest) => forwardRequest().then(() => null);

/**
 * A proxy between one phone and the API. It loses every request outside `runWithTransport`, so
 * the seed, and not the runtime's timers, decides when the phone reaches the server.
 */
export async function startFaultyNetwork(apiUrl: string, rewriteBody: (body: string) => string) {
  let currentTransport = loseRequest;
  const serverErrors: string[] = [];

  const server = await startLocalServer(async (request, response) => {
    const { method, url = '', headers } = request;
    // The phone closes its connection when it restarts.
    const body = await text(request).catch(() => null);
    // Live updates stay off: everything must be correct without the socket.
    if (body === null || !url.startsWith('/api/')) return response.destroy();

    const reply = await currentTransport(async () => {
      const serverReply = await axios.request<string>({
        method,
        url: apiUrl + url,
        headers: { Authorization: headers.authorization, 'Content-Type': 'application/json' },
        data: url.endsWith('/sync') ? rewriteBody(body) : body || undefined,
        responseType: 'text',
        validateStatus: null,
      });
      if (serverReply.status >= 500) serverErrors.push(`${url} returned ${serverReply.status}`);
      return serverReply;
    });
    if (reply === null) return response.destroy();
    return response.writeHead(reply.status, { 'Content-Type': 'application/json' }).end(reply.data);
  });

  async function runWithTransport<Result>(transport: Transport, action: () => Promise<Result>) {
    currentTransport = transport;
    try {
      return await action();
    } finally {
      currentTransport = loseRequest;
    }
  }

  return { ...server, serverErrors, runWithTransport };
}

export type FaultyNetwork = Awaited<ReturnType<typeof startFaultyNetwork>>;
