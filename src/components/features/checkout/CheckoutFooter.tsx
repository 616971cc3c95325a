import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { TotalLine } from '@/components/features/purchase/TotalLine';
import { Button } from '@/components/ui/controls/Button';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { useToast } from '@/components/ui/feedback/Toast';
import { useCheckout } from '@/hooks/useCheckout';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListSummary } from '@/hooks/useList';

type CheckoutFooterProps = {
  storeId: string | undefined;
  onFinished: (purchaseId: string) => void;
};

export function CheckoutFooter({ storeId, onFinished }: CheckoutFooterProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const finishPurchase = useCheckout();
  const { total, unpricedCount } = useListSummary();

  function showRefusal(message: string) {
    triggerHaptic('warning');
    showToast({ message, tone: 'warning' });
  }

  function submitCheckout() {
    if (storeId === undefined) return showRefusal(t('checkout.storeRequired'));
    const result = finishPurchase(storeId);
    if (!result.ok) return showRefusal(getErrorMessage(result.code));
    triggerHaptic('success');
    showToast({ message: t('checkout.finished'), tone: 'good' });
    onFinished(result.purchaseId);
  }

  return (
    <>
      <TotalLine
        label={t('checkout.total')}
        amount={total}
        warning={
          unpricedCount > 0 ? t('checkout.unpricedCount', { count: unpricedCount }) : undefined
        }
      />
      <Button label={t('checkout.finish')} icon={Check} onPress={submitCheckout} />
    </>
  );
}
