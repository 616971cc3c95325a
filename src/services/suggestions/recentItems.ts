import { z } from 'zod';

import { UNITS } from '@/domain/quantity';
import type { EntryDefinition } from '@/services/storage/storageEntry';
import type { Edit } from '@/services/sync/types';

const MAX_RECENT_ITEMS = 300;
/** An item that is deleted this soon after it was added was a mistake. */
const MISTAKE_WINDOW_MS = 60_000;

const recentItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  barcode: z.string().nullable(),
  unit: z.enum(UNITS),
  addedAtMs: z.number(),
});

/** An item that was added on this phone. The server only suggests items that were bought. */
export type RecentItem = z.infer<typeof recentItemSchema>;

export const RECENT_ITEMS_ENTRY: EntryDefinition<RecentItem[]> = {
  key: 'recentItems',
  version: 1,
  schema: z.array(recentItemSchema),
};

/** Returns `items` itself when `edit` does not affect them. */
export function recordEdit(items: RecentItem[], edit: Edit, nowMs: number): RecentItem[] {
  if (edit.type === 'addListItem') {
    const { id, name, barcode, unit } = edit.item;
    return [{ id, name, barcode, unit, addedAtMs: nowMs }, ...items.slice(0, MAX_RECENT_ITEMS - 1)];
  }
  const target = 'itemId' in edit ? items.find(({ id }) => id === edit.itemId) : undefined;
  if (target === undefined) return items;

  if (edit.type === 'deleteListItem' && nowMs - target.addedAtMs < MISTAKE_WINDOW_MS) {
    return items.filter((item) => item !== target);
  }
  if (edit.type === 'updateListItem' && ('name' in edit.changes || 'barcode' in edit.changes)) {
    const { name, barcode, unit } = { ...target, ...edit.changes };
    return items.map((item) => (item === target ? { ...target, name, barcode, unit } : item));
  }
  return items;
}
