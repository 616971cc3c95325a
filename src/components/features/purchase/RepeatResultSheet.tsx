import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { Banner } from '@/components/ui/feedback/Banner';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { ValueRow } from '@/components/ui/rows/ValueRow';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { formatMeasure } from '@/domain/quantity';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RepeatResult } from '@/hooks/usePurchase';

/** The sheet is not virtualized, and a purchase can add 500 items. */
const MAX_LISTED_ITEM_COUNT = 20;

type RepeatResultSheetProps = { result: RepeatResult; onClose: () => void };

export function RepeatResultSheet({ result, onClose }: RepeatResultSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const { addedItems, refusedCount, refusalCode } = result;
  const unlistedCount = addedItems.length - MAX_LISTED_ITEM_COUNT;

  function undoRepeat() {
    result.undo();
    onClose();
  }

  function openList() {
    onClose();
    router.dismissTo('/');
  }

  return (
    <Sheet
      visible
      title={t('purchase.repeatedTitle', { count: addedItems.length })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('purchase.viewList')} onPress={openList} />
          {addedItems.length > 0 && (
            <Button variant="secondary" label={t('common.undo')} onPress={undoRepeat} />
          )}
        </>
      }
    >
      {refusalCode !== null && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={t('purchase.leftOutTitle', { count: refusedCount })}
          message={getErrorMessage(refusalCode)}
        />
      )}
      {addedItems.length > 0 && (
        <>
          <Footnote icon={Info} text={t('purchase.repeatedMessage')} />
          <RowGroup>
            {addedItems.slice(0, MAX_LISTED_ITEM_COUNT).map((item, index) => (
              <ValueRow key={index} label={item.name} value={formatMeasure(item)} />
            ))}
          </RowGroup>
        </>
      )}
      {unlistedCount > 0 && (
        <Text variant="caption" tone="muted" align="center">
          {t('purchase.moreItems', { count: unlistedCount })}
        </Text>
      )}
    </Sheet>
  );
}
