import type { ErrorCode } from '@/services/errors';
import type { Operation } from '@/types/api';

import type { RejectedEdit, UserData } from './types';

/** Real sequence numbers start at 1. */
export const UNREADABLE_EDITS: RejectedEdit = {
  sequence: 0,
  code: 'unreadable_edits',
  type: null,
  name: null,
};

function getSubjectName(operation: Operation, data: UserData): string | null {
  if ('item' in operation) return operation.item.name;
  if ('store' in operation) return operation.store.name;
  if (!('itemId' in operation)) return null;
  return (data.listItems[operation.itemId] ?? data.stockItems[operation.itemId])?.name ?? null;
}

/** `data` must still include the operation, so that the item can be named. */
export function describeRejection(
  operation: Operation,
  code: ErrorCode,
  data: UserData,
): RejectedEdit {
  const { sequence, type } = operation;
  return { sequence, code, type, name: getSubjectName(operation, data) };
}
