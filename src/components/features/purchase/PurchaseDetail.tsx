import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/ui/BackHeader';
import { ErrorState } from '@/components/ui/ErrorState';
import { FadeIn } from '@/components/ui/FadeIn';
import { Screen } from '@/components/ui/Screen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { type PurchaseState, usePurchase } from '@/hooks/usePurchase';

import { DeletePurchaseButton } from './DeletePurchaseButton';
import { PurchaseItems } from './PurchaseItems';
import { PurchaseNotFound } from './PurchaseNotFound';
import { PurchaseSkeleton } from './PurchaseSkeleton';
import { PurchaseSummaryCard } from './PurchaseSummaryCard';
import { RepeatOnListButton } from './RepeatOnListButton';

function PurchaseContent({ state }: { state: PurchaseState }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (state.status === 'loading') return <PurchaseSkeleton />;
  if (state.status === 'error') {
    if (state.code === 'not_found') return <PurchaseNotFound />;
    return (
      <ErrorState
        title={t('purchase.errorTitle')}
        message={getErrorMessage(state.code)}
        onRetry={state.retry}
      />
    );
  }
  return (
    <>
      <FadeIn>
        <PurchaseSummaryCard purchase={state.purchase} isPending={state.isPending} />
      </FadeIn>
      <FadeIn index={1}>
        <PurchaseItems purchase={state.purchase} />
      </FadeIn>
    </>
  );
}

export function PurchaseDetail({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const state = usePurchase(purchaseId);
  const purchase = state.status === 'ready' ? state.purchase : undefined;
  return (
    <Screen
      header={
        <BackHeader
          title={t('purchase.title')}
          trailing={purchase && <DeletePurchaseButton purchase={purchase} />}
        />
      }
      footer={purchase && <RepeatOnListButton purchase={purchase} />}
    >
      <PurchaseContent state={state} />
    </Screen>
  );
}
