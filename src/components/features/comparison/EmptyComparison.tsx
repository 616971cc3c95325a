import { useRouter } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { ImportReceiptButton } from '@/components/features/checkout/ImportReceiptButton';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';

export function EmptyComparison({ reason }: { reason: 'emptyList' | 'noPurchases' }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon={Scale}
      title={t(`comparison.${reason}Title`)}
      message={t(`comparison.${reason}Message`)}
    >
      {reason === 'noPurchases' && <ImportReceiptButton />}
      <Button
        variant="secondary"
        label={t('checkout.backToList')}
        onPress={() => router.dismissTo('/')}
      />
    </EmptyState>
  );
}
