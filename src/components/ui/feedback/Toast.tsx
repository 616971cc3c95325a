import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DURATION_MS = 4_000;
const ACTION_DURATION_MS = 7_000;

export type ToastOptions = {
  message: string;
  tone?: 'good' | 'warning' | 'error';
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
};

/** Shows a toast in place of the current one. `null` dismisses it. */
type ShowToast = (toast: ToastOptions | null) => void;

// Separate contexts, so that showing a toast does not re-render the components that can show one.
const ShowToastContext = createContext<ShowToast | null>(null);
const CurrentToastContext = createContext<ToastOptions | null>(null);
const DismissToastContext = createContext<(toast: ToastOptions) => void>(() => {});

/** Holds the current toast above the navigator, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  const showToast = useCallback<ShowToast>((nextToast) => {
    setToast(nextToast);
    if (nextToast) AccessibilityInfo.announceForAccessibility(nextToast.message);
  }, []);

  const dismissToast = useCallback((dismissedToast: ToastOptions) => {
    setToast((currentToast) => (currentToast === dismissedToast ? null : currentToast));
  }, []);

  useEffect(() => {
    if (!toast) return;
    const needsMoreTime = toast.onUndo || toast.action || toast.tone === 'error';
    const durationMs = needsMoreTime ? ACTION_DURATION_MS : DURATION_MS;
    // Android's "Time to take action" setting lengthens the duration.
    const timer = AccessibilityInfo.getRecommendedTimeoutMillis(durationMs).then((timeoutMs) =>
      setTimeout(() => dismissToast(toast), timeoutMs),
    );
    return () => void timer.then(clearTimeout);
  }, [dismissToast, toast]);

  return (
    <ShowToastContext value={showToast}>
      <DismissToastContext value={dismissToast}>
        <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      </DismissToastContext>
    </ShowToastContext>
  );
}

/** Returns the toast to draw. One with Undo ends when its screen is left, as its subject is there. */
export function useCurrentToast(): ToastOptions | null {
  const toast = useContext(CurrentToastContext);
  const dismissToast = useContext(DismissToastContext);
  useEffect(() => {
    if (toast?.onUndo) return () => dismissToast(toast);
  }, [dismissToast, toast]);
  return toast;
}

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}
