import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/layout/Section';
import { useContentPadding } from '@/components/ui/layout/useContentPadding';
import { RowFrame } from '@/components/ui/rows/RowFrame';
import { spacing } from '@/constants/theme';
import type { StockItem } from '@/types/api';

import { buildStockCells, type StockCell } from './stockCells';
import { StockEditorSheet } from './StockEditorSheet';
import { StockRow } from './StockRow';
import { useHeldSections } from './useHeldSections';

/** Anchoring would leave a new "ran out" section hidden above the top of the list. */
const NO_SCROLL_ANCHOR = { disabled: true };

export function StockList({ items }: { items: StockItem[] }) {
  const { t } = useTranslation();
  const { heldSections, holdSection } = useHeldSections();
  const [editedItem, setEditedItem] = useState<StockItem | null>(null);
  const cells = useMemo(() => buildStockCells(items, heldSections), [items, heldSections]);
  const contentPadding = useContentPadding();

  function renderCell({ item: cell, index }: { item: StockCell; index: number }) {
    if (cell.kind === 'header') {
      return (
        <View style={[styles.header, index > 0 && styles.laterHeader]}>
          <Section title={t(`stock.section.${cell.key}`)} />
        </View>
      );
    }
    return (
      <RowFrame isFirst={cell.isFirst} isLast={cell.isLast}>
        <StockRow
          item={cell.item}
          offersRestock={cell.section === 'ranOut'}
          onEdit={setEditedItem}
          onStep={holdSection}
        />
      </RowFrame>
    );
  }

  return (
    <>
      <FlashList
        data={cells}
        renderItem={renderCell}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => cell.kind}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
      {editedItem && <StockEditorSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  laterHeader: { paddingTop: spacing.md },
});
