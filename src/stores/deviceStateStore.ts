import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DeviceState {
  isOnline: boolean;
  /** Whether the app is in the foreground. */
  isActive: boolean;
}

export type DeviceStateStore = StoreApi<DeviceState>;

export function createDeviceStateStore(): DeviceStateStore {
  return createStore<DeviceState>(() => ({ isOnline: true, isActive: true }));
}
