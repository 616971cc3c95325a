import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSyncNow, useSyncStatus } from '@/hooks/useSyncStatus';

import type { SyncProblem } from './useSyncProblem';

type SyncSheetProps = { problem: SyncProblem; onClose: () => void };

export function SyncSheet({ problem, onClose }: SyncSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { pendingCount, errorCode } = useSyncStatus();
  const syncNow = useSyncNow();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySync() {
    setIsRetrying(true);
    await syncNow();
    setIsRetrying(false);
  }

  return (
    <ConfirmSheet
      visible
      title={t(`sync.${problem}`)}
      message={problem === 'unsaved' ? getErrorMessage('storage_failed') : t('sync.savedLocally')}
      confirmLabel={t('common.retry')}
      cancelLabel={t('common.back')}
      loading={isRetrying}
      onConfirm={retrySync}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          icon={CloudUpload}
          iconTone="warning"
          title={t('sync.pending', { count: pendingCount })}
          subtitle={problem === 'unreachable' && errorCode ? getErrorMessage(errorCode) : undefined}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}
