import { StyleSheet, View } from 'react-native';

import { describeItem } from '@/components/features/list/describeItem';
import { ItemPriceInput } from '@/components/features/list/ItemPriceInput';
import { describeLine } from '@/components/features/purchase/describeLine';
import { Row } from '@/components/ui/rows/Row';
import { sizes, spacing } from '@/constants/theme';
import { calculateLineTotal, formatMoney } from '@/domain/money';
import { useIsStacked } from '@/hooks/useIsCompact';
import type { ListItem } from '@/types/api';

export function PricedItemRow({ item }: { item: ListItem }) {
  return (
    <Row
      accessible
      title={item.name}
      subtitle={describeLine(item, item.pricePaid)}
      value={formatMoney(calculateLineTotal(item) ?? '0')}
    />
  );
}

type UnpricedItemRowProps = { item: ListItem; onPriceFocus: () => void };

export function UnpricedItemRow({ item, onPriceFocus }: UnpricedItemRowProps) {
  const isStacked = useIsStacked();
  // The key keeps a recycled row from carrying its focus and typed text over to another item.
  const priceInput = <ItemPriceInput key={item.id} item={item} onFocus={onPriceFocus} />;
  if (!isStacked)
    return <Row title={item.name} subtitle={describeItem(item)} trailing={priceInput} />;
  return (
    <>
      <Row title={item.name} subtitle={describeItem(item)} />
      <View style={styles.stackedInput}>{priceInput}</View>
    </>
  );
}

const styles = StyleSheet.create({
  stackedInput: { paddingHorizontal: sizes.rowPadding, paddingBottom: spacing.md },
});
