import type { KeyValueStorage } from './types';

export interface UserStorage extends KeyValueStorage {
  /** Ignores later writes, so that a delayed one cannot restore data after sign-out. */
  disableWrites(): void;
}

/** A view of `storage` whose keys belong to one user. */
export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const getUserKey = (key: string) => `user.${userId}.${key}`;
  let isWritable = true;

  return {
    getItem: (key) => storage.getItem(getUserKey(key)),
    async setItem(key, value) {
      if (isWritable) await storage.setItem(getUserKey(key), value);
    },
    removeItem: (key) => storage.removeItem(getUserKey(key)),
    disableWrites() {
      isWritable = false;
    },
  };
}
