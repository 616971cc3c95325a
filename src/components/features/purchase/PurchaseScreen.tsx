import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/ui/feedback/SignedOutState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useSession } from '@/hooks/useSession';

import { PurchaseDetail } from './PurchaseDetail';

export function PurchaseScreen({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const { status } = useSession();
  if (status === 'signedIn') return <PurchaseDetail purchaseId={purchaseId} />;
  return (
    <Screen header={<BackHeader title={t('purchase.title')} />}>
      <SignedOutState
        icon={ReceiptText}
        title={t('purchase.signedOutTitle')}
        message={t('purchase.signedOutMessage')}
      />
    </Screen>
  );
}
