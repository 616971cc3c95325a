import StoreIcon from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/ui/BackHeader';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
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
