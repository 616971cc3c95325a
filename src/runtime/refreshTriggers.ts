import type { DeviceStateStore } from '@/stores/deviceStateStore';
import type { UserDataStore } from '@/stores/userDataStore';

interface RefreshOptions {
  deviceState: DeviceStateStore;
  userData: UserDataStore;
  syncNow(): Promise<void>;
  refreshAll(): void;
}

/** Refreshes on reconnect and foreground. Returns a function that stops. */
export function startRefreshTriggers(options: RefreshOptions): () => void {
  return options.deviceState.subscribe((state, previous) => {
    const hasReconnected = state.isOnline && !previous.isOnline;
    const hasResumed = state.isActive && !previous.isActive;
    if (hasReconnected || hasResumed) {
      options.refreshAll();
    } else if (options.userData.getState().pendingOperations.length > 0) {
      // Timers pause in the background, so edits that are waiting for their batch go now.
      void options.syncNow();
    }
  });
}
