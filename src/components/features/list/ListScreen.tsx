import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { QuickEntry } from '@/components/features/list-entry/QuickEntry';
import { KeepAwakeWhileShopping } from '@/components/features/list-header/KeepAwakeWhileShopping';
import { ListHeader } from '@/components/features/list-header/ListHeader';
import { SignedOutState } from '@/components/ui/feedback/SignedOutState';
import { Screen } from '@/components/ui/layout/Screen';
import { TitleHeader } from '@/components/ui/layout/TitleHeader';
import { useSession } from '@/hooks/useSession';

import { CartTotalBar } from './CartTotalBar';
import { ListContent } from './ListContent';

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
      scroll={false}
      header={
        <>
          <ListHeader />
          <QuickEntry />
        </>
      }
      floatingFooter={<CartTotalBar />}
    >
      <KeepAwakeWhileShopping />
      <ListContent />
    </Screen>
  );
}
