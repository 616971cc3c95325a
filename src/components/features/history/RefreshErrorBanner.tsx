import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/Banner';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ErrorCode } from '@/services/errors';

type RefreshErrorBannerProps = { title: string; errorCode: ErrorCode | null; onRetry: () => void };

/** Says why a screen shows its cached copy. Renders nothing while `errorCode` is null. */
export function RefreshErrorBanner({ title, errorCode, onRetry }: RefreshErrorBannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (errorCode === null) return null;
  return (
    <Banner
      tone="warning"
      icon={errorCode === 'offline' ? CloudOff : CloudAlert}
      title={title}
      message={getErrorMessage(errorCode)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
