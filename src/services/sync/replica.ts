import { replaceEqualDeep } from '@tanstack/react-query';

import type { Snapshot } from '@/types/api';

import { applyOperation, buildUserData } from './applyOperation';
import { describeRejection } from './describeRejection';
import type { Edit, LocalDetails, Outbox, PendingOperation, ReplicaState, Sections } from './types';

/** One user's data on this phone, in memory: the server's sections and the outbox over them. */
export interface Replica {
  getState(): ReplicaState;
  getOutbox(): Outbox;
  getSections(): Sections;
  enqueueEdit(edit: Edit, editedAt: Date, details?: LocalDetails): void;
  applySnapshot(snapshot: Snapshot): void;
  dismissRejection(sequence: number): void;
}

export function createReplica(storedOutbox: Outbox, storedSections: Sections): Replica {
  let outbox = storedOutbox;
  let sections = storedSections;
  let data = buildUserData(sections, outbox.pendingOperations);

  function settleOperations({ lastAppliedSequence, rejections }: Snapshot): Outbox {
    const newRejections = rejections.flatMap(({ sequence, code }) =>
      outbox.pendingOperations
        .filter(({ operation }) => operation.sequence === sequence)
        .map(({ operation }) => describeRejection(operation, code, data)),
    );
    return {
      ...outbox,
      pendingOperations: outbox.pendingOperations.filter(
        ({ operation }) => operation.sequence > lastAppliedSequence,
      ),
      rejections:
        newRejections.length > 0 ? [...outbox.rejections, ...newRejections] : outbox.rejections,
    };
  }

  return {
    getState: () => ({
      ...data,
      pendingOperations: outbox.pendingOperations,
      rejections: outbox.rejections,
      proExpiresAt: sections.account?.proExpiresAt ?? null,
      purchasesRevision: sections.account?.purchasesRevision ?? null,
      hasSnapshot: sections.list !== null,
    }),
    getOutbox: () => outbox,
    getSections: () => sections,

    enqueueEdit(edit, editedAt, details) {
      const pending: PendingOperation = {
        operation: { ...edit, sequence: outbox.nextSequence, editedAt: editedAt.toISOString() },
        ...details,
      };
      outbox = {
        ...outbox,
        nextSequence: outbox.nextSequence + 1,
        pendingOperations: [...outbox.pendingOperations, pending],
      };
      data = applyOperation(data, pending);
    },

    applySnapshot(snapshot) {
      const isOlder = outbox.revision !== null && snapshot.revision < outbox.revision;
      // A server that was restored from a backup is behind the phone, and sends every section.
      const isComplete = Boolean(snapshot.list && snapshot.stock && snapshot.stores);
      if (isOlder && !isComplete) return;

      outbox = { ...settleOperations(snapshot), revision: snapshot.revision };
      sections = {
        list: snapshot.list ?? sections.list,
        stock: snapshot.stock ?? sections.stock,
        stores: snapshot.stores ?? sections.stores,
        account: replaceEqualDeep(sections.account, {
          proExpiresAt: snapshot.user.proExpiresAt,
          purchasesRevision: snapshot.purchasesRevision,
        }),
      };
      // Unchanged items keep their identity, so a reply re-renders only the rows that differ.
      data = replaceEqualDeep(data, buildUserData(sections, outbox.pendingOperations));
    },

    dismissRejection(sequence) {
      const rejections = outbox.rejections.filter((rejection) => rejection.sequence !== sequence);
      outbox = { ...outbox, rejections };
    },
  };
}
