import { z } from 'zod';

import { coalesceRuns } from '@/services/coalesceRuns';
import { AppError } from '@/services/errors';

import type { KeyValueStorage } from './types';

export interface EntryDefinition<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

export interface StorageEntry<Value> {
  /** Resolves to null when the entry is absent, unreadable, invalid or of another version. */
  read(): Promise<Value | null>;
  /** Like `read`, but rejects for an entry that exists and cannot be used. */
  readStrictly(): Promise<Value | null>;
  /** Stores `value`, or removes the entry for null. The last call wins. */
  write(value: Value | null): Promise<void>;
}

export function createStorageEntry<Value>(
  storage: KeyValueStorage,
  { key, version, schema }: EntryDefinition<Value>,
): StorageEntry<Value> {
  let latestValue: Value | null = null;

  const writeLatestValue = coalesceRuns(async () => {
    try {
      await (latestValue === null
        ? storage.removeItem(key)
        : storage.setItem(key, JSON.stringify({ version, value: latestValue })));
    } catch (cause) {
      throw new AppError('storage_failed', `writing storage key ${key} failed`, { cause });
    }
  });

  async function readStrictly(): Promise<Value | null> {
    const text = await storage.getItem(key);
    if (text === null) return null;
    return z.object({ version: z.literal(version), value: schema }).parse(JSON.parse(text)).value;
  }

  return {
    readStrictly,
    read: () => readStrictly().catch(() => null),
    write(value) {
      latestValue = value;
      return writeLatestValue();
    },
  };
}
