import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { BillingProduct } from '@/services/billing/billing';
import type { SubscriptionOutcome } from '@/stores/subscriptionActions';

export type { SubscriptionOutcome };

export type BillingProductsState =
  | { status: 'loading' }
  | { status: 'error'; retry(): void }
  | { status: 'unavailable' }
  | { status: 'ready'; products: BillingProduct[] };

type Activity = 'idle' | 'purchasing' | 'restoring';

export interface SubscriptionFlow {
  activity: Activity;
  /** The result of the last attempt. */
  outcome: SubscriptionOutcome | null;
  purchase(productId: string): Promise<SubscriptionOutcome>;
  restore(): Promise<SubscriptionOutcome>;
}

export function useBillingProducts(): BillingProductsState {
  const { subscription } = useRuntime();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['billingProducts'],
    queryFn: subscription.getProducts,
    // A price must come from the store each time, never from an earlier visit.
    gcTime: 0,
    meta: { isPersisted: false },
  });

  if (data)
    return data.length > 0 ? { status: 'ready', products: data } : { status: 'unavailable' };
  if (isError && !isFetching) return { status: 'error', retry: () => void refetch() };
  return { status: 'loading' };
}

export function useSubscriptionFlow(): SubscriptionFlow {
  const { subscription } = useRuntime();
  const [state, setState] = useState<Pick<SubscriptionFlow, 'activity' | 'outcome'>>({
    activity: 'idle',
    outcome: null,
  });

  async function trackAttempt(activity: Activity, attempt: Promise<SubscriptionOutcome>) {
    setState({ activity, outcome: null });
    const outcome = await attempt;
    setState({ activity: 'idle', outcome });
    return outcome;
  }

  return {
    ...state,
    purchase: (productId) => trackAttempt('purchasing', subscription.purchase(productId)),
    restore: () => trackAttempt('restoring', subscription.restore()),
  };
}
