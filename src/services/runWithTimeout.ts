import { AppError } from './errors';

/**
 * Aborts `request` after `timeoutMs`, or when `parentSignal` aborts. The timer is our own, because
 * Android reports a native timeout as an ordinary network error.
 */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  parentSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  if (parentSignal?.aborted) abort();
  parentSignal?.addEventListener('abort', abort);
  try {
    return await request(controller.signal);
  } catch (cause) {
    if (!controller.signal.aborted || parentSignal?.aborted) throw cause;
    throw new AppError('timeout', `no reply within ${timeoutMs} ms`, { cause });
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abort);
  }
}
