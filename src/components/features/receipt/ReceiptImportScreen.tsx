import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { useReceiptImport, useReceiptImportActions } from '@/hooks/useReceiptImport';

import { ImportFailure } from './ImportFailure';
import { ImportProgress } from './ImportProgress';
import { ReceiptPreviewScreen } from './ReceiptPreviewScreen';

export function ReceiptImportScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const receiptImport = useReceiptImport();
  const { cancel } = useReceiptImportActions();
  // A link or a restart can open this route with no import behind it.
  const [hasImport] = useState(receiptImport.status !== 'idle');
  const header = <BackHeader title={t('receipt.scanTitle')} />;

  useEffect(() => cancel, [cancel]);

  if (!hasImport) return <Redirect href="/receipt/scan" />;
  if (receiptImport.status === 'ready') {
    return (
      <ReceiptPreviewScreen preview={receiptImport.preview} isSaving={receiptImport.isSaving} />
    );
  }
  if (receiptImport.status === 'failed') {
    return (
      <Screen header={header}>
        <ImportFailure code={receiptImport.code} purchaseId={receiptImport.purchaseId} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={goBack} />}
    >
      <ImportProgress />
    </Screen>
  );
}
