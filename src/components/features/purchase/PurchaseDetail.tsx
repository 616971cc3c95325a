import { useTranslation } from 'react-i18next';

import { LoadErrorState } from '@/components/features/history/LoadErrorState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { usePurchase } from '@/hooks/usePurchase';

import { DeletePurchaseButton } from './DeletePurchaseButton';
import { PurchaseContent } from './PurchaseContent';
import { PurchaseNotFound } from './PurchaseNotFound';
import { PurchaseSkeleton } from './PurchaseSkeleton';
import { RepeatOnListButton } from './RepeatOnListButton';

export function PurchaseDetail({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const state = usePurchase(purchaseId);
  const title = t('purchase.title');

  if (state.status === 'ready') {
    const { purchase, isPending } = state;
    return (
      <Screen
        scroll={false}
        header={
          <BackHeader title={title} trailing={<DeletePurchaseButton purchase={purchase} />} />
        }
        footer={<RepeatOnListButton purchase={purchase} />}
      >
        <PurchaseContent purchase={purchase} isPending={isPending} />
      </Screen>
    );
  }
  return (
    <Screen header={<BackHeader title={title} />}>
      {state.status === 'loading' && <PurchaseSkeleton />}
      {state.status === 'error' &&
        (state.code === 'not_found' ? (
          <PurchaseNotFound />
        ) : (
          <LoadErrorState
            title={t('purchase.errorTitle')}
            errorCode={state.code}
            onRetry={state.retry}
          />
        ))}
    </Screen>
  );
}
