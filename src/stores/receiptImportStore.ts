import { createStore } from 'zustand/vanilla';

import {
  type ActionResult,
  AppError,
  classifyError,
  type ErrorCode,
  getConflictingPurchaseId,
} from '@/services/errors';
import { type RemoteImport, startRemoteImport } from '@/services/receipts/receiptApi';
import { waitForPreview } from '@/services/receipts/waitForPreview';
import type { ReceiptPreview, ReceiptSaveOptions, SavedReceipt } from '@/types/api';

import type { ServerContext } from './serverContext';

export type ReceiptImportState =
  | { status: 'idle' }
  | { status: 'loading' }
  | { status: 'failed'; code: ErrorCode; purchaseId: string | null }
  | { status: 'ready'; preview: ReceiptPreview; isSaving: boolean };

interface Attempt {
  /** Can contain the shopper's CPF, so it is held in memory only. */
  qrCode: string;
  timeZone: string;
  remote?: RemoteImport;
}

/** Saving again cannot succeed after these, so they replace the preview. */
const FINAL_CODES: readonly ErrorCode[] = ['receipt_already_imported', 'receipt_import_expired'];

export function createReceiptImport(server: ServerContext) {
  const store = createStore<ReceiptImportState>(() => ({ status: 'idle' }));
  let currentAttempt: Attempt | null = null;

  /** Ignores an attempt that was cancelled or replaced. */
  function publishState(attempt: Attempt, state: ReceiptImportState): void {
    if (attempt === currentAttempt) store.setState(state, true);
  }

  function publishFailure(attempt: Attempt, error: unknown): void {
    const purchaseId = getConflictingPurchaseId(error);
    publishState(attempt, { status: 'failed', code: classifyError(error), purchaseId });
  }

  function updateReadyState(
    attempt: Attempt,
    changes: { preview?: ReceiptPreview; isSaving?: boolean },
  ): void {
    const state = store.getState();
    if (state.status === 'ready') publishState(attempt, { ...state, ...changes });
  }

  async function loadPreview(attempt: Attempt): Promise<void> {
    const isCancelled = () => attempt !== currentAttempt;
    const remote = await startRemoteImport(
      await server.connectToApi(),
      attempt.qrCode,
      attempt.timeZone,
    );
    if (isCancelled()) return remote.discard();
    attempt.remote = remote;
    const preview = await waitForPreview({ ...server, readImport: remote.read, isCancelled });
    if (preview !== null) publishState(attempt, { status: 'ready', preview, isSaving: false });
  }

  function replaceAttempt(attempt: Attempt | null): void {
    const state = store.getState();
    const isBeingSaved = state.status === 'ready' && state.isSaving;
    if (!isBeingSaved) currentAttempt?.remote?.discard();
    currentAttempt = attempt;
    store.setState({ status: attempt === null ? 'idle' : 'loading' }, true);
    if (attempt !== null) loadPreview(attempt).catch((error) => publishFailure(attempt, error));
  }

  return {
    store,
    start: (qrCode: string, timeZone: string) => replaceAttempt({ qrCode, timeZone }),
    retry: () => replaceAttempt(currentAttempt && { ...currentAttempt, remote: undefined }),
    cancel: () => replaceAttempt(null),

    /** Reads the preview again, if one is open. A failure leaves it as it is, unless it is final. */
    async refreshPreview(): Promise<void> {
      const attempt = currentAttempt;
      if (!attempt?.remote || store.getState().status !== 'ready') return;
      try {
        const { preview, errorCode } = await attempt.remote.read();
        if (errorCode) throw new AppError(errorCode, 'the receipt import has ended');
        if (preview) updateReadyState(attempt, { preview });
      } catch (error) {
        if (FINAL_CODES.includes(classifyError(error))) publishFailure(attempt, error);
      }
    },

    /** After a success `isSaving` stays set, so that the screen holds still until it closes. */
    async save(options: ReceiptSaveOptions): Promise<ActionResult<SavedReceipt>> {
      const attempt = currentAttempt;
      if (!attempt?.remote) return { ok: false, code: 'receipt_import_expired' };
      updateReadyState(attempt, { isSaving: true });
      try {
        await server.connectToApi();
        const savedReceipt = await attempt.remote.save(options);
        await server.syncNow();
        return { ok: true, ...savedReceipt };
      } catch (error) {
        const code = classifyError(error);
        if (FINAL_CODES.includes(code)) publishFailure(attempt, error);
        else updateReadyState(attempt, { isSaving: false });
        return { ok: false, code };
      }
    },
  };
}

export type ReceiptImport = ReturnType<typeof createReceiptImport>;
