import type { ErrorCode } from '@/services/errors';
import type { ListItem, Operation, Snapshot, Store } from '@/types/api';

type WithoutEnvelope<T> = T extends unknown ? Omit<T, 'sequence' | 'editedAt'> : never;

/** An operation before the outbox has numbered and dated it. */
export type Edit = WithoutEnvelope<Operation>;

export interface PendingOperation {
  operation: Operation;
  /** What a restore operation shows until it is confirmed; snapshots omit deleted items. */
  restoredItem?: ListItem;
}

export interface RejectedEdit {
  sequence: number;
  code: ErrorCode;
  type: Operation['type'];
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

/** The server's data as last received. A section is null until it has been received once. */
export type Sections = Pick<Snapshot, 'list' | 'stores'>;

/** What the screens show: the sections with the pending operations applied. */
export interface UserData {
  listName: string;
  listItems: Readonly<Record<string, ListItem>>;
  stores: readonly Store[];
}

export interface ReplicaState extends UserData, Pick<Outbox, 'pendingOperations' | 'rejections'> {
  hasSnapshot: boolean;
}
