import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { SessionActions, SessionState } from '@/stores/sessionStore';

export function useSession(): SessionState {
  return useStore(useRuntime().session.store);
}

export function useSessionActions(): SessionActions {
  return useRuntime().session;
}
