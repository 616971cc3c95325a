import { AppError } from '@/services/errors';
import type { DeviceStateStore } from '@/stores/deviceStateStore';
import type { ServerContext } from '@/stores/serverContext';

import type { Session } from './session';

export function createServerContext(
  session: Session,
  deviceState: DeviceStateStore,
  getTimeMs: () => number,
): ServerContext {
  const isOnline = () => deviceState.getState().isOnline;

  return {
    isOnline,
    getTimeMs,
    syncNow: async () => session.getScope()?.engine.syncNow(),
    async connectToApi() {
      const { api, engine } = session.requireScope();
      if (!isOnline()) throw new AppError('offline', 'the device has no connection');
      if (engine.getState().pendingOperations.length > 0) {
        await engine.syncNow();
        const { syncErrorCode } = engine.getState();
        if (syncErrorCode !== null) throw new AppError(syncErrorCode, 'the outbox was not sent');
      }
      return api;
    },
  };
}
