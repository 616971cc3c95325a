import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/Footnote';
import { Section } from '@/components/ui/layout/Section';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { SwitchRow } from '@/components/ui/rows/SwitchRow';
import { formatMoney } from '@/domain/money';
import type { ReceiptPreview } from '@/types/api';

import type { SaveChoices } from './useSaveChoices';

const MAX_LISTED_NAMES = 4;

export function SaveOptions({
  preview,
  choices,
}: {
  preview: ReceiptPreview;
  choices: SaveChoices;
}) {
  const { t } = useTranslation();
  const { matchedListItems, otherCartItems, replaceablePurchases } = preview;
  if (matchedListItems.length + otherCartItems.length + replaceablePurchases.length === 0) {
    return null;
  }

  function formatNames(items: { name: string }[]): string {
    const names = items
      .slice(0, MAX_LISTED_NAMES)
      .map(({ name }) => name)
      .join(', ');
    const unlistedCount = items.length - MAX_LISTED_NAMES;
    return unlistedCount > 0 ? t('common.namesAndMore', { names, count: unlistedCount }) : names;
  }

  return (
    <Section title={t('receipt.onSave')}>
      <RowGroup>
        {matchedListItems.length > 0 && (
          <SwitchRow
            title={t('receipt.removeFromList')}
            subtitle={formatNames(matchedListItems)}
            checked={choices.removesListItems}
            onChange={choices.setRemovesListItems}
          />
        )}
        {otherCartItems.length > 0 && (
          <SwitchRow
            title={t('receipt.clearCart')}
            subtitle={formatNames(otherCartItems)}
            checked={choices.clearsCart}
            onChange={choices.setClearsCart}
          />
        )}
        {replaceablePurchases.map(({ id, total, storeName, itemCount }) => (
          <SwitchRow
            key={id}
            title={t('receipt.replacePurchase', { total: formatMoney(total) })}
            subtitle={`${storeName} · ${t('common.itemCount', { count: itemCount })}`}
            checked={choices.options.replacePurchaseId === id}
            onChange={(isChecked) => choices.setReplacePurchaseId(isChecked ? id : null)}
          />
        ))}
      </RowGroup>
      {replaceablePurchases.length > 0 && <Footnote icon={Info} text={t('receipt.replaceHint')} />}
    </Section>
  );
}
