import StoreIcon from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/ui/feedback/SignedOutState';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useSession } from '@/hooks/useSession';

import { StoreList } from './StoreList';

export function StoresScreen() {
  const { t } = useTranslation();
  const { status } = useSession();
  return (
    <Screen header={<BackHeader title={t('stores.title')} />}>
      {status === 'signedIn' ? (
        <StoreList />
      ) : (
        <SignedOutState
          icon={StoreIcon}
          title={t('stores.signedOutTitle')}
          message={t('stores.signedOutMessage')}
        />
      )}
    </Screen>
  );
}
