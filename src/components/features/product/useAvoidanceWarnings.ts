import { type AvoidanceWarning, getAvoidanceWarnings } from '@/domain/avoidance';
import { useAvoidances } from '@/hooks/usePreferences';
import { useCachedProduct } from '@/hooks/useProduct';

/** Sends no request: a product that is not cached, or has no barcode, is "not confirmed". */
export function useAvoidanceWarnings(barcode: string | null): AvoidanceWarning[] {
  return getAvoidanceWarnings(useCachedProduct(barcode) ?? null, useAvoidances());
}
