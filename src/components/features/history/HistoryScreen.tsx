import { useRouter } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { ProScreenButton } from '@/components/features/paywall/ProScreenButton';
import { SyncIndicator } from '@/components/features/sync/SyncIndicator';
import { IconButton } from '@/components/ui/controls/IconButton';
import { SignedOutState } from '@/components/ui/feedback/SignedOutState';
import { Screen } from '@/components/ui/layout/Screen';
import { TitleHeader } from '@/components/ui/layout/TitleHeader';
import { useIsPro } from '@/hooks/useIsPro';
import { useSession } from '@/hooks/useSession';

import { FilterBar } from './FilterBar';
import { HistoryList } from './HistoryList';

export function HistoryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { status } = useSession();
  const isPro = useIsPro();

  if (status !== 'signedIn') {
    return (
      <Screen header={<TitleHeader title={t('history.title')} />}>
        <SignedOutState
          icon={ReceiptText}
          title={t('history.signedOutTitle')}
          message={t('history.signedOutMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      header={
        <>
          <TitleHeader
            title={t('history.title')}
            subtitle={t(isPro ? 'history.fullWindow' : 'history.freeWindow')}
            badge={<SyncIndicator />}
            trailing={
              <>
                <ProScreenButton icon={ChartColumn} label={t('paywall.summary')} href="/summary" />
                <IconButton
                  icon={QrCode}
                  accessibilityLabel={t('history.importReceipt')}
                  onPress={() => router.navigate('/receipt/scan')}
                />
              </>
            }
          />
          <FilterBar />
        </>
      }
    >
      <HistoryList />
    </Screen>
  );
}
