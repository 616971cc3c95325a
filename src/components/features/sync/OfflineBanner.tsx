import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/Banner';
import { useIsOnline } from '@/hooks/useSyncStatus';

export function OfflineBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner tone="warning" icon={CloudOff} title={t('common.offlineTitle')} message={message} />
  );
}
