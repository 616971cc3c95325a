/** What the shoppers did and saw. The oracle reads only this, never the outbox's operations. */
import type { ListItem } from '@/types/api';

export type Fields = Partial<ListItem & { isListed: boolean }>;

export interface EditRecord {
  phoneName: string;
  timeMs: number;
  itemId: string;
  fields: Fields;
  /** When the phone first had no pending operation after this edit. */
  acknowledgedAtMs: number;
}

export interface CheckoutRecord {
  phoneName: string;
  timeMs: number;
  sequence: number;
  purchaseId: string;
  storeName: string;
  cart: ListItem[];
}

export interface Journal {
  edits: EditRecord[];
  checkouts: CheckoutRecord[];
  listName: string;
  /** What the stocked product's additions, deltas and purchases add up to. */
  stockQuantity: number;
  /** The summed quantity, by name, of the products that both phones added. */
  sharedQuantities: Map<string, number>;
  /** The shared products that a phone has put in the cart or taken out of it. */
  toggledSharedNames: Set<string>;
}

export function createJournal(): Journal {
  return {
    edits: [],
    checkouts: [],
    listName: '',
    stockQuantity: 0,
    sharedQuantities: new Map(),
    toggledSharedNames: new Set(),
  };
}

export function acknowledgeEdits(journal: Journal, phoneName: string, timeMs: number): void {
  for (const edit of journal.edits.filter((each) => each.phoneName === phoneName)) {
    edit.acknowledgedAtMs = Math.min(edit.acknowledgedAtMs, timeMs);
  }
}
