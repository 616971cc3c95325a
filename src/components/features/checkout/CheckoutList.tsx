import { FlashList } from '@shopify/flash-list';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { Footnote } from '@/components/ui/Footnote';
import { ScreenScrollView } from '@/components/ui/layout/ScreenScrollView';
import { Section } from '@/components/ui/layout/Section';
import { useContentPadding } from '@/components/ui/layout/useContentPadding';
import { RowFrame } from '@/components/ui/rows/RowFrame';
import { spacing } from '@/constants/theme';
import { calculateLineTotal } from '@/domain/money';
import { FloatingBarsHeightContext } from '@/hooks/useBottomClearance';
import { useCartItems } from '@/hooks/useList';
import type { ListItem } from '@/types/api';

import { buildSectionCells, type CheckoutCell } from './checkoutCells';
import { PricedItemRow, UnpricedItemRow } from './CheckoutRows';
import { StockPreview } from './StockPreview';

/** Keeps a focused price field above the footer, which rises with the keyboard. */
function CheckoutScrollView(props: ScrollViewProps) {
  return <ScreenScrollView {...props} stickyFooterHeight={useContext(FloatingBarsHeightContext)} />;
}

/** The scrolling body of Checkout: `header`, then the cart, led by the items that need a price. */
export function CheckoutList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const items = useCartItems();
  const contentPadding = useContentPadding();
  // The first keystroke already prices an item, which must not take its field away.
  const [editedIds, setEditedIds] = useState<ReadonlySet<string>>(new Set());
  const hasPriceField = (item: ListItem) =>
    calculateLineTotal(item) === null || editedIds.has(item.id);
  const cells = [
    ...buildSectionCells('unpriced', items.filter(hasPriceField)),
    ...buildSectionCells(
      'priced',
      items.filter((item) => !hasPriceField(item)),
    ),
  ];

  function renderCell({ item: cell }: { item: CheckoutCell }) {
    if (cell.type !== 'heading') {
      const { item, isFirst, isLast } = cell;
      const keepPriceField = () => setEditedIds(new Set(editedIds).add(item.id));
      return (
        <RowFrame isFirst={isFirst} isLast={isLast}>
          {cell.type === 'priced' ? (
            <PricedItemRow item={item} />
          ) : (
            <UnpricedItemRow item={item} onPriceFocus={keepPriceField} />
          )}
        </RowFrame>
      );
    }
    if (cell.section === 'unpriced') {
      return (
        <View style={styles.heading}>
          <Section title={t('checkout.unpricedSection')}>
            <Footnote icon={Info} text={t('checkout.unpricedMessage')} />
          </Section>
        </View>
      );
    }
    const count = cell.itemCount;
    return (
      <View style={styles.heading}>
        <Section
          title={t(count < items.length ? 'checkout.pricedCount' : 'common.itemCount', { count })}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderScrollComponent={CheckoutScrollView}
      // Anchoring the rows would scroll the header away when "Show all stores" lengthens it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          <StockPreview items={items} />
        </View>
      }
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
