import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/Banner';
import { useToast } from '@/components/ui/feedback/Toast';
import { Row } from '@/components/ui/rows/Row';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSessionActions } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { classifyError } from '@/services/errors';

export function SignOutRow() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { signOut } = useSessionActions();
  const { pendingCount } = useSyncStatus();
  const hasUnsentEdits = pendingCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    signOut().catch((error: unknown) =>
      showToast({ message: getErrorMessage(classifyError(error)), tone: 'error' }),
    );
  }

  return (
    <>
      <Row
        icon={LogOut}
        iconTone="neutral"
        title={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t(hasUnsentEdits ? 'account.confirmSignOutAnyway' : 'account.confirmSignOut')}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      >
        {hasUnsentEdits && (
          <Banner
            tone="warning"
            icon={CloudUpload}
            title={t('account.unsentEdits', { count: pendingCount })}
            message={t('account.unsentEditsMessage')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
