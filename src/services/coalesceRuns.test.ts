import { coalesceRuns } from './coalesceRuns';

test('calls made before a run starts share it', async () => {
  const task = jest.fn(async () => {});
  const run = coalesceRuns(task);

  await Promise.all([run(), run(), run()]);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a call made during a run gets a new run after it', async () => {
  const events: string[] = [];
  const run = coalesceRuns(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve));
    events.push('end');
  });

  void run();
  await Promise.resolve();
  await run();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed run does not block the next one', async () => {
  const run = coalesceRuns(jest.fn().mockRejectedValueOnce(new Error('failed')));

  await expect(run()).rejects.toThrow('failed');
  await expect(run()).resolves.toBeUndefined();
});
