import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsPro } from '@/hooks/useIsPro';

export function ProBanner({ hiddenCount }: { hiddenCount: number }) {
  const { t } = useTranslation();
  if (useIsPro()) return null;
  return (
    <Banner
      tone="brand"
      icon={Sparkles}
      title={t('history.proTitle')}
      message={t('history.proMessage', { count: hiddenCount })}
    />
  );
}
