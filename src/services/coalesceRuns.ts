/**
 * Wraps `task` so that its runs never overlap. All calls made before a run starts share that run,
 * so each returned promise settles with a run that started after the call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return () => {
    if (queuedRun === null) {
      queuedRun = previousRun.then(() => {
        queuedRun = null;
        return task();
      });
      previousRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
