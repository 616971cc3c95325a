import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { SyncIndicator } from '@/components/features/sync/SyncIndicator';
import { CalloutCard } from '@/components/ui/feedback/CalloutCard';
import { Screen } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { TitleHeader } from '@/components/ui/layout/TitleHeader';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useSession } from '@/hooks/useSession';

import { AppSection } from './AppSection';
import { AvoidanceToggles } from './AvoidanceToggles';
import { DataSection } from './DataSection';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';
import { SubscriptionSection } from './SubscriptionSection';

export function AccountScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { user } = useSession();
  return (
    <Screen
      header={
        <TitleHeader
          title={t('account.title')}
          subtitle={user?.email ?? t('account.visitor')}
          badge={user && <SyncIndicator />}
        />
      }
    >
      {!user && (
        <CalloutCard
          icon={Mail}
          title={t('common.signIn')}
          message={t('account.signInMessage')}
          onPress={() => router.navigate('/sign-in')}
        />
      )}
      <Section title={t('account.avoidances')}>
        <AvoidanceToggles />
      </Section>
      {user && <SubscriptionSection />}
      <AppSection />
      {user && <DataSection />}
      {user && (
        <RowGroup>
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      )}
    </Screen>
  );
}
