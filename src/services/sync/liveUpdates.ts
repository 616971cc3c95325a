import { io } from 'socket.io-client';
import { z } from 'zod';

const MAX_RECONNECTION_DELAY_MS = 30_000;

const changeSchema = z.object({ revision: z.number() });

interface LiveUpdatesOptions {
  apiUrl: string;
  token: string;
  /** Called with the announced revision, or with null when a change may have been missed. */
  onChange(revision: number | null): void;
}

export interface LiveUpdates {
  setEnabled(isEnabled: boolean): void;
}

/** The socket only announces changes. All data travels over HTTP, so nothing depends on it. */
export function createLiveUpdates({ apiUrl, token, onChange }: LiveUpdatesOptions): LiveUpdates {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO gives up when the server itself refuses or closes the connection. The read then
  // shows whether the session has ended; if it has not, the socket tries again.
  function handleServerRefusal(): void {
    onChange(null);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
  }

  socket.on('connect', () => onChange(null));
  socket.on('changed', (event: unknown) =>
    onChange(changeSchema.safeParse(event).data?.revision ?? null),
  );
  socket.on('connect_error', () => {
    if (!socket.active) handleServerRefusal();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') handleServerRefusal();
  });

  return {
    setEnabled(isEnabled) {
      clearTimeout(retryTimer);
      if (!isEnabled) socket.disconnect();
      else if (!socket.active) socket.connect();
    },
  };
}
