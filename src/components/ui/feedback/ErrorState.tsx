import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';

import { EmptyState, type EmptyStateProps } from './EmptyState';

type ErrorStateProps = Partial<EmptyStateProps> & { onRetry: () => void; isRetrying?: boolean };

export function ErrorState({
  icon = CircleAlert,
  tone = 'warning',
  title,
  message,
  onRetry,
  isRetrying,
  children,
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} tone={tone} title={title ?? t('common.errorTitle')} message={message}>
      <Button label={t('common.retry')} icon={RefreshCw} loading={isRetrying} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
