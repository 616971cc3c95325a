import { z } from 'zod';

import type { Credentials } from '@/types/api';

import type { EntryDefinition } from './storageEntry';

export const CREDENTIALS_ENTRY: EntryDefinition<Credentials> = {
  key: 'credentials',
  version: 1,
  schema: z.object({ token: z.string(), user: z.object({ id: z.string(), email: z.string() }) }),
};

export const VISITOR_ENTRY: EntryDefinition<true> = {
  key: 'visitor',
  version: 1,
  schema: z.literal(true),
};
