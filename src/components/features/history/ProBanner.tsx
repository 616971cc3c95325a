import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { CalloutCard } from '@/components/ui/feedback/CalloutCard';
import { useIsPro } from '@/hooks/useIsPro';

export function ProBanner({ hiddenCount }: { hiddenCount: number }) {
  const { t } = useTranslation();
  const router = useRouter();
  if (useIsPro()) return null;
  return (
    <CalloutCard
      icon={Sparkles}
      title={t('history.proTitle')}
      message={t('history.proMessage', { count: hiddenCount })}
      onPress={() => router.navigate('/paywall')}
    />
  );
}
