import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/rows/Row';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon={Trash}
        iconTone="error"
        title={t('account.deletion.action')}
        titleTone="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
