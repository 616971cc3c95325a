import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';

import { CalloutCard } from '@/components/ui/feedback/CalloutCard';

export function AcceptSuggestionsCard({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <CalloutCard
      icon={WandSparkles}
      title={t('productLink.suggestionsTitle', { count })}
      message={t('productLink.suggestionsMessage')}
      onPress={onPress}
    />
  );
}
