import { randomUUID } from 'node:crypto';

import type { DeviceServices } from '@/runtime/types';
import type { Billing } from '@/services/billing/billing';

import { FakeBilling } from '../../dev/FakeBilling';

export function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
  };
}

/** A phone's storage, connectivity and app state. Pass it to a second runtime to restart the app. */
export function createFakeDevice() {
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const appStateListeners = new Set<(isActive: boolean) => void>();
  let isOnline = true;

  const storage = createMemoryStorage();
  const billing = new FakeBilling({ storage, generateId: randomUUID });

  /** The text of each shared file, by name. */
  const sharedFiles = new Map<string, string>();

  const services = {
    appVersion: '1.0.0',
    storage,
    billing: billing as Billing,
    secureStorage: createMemoryStorage(),
    fileSharing: {
      shareJsonFile: async (fileName, json) => void sharedFiles.set(fileName, json),
      removeSharedFiles: async () => sharedFiles.clear(),
    },
    generateId: (): string => randomUUID(),
    getTimeMs: () => Date.now(),
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(isOnline);
      return () => connectivityListeners.delete(listener);
    },
    subscribeToAppState(listener) {
      appStateListeners.add(listener);
      return () => appStateListeners.delete(listener);
    },
  } satisfies DeviceServices;

  return {
    services,
    billing,
    sharedFiles,
    /** Everything that the app has stored on this phone. */
    getStoredKeys: () => [
      ...storage.entries.keys(),
      ...services.secureStorage.entries.keys(),
      ...sharedFiles.keys(),
    ],
    setOnline(value: boolean) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
    foreground: () => appStateListeners.forEach((listener) => listener(true)),
    background: () => appStateListeners.forEach((listener) => listener(false)),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
