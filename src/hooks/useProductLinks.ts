import { useRuntime } from '@/runtime/RuntimeProvider';
import type { ProductLinkActions } from '@/stores/productLinkActions';

export function useProductLinkActions(): ProductLinkActions {
  return useRuntime().productLinks;
}
