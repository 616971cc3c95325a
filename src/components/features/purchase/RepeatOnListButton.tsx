import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { triggerHaptic } from '@/components/ui/feedback/haptics';
import { type RepeatResult, usePurchaseActions } from '@/hooks/usePurchase';
import type { Purchase } from '@/types/api';

import { RepeatResultSheet } from './RepeatResultSheet';

export function RepeatOnListButton({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { repeatOnList } = usePurchaseActions();
  const [result, setResult] = useState<RepeatResult | null>(null);

  function repeatPurchase() {
    triggerHaptic('success');
    setResult(repeatOnList(purchase));
  }

  return (
    <>
      <Button label={t('purchase.repeat')} icon={ListPlus} onPress={repeatPurchase} />
      {result && <RepeatResultSheet result={result} onClose={() => setResult(null)} />}
    </>
  );
}
