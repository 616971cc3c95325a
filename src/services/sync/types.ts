import type { ErrorCode } from '@/services/errors';
import type {
  Category,
  ListItem,
  Operation,
  Snapshot,
  StockItem,
  StockUpdate,
  Store,
} from '@/types/api';

import type { ItemRecord } from './itemRecords';

type WithoutEnvelope<T> = T extends unknown ? Omit<T, 'sequence' | 'editedAt'> : never;

/** An operation before the outbox has numbered and dated it. */
export type Edit = WithoutEnvelope<Operation>;

/** What an operation needs in order to be shown, but a snapshot may lack. It is never sent. */
export interface LocalDetails {
  /** For an added item or a checkout: the category of each item, as far as it is known. */
  categories?: Category[];
  /** For a restore: snapshots omit deleted items. */
  restoredItem?: ListItem;
  restoredStockItem?: StockItem;
  /** For a checkout: its store may be merged into another while it is pending. */
  store?: Store;
  /** For a checkout or its deletion: what each purchase item added to stock. */
  stockUpdates?: (StockUpdate | null)[];
}

export interface PendingOperation extends LocalDetails {
  operation: Operation;
}

export interface RejectedEdit {
  sequence: number;
  code: ErrorCode;
  /** Null for edits that were lost because the stored outbox could not be read. */
  type: Operation['type'] | null;
  /** The name of the item or store that the edit was about. */
  name: string | null;
}

export interface Outbox {
  /** New for each fresh outbox, so that sequence numbers never restart under one id. */
  deviceId: string;
  nextSequence: number;
  /** The server revision of the stored sections, or null when they must all be read. */
  revision: number | null;
  pendingOperations: readonly PendingOperation[];
  rejections: readonly RejectedEdit[];
}

export interface AccountStatus {
  proExpiresAt: string | null;
  /** Changes whenever the purchases must be read again. */
  purchasesRevision: number | null;
}

/** The server's data as last received. A section is null until it has been received once. */
export type Sections = Pick<Snapshot, 'list' | 'stock' | 'stores'> & {
  account: AccountStatus | null;
};

/** What the screens show: the sections with the pending operations applied. */
export interface UserData {
  listName: string;
  listItems: ItemRecord<ListItem>;
  stockItems: ItemRecord<StockItem>;
  stores: ItemRecord<Store>;
}

export interface ReplicaState
  extends UserData, AccountStatus, Pick<Outbox, 'pendingOperations' | 'rejections'> {
  hasSnapshot: boolean;
}
