import { runWithTimeout } from './runWithTimeout';

const waitForAbort = (signal: AbortSignal) =>
  new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('aborted')));
  });

test('a request without a reply is aborted as a timeout', async () => {
  await expect(runWithTimeout(waitForAbort, 1)).rejects.toMatchObject({ code: 'timeout' });
});

test('an abort by the caller is not a timeout', async () => {
  const caller = new AbortController();
  const request = runWithTimeout(waitForAbort, 60_000, caller.signal);

  caller.abort();

  await expect(request).rejects.toThrow('aborted');
});
