import { coalesceRuns } from '@/services/coalesceRuns';

type StopServices = () => Promise<void>;

export interface Lifecycle {
  /** Resolves once stored state is read. It never waits for the network. */
  start(): Promise<void>;
  /** Resolves once storage is written. */
  stop(): Promise<void>;
}

/** Makes starting and stopping idempotent and sequential, as a React effect needs. */
export function createLifecycle(startServices: () => Promise<StopServices>): Lifecycle {
  let shouldRun = false;
  let stopServices: StopServices | null = null;

  const reconcile = coalesceRuns(async () => {
    if (shouldRun) {
      stopServices ??= await startServices();
    } else {
      await stopServices?.();
      stopServices = null;
    }
  });

  function setShouldRun(value: boolean): Promise<void> {
    shouldRun = value;
    return reconcile();
  }

  return { start: () => setShouldRun(true), stop: () => setShouldRun(false) };
}
