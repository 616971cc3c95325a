import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import type { Runtime } from './createRuntime';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Runs `runtime` while mounted. Children render once stored state is read, with no network wait. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void runtime.start().then(() => setIsStarted(true));
    return () => void runtime.stop();
  }, [runtime]);

  if (!isStarted) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}
