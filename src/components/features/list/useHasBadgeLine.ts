import { useIsCompact, useIsStacked } from '@/hooks/useIsCompact';

/** True when a row's badges need a line of their own, which runs under the control at its right. */
export function useHasBadgeLine(): boolean {
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  return isCompact && !isStacked;
}
