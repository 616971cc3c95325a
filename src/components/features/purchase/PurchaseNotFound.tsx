import { useRouter } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useIsPro } from '@/hooks/useIsPro';

/** The server answers alike for a deleted purchase and for one outside the free window. */
export function PurchaseNotFound() {
  const { t } = useTranslation();
  const router = useRouter();
  const isPro = useIsPro();
  return (
    <EmptyState
      icon={ReceiptText}
      tone="neutral"
      title={t('purchase.notFoundTitle')}
      message={t(isPro ? 'purchase.deletedMessage' : 'purchase.notFoundMessage')}
    >
      <Button
        variant="secondary"
        label={t('purchase.viewHistory')}
        onPress={() => router.dismissTo('/history')}
      />
    </EmptyState>
  );
}
