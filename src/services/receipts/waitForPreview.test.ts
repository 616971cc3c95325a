import type { ReceiptPreview } from '@/types/api';

import { AppError, classifyError } from '../errors';
import { waitForPreview } from './waitForPreview';

const preview = { total: '9.90' } as ReceiptPreview;
const PENDING = { status: 'pending', errorCode: null, preview: null };
const READY = { status: 'ready', errorCode: null, preview };
const lostReply = new AppError('timeout', 'no reply');

/** Resolves to the preview, or to the code of the failure. */
async function runToEnd(
  readImport: jest.Mock,
  { isOnline = true, isCancelled = (): boolean => false } = {},
) {
  const options = { readImport, isCancelled, isOnline: () => isOnline, getTimeMs: Date.now };
  const outcome = waitForPreview(options).catch(classifyError);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one lost reply does not end the wait', async () => {
  const readImport = jest.fn().mockRejectedValueOnce(lostReply).mockResolvedValue(READY);

  expect(await runToEnd(readImport)).toBe(preview);
});

test('an import that stays pending ends as portal_unavailable', async () => {
  expect(await runToEnd(jest.fn().mockResolvedValue(PENDING))).toBe('portal_unavailable');
});

test('replies that never arrive end in their own error', async () => {
  expect(await runToEnd(jest.fn().mockRejectedValue(lostReply))).toBe('timeout');
});

test('losing the connection ends the wait at once', async () => {
  const readImport = jest.fn().mockRejectedValue(new AppError('offline', 'no connection'));

  expect(await runToEnd(readImport, { isOnline: false })).toBe('offline');
  expect(readImport).toHaveBeenCalledTimes(1);
});

test('cancelling stops the polling', async () => {
  const readImport = jest.fn().mockResolvedValue(PENDING);

  await runToEnd(readImport, { isCancelled: () => readImport.mock.calls.length === 2 });

  expect(readImport).toHaveBeenCalledTimes(2);
});
