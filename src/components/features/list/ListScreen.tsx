import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useSession } from '@/hooks/useSession';

import { AddItemField } from './AddItemField';
import { CartTotalBar } from './CartTotalBar';
import { ListContent } from './ListContent';
import { ListHeader } from './ListHeader';
import { OfflineBanner } from './OfflineBanner';

/** Subscribes to no list data itself, so that an edit re-renders only the parts that show it. */
export function ListScreen() {
  const { t } = useTranslation();
  const { status } = useSession();

  if (status !== 'signedIn') {
    return (
      <Screen header={<TitleHeader title={t('list.title')} />}>
        <SignedOutState
          icon={ListChecks}
          title={t('list.signedOutTitle')}
          message={t('list.signedOutMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <>
          <ListHeader />
          <AddItemField />
        </>
      }
      floatingFooter={<CartTotalBar />}
    >
      <OfflineBanner message={t('list.offlineMessage')} />
      <ListContent />
    </Screen>
  );
}
