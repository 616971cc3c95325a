import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { FadeIn } from '@/components/ui/FadeIn';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePurchase } from '@/hooks/usePurchase';

import { PurchaseItemRow } from './PurchaseItemRow';
import { PurchaseSkeleton } from './PurchaseSkeleton';
import { PurchaseSummaryCard } from './PurchaseSummaryCard';

export function PurchaseContent({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const result = usePurchase(purchaseId);

  if (result.status === 'loading') return <PurchaseSkeleton />;
  if (result.status === 'error') {
    return (
      <ErrorState
        title={t('purchase.errorTitle')}
        message={getErrorMessage(result.code)}
        onRetry={result.retry}
      />
    );
  }

  const { purchase, isPending } = result;
  return (
    <>
      <FadeIn>
        <PurchaseSummaryCard purchase={purchase} isPending={isPending} />
      </FadeIn>
      <FadeIn index={1}>
        <Section title={t('common.itemCount', { count: purchase.items.length })}>
          <RowGroup>
            {purchase.items.map((item) => (
              <PurchaseItemRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      </FadeIn>
    </>
  );
}
