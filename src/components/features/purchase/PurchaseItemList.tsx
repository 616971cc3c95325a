import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/layout/Section';
import { useContentPadding } from '@/components/ui/layout/useContentPadding';
import { RowFrame } from '@/components/ui/rows/RowFrame';
import { spacing } from '@/constants/theme';
import type { PurchaseItem } from '@/types/api';

import { PurchaseItemRow } from './PurchaseItemRow';

type PurchaseItemListProps = {
  items: PurchaseItem[];
  header: ReactNode;
  footer: ReactNode;
  onSelect: (item: PurchaseItem) => void;
  onAcceptSuggestion: (item: PurchaseItem) => void;
};

/** The scrolling body of a purchase or a receipt preview. Virtualized, for up to 990 lines. */
export function PurchaseItemList({ items, header, footer, ...rowHandlers }: PurchaseItemListProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <RowFrame isFirst={index === 0} isLast={index === items.length - 1}>
          <PurchaseItemRow item={item} {...rowHandlers} />
        </RowFrame>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Section title={t('common.itemCount', { count: items.length })} />
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      contentContainerStyle={contentPadding}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
