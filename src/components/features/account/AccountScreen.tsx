import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { CalloutCard } from '@/components/ui/CalloutCard';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useSession } from '@/hooks/useSession';

import { AvoidanceToggles } from './AvoidanceToggles';
import { SignOutRow } from './SignOutRow';
import { SubscriptionSection } from './SubscriptionSection';

export function AccountScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { user } = useSession();
  return (
    <Screen
      header={
        <TitleHeader title={t('account.title')} subtitle={user?.email ?? t('account.visitor')} />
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
      {user && (
        <RowGroup>
          <Row
            chevron
            icon={Store}
            iconTone="accent"
            title={t('stores.title')}
            subtitle={t('stores.rowSubtitle')}
            onPress={() => router.push('/stores')}
          />
        </RowGroup>
      )}
      {user && (
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      )}
    </Screen>
  );
}
