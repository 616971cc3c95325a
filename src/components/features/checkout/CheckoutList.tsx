import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Footnote } from '@/components/ui/Footnote';
import { ScreenScrollView } from '@/components/ui/layout/ScreenScrollView';
import { Section } from '@/components/ui/layout/Section';
import { RowFrame } from '@/components/ui/rows/RowFrame';
import { spacing } from '@/constants/theme';
import { calculateLineTotal } from '@/domain/money';
import { FloatingBarsHeightContext, useBottomClearance } from '@/hooks/useBottomClearance';
import { useCartItems } from '@/hooks/useList';
import type { ListItem } from '@/types/api';

import { PricedItemRow, UnpricedItemRow } from './CheckoutRows';
import { StockPreview } from './StockPreview';

/** The visible screen, and one above and below it. */
const MOUNTED_SCREEN_COUNT = 3;

/**
 * The scrolling body of Checkout: `header`, then the cart, led by the items that need a price.
 * A SectionList, because FlashList would recycle a focused price field.
 */
export function CheckoutList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const items = useCartItems();
  const footerHeight = useContext(FloatingBarsHeightContext);
  const clearanceStyle = { paddingBottom: useBottomClearance() + spacing.lg };
  // The first keystroke already prices an item, which must not take its field away.
  const [editedIds, setEditedIds] = useState<ReadonlySet<string>>(new Set());
  const hasPriceField = (item: ListItem) =>
    calculateLineTotal(item) === null || editedIds.has(item.id);

  const unpricedItems = items.filter(hasPriceField);
  const pricedItems = items.filter((item) => !hasPriceField(item));
  const pricedTitle = t(unpricedItems.length > 0 ? 'checkout.pricedCount' : 'common.itemCount', {
    count: pricedItems.length,
  });
  const sections = [
    { key: 'unpriced', title: t('checkout.unpricedSection'), data: unpricedItems },
    { key: 'priced', title: pricedTitle, data: pricedItems },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      renderItem={({ item, index, section }) => (
        <RowFrame isFirst={index === 0} isLast={index === section.data.length - 1}>
          {section.key === 'unpriced' ? (
            <UnpricedItemRow
              item={item}
              onPriceFocus={() => setEditedIds(new Set(editedIds).add(item.id))}
            />
          ) : (
            <PricedItemRow item={item} />
          )}
        </RowFrame>
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <Section title={section.title} />
          {section.key === 'unpriced' && (
            <Footnote icon={Info} text={t('checkout.unpricedMessage')} />
          )}
        </View>
      )}
      renderScrollComponent={(props) => (
        <ScreenScrollView {...props} stickyFooterHeight={footerHeight} />
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          <StockPreview items={items} />
        </View>
      }
      stickySectionHeadersEnabled={false}
      windowSize={MOUNTED_SCREEN_COUNT}
      // Android's clipping would take the focus from a price field that scrolls out of view.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.content, clearanceStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md },
  sectionHeader: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
