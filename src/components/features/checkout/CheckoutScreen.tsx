import { Redirect, useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/features/sync/OfflineBanner';
import { Button } from '@/components/ui/controls/Button';
import { CalloutCard } from '@/components/ui/feedback/CalloutCard';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { SignedOutState } from '@/components/ui/feedback/SignedOutState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { useListSummary } from '@/hooks/useList';
import { useSession } from '@/hooks/useSession';
import { useStores } from '@/hooks/useStores';

import { CheckoutFooter } from './CheckoutFooter';
import { CheckoutList } from './CheckoutList';
import { ImportReceiptButton } from './ImportReceiptButton';
import { StorePicker } from './StorePicker';

export function CheckoutScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { status } = useSession();
  const stores = useStores();
  const isCartEmpty = useListSummary().cartCount === 0;
  const [storeId, setStoreId] = useState(stores.length === 1 ? stores[0]?.id : undefined);
  const [purchaseId, setPurchaseId] = useState<string | null>(null);
  const header = <BackHeader title={t('checkout.title')} />;

  if (purchaseId !== null) return <Redirect href={`/purchase/${purchaseId}`} />;
  if (status !== 'signedIn') {
    return (
      <Screen header={header}>
        <SignedOutState
          icon={ShoppingCart}
          title={t('checkout.signedOutTitle')}
          message={t('checkout.signedOutMessage')}
        />
      </Screen>
    );
  }
  if (isCartEmpty) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ShoppingCart}
          title={t('checkout.emptyTitle')}
          message={t('checkout.emptyMessage')}
        >
          <ImportReceiptButton />
          <Button variant="secondary" label={t('checkout.backToList')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      header={header}
      footer={<CheckoutFooter storeId={storeId} onFinished={setPurchaseId} />}
    >
      <CheckoutList
        header={
          <>
            <OfflineBanner message={t('checkout.offlineMessage')} />
            <CalloutCard
              icon={QrCode}
              title={t('checkout.importReceipt')}
              message={t('checkout.importReceiptMessage')}
              onPress={() => router.navigate('/receipt/scan')}
            />
            <StorePicker stores={stores} selectedStoreId={storeId} onSelect={setStoreId} />
          </>
        }
      />
    </Screen>
  );
}
