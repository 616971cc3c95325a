import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
      >
        <Button label={t('navigation.openList')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
