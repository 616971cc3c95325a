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
  /** Stores `value`, or removes the entry for null. The last call wins. */
  write(value: Value | null): Promise<void>;
}

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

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

  return {
    async read() {
      try {
        const text = await storage.getItem(key);
        if (text === null) return null;
        const envelope = envelopeSchema.parse(JSON.parse(text));
        return envelope.version === version ? schema.parse(envelope.value) : null;
      } catch {
        return null;
      }
    },
    write(value) {
      latestValue = value;
      return writeLatestValue();
    },
  };
}
