import { isAxiosError } from 'axios';

import type { ApiErrorBody, ApiErrorCode } from '@/types/api';

export type ErrorCode =
  | ApiErrorCode
  | 'offline'
  | 'timeout'
  | 'server_unavailable'
  | 'storage_failed'
  | 'unreadable_edits'
  | 'unreadable_avoidances'
  | 'units_incompatible'
  | 'unknown';

/** The outcome of a local action, which a limit or a rule can refuse. */
export type ActionResult<Success = unknown> =
  ({ ok: true } & Success) | { ok: false; code: ErrorCode };

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function classifyError(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  if (!isAxiosError<Partial<ApiErrorBody> | null>(error)) return 'unknown';
  if (error.response === undefined) return 'offline';
  // A reply without a code came from a proxy or a captive portal, not from the API.
  return error.response.data?.code ?? 'server_unavailable';
}

/** Returns the purchase that a 'receipt_already_imported' error refers to. */
export function getConflictingPurchaseId(error: unknown): string | null {
  if (!isAxiosError<Partial<ApiErrorBody> | null>(error)) return null;
  return error.response?.data?.purchaseId ?? null;
}
