import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { Footnote } from '@/components/ui/Footnote';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/layout/Section';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { cleanName, MAX_ITEM_NAME_LENGTH, type ProductIdentity } from '@/domain/names';
import { useListItems } from '@/hooks/useList';
import { useStockItems } from '@/hooks/useStock';

import { findLinkCandidates } from './linkCandidates';

type ProductPickerProps = {
  description: string;
  /** Shown above the products until a search starts. */
  actions: ReactNode;
  onPick: (product: ProductIdentity) => void;
  onScan: () => void;
};

export function ProductPicker({ description, actions, onPick, onScan }: ProductPickerProps) {
  const { t } = useTranslation();
  const listItems = useListItems();
  const stockItems = useStockItems();
  const [query, setQuery] = useState('');
  const typedName = cleanName(query);
  const isTooLong = typedName.length > MAX_ITEM_NAME_LENGTH;
  const sources = [
    {
      key: 'list',
      icon: ListChecks,
      tone: 'brand',
      products: findLinkCandidates(listItems, description, query),
    },
    {
      key: 'stock',
      icon: Package,
      tone: 'accent',
      products: findLinkCandidates(stockItems, description, query),
    },
  ] as const;

  return (
    <>
      <Footnote icon={ReceiptText} text={t('productLink.printedAs', { description })} />
      <TextField
        hideLabel
        label={t('productLink.search')}
        placeholder={t('productLink.searchPlaceholder')}
        leading={<Icon icon={Search} tone="muted" />}
        error={isTooLong ? t('fields.nameError.tooLong') : undefined}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <RowGroup>
        {typedName === '' || isTooLong ? (
          <Row
            chevron
            icon={ScanBarcode}
            iconTone="neutral"
            title={t('productLink.scan')}
            onPress={onScan}
          />
        ) : (
          <Row
            chevron
            icon={PencilLine}
            iconTone="neutral"
            title={t('productLink.useName', { name: typedName })}
            onPress={() => onPick({ name: typedName, barcode: null })}
          />
        )}
      </RowGroup>
      {typedName === '' && actions}
      {sources
        .filter(({ products }) => products.length > 0)
        .map(({ key, icon, tone, products }) => (
          <Section key={key} title={t(`productLink.sources.${key}`)}>
            <RowGroup>
              {products.map(({ id, name, barcode }) => (
                <Row
                  key={id}
                  chevron
                  icon={icon}
                  iconTone={tone}
                  title={name}
                  onPress={() => onPick({ name, barcode })}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
    </>
  );
}
