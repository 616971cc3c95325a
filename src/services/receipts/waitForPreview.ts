import { AppError, classifyError, type ErrorCode } from '@/services/errors';
import type { ReceiptImportReply, ReceiptPreview } from '@/types/api';

const POLL_INTERVAL_MS = 400;
/** Longer than the server's own limit, so it only ends a wait whose replies do not arrive. */
const MAX_WAIT_MS = 45_000;
const TRANSIENT_CODES: readonly ErrorCode[] = [
  'offline',
  'timeout',
  'server_unavailable',
  'service_unavailable',
];

interface PollOptions {
  readImport(): Promise<ReceiptImportReply>;
  isOnline(): boolean;
  isCancelled(): boolean;
  getTimeMs(): number;
}

/** Polls until the import ends, through lost replies. Resolves to null once it is cancelled. */
export async function waitForPreview(options: PollOptions): Promise<ReceiptPreview | null> {
  const { readImport, isOnline, isCancelled, getTimeMs } = options;
  const deadlineMs = getTimeMs() + MAX_WAIT_MS;

  while (!isCancelled()) {
    const reply = await readImport().catch((error: unknown) => {
      const isTransient = TRANSIENT_CODES.includes(classifyError(error));
      if (isTransient && isOnline() && getTimeMs() < deadlineMs) return null;
      throw error;
    });
    if (reply?.preview) return reply.preview;
    if (reply?.errorCode) throw new AppError(reply.errorCode, 'the receipt import failed');
    if (reply !== null && getTimeMs() >= deadlineMs) {
      throw new AppError('portal_unavailable', `the import is pending after ${MAX_WAIT_MS} ms`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return null;
}
