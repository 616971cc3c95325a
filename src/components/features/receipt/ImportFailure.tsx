import { useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useReceiptImportActions } from '@/hooks/useReceiptImport';
import type { ErrorCode } from '@/services/errors';

import { IMPORT_FAILURES, isImportFailure, OTHER_FAILURE } from './importFailures';

interface ImportFailureProps {
  code: ErrorCode;
  /** The purchase that already holds this receipt, unless it is hidden without Pro. */
  purchaseId: string | null;
}

export function ImportFailure({ code, purchaseId }: ImportFailureProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const { retry } = useReceiptImportActions();
  const isPurchaseHidden = code === 'receipt_already_imported' && purchaseId === null;
  const { canRetry, ...state } = isImportFailure(code)
    ? {
        ...IMPORT_FAILURES[code],
        title: code === 'offline' ? t('common.offlineTitle') : getErrorMessage(code),
        message: t(
          isPurchaseHidden ? 'receipt.outsideWindow.alreadyImported' : `receiptAdvice.${code}`,
        ),
      }
    : { ...OTHER_FAILURE, title: t('receipt.failed'), message: getErrorMessage(code) };

  useEffect(() => AccessibilityInfo.announceForAccessibility(state.title), [state.title]);

  return (
    <EmptyState {...state}>
      {canRetry && <Button icon={RefreshCw} label={t('common.retry')} onPress={retry} />}
      {purchaseId !== null && (
        <Button
          label={t('receipt.viewPurchase')}
          onPress={() => router.replace(`/purchase/${purchaseId}`)}
        />
      )}
      <Button
        variant={canRetry || purchaseId !== null ? 'text' : 'primary'}
        icon={QrCode}
        label={t('receipt.scanAnother')}
        onPress={() => router.replace('/receipt/scan')}
      />
    </EmptyState>
  );
}
