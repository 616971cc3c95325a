import CloudOff from 'lucide-react-native/icons/cloud-off';

import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ErrorCode } from '@/services/errors';

type LoadErrorStateProps = { title: string; errorCode: ErrorCode; onRetry: () => void };

/** Says why a screen that has no cached copy could not be read from the server. */
export function LoadErrorState({ title, errorCode, onRetry }: LoadErrorStateProps) {
  const getErrorMessage = useErrorMessage();
  return (
    <ErrorState
      icon={errorCode === 'offline' ? CloudOff : undefined}
      title={title}
      message={getErrorMessage(errorCode)}
      onRetry={onRetry}
    />
  );
}
