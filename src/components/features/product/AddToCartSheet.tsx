import { zodResolver } from '@hookform/resolvers/zod';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/Button';
import {
  itemNameFieldSchema,
  measureFields,
  parseMeasureFields,
  priceFieldSchema,
} from '@/components/ui/fields/fieldSchemas';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { PriceField } from '@/components/ui/fields/PriceField';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { UnitField } from '@/components/ui/fields/UnitField';
import { ValueRow } from '@/components/ui/rows/ValueRow';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { calculateLineTotal, formatMoney } from '@/domain/money';
import { isSameProduct } from '@/domain/names';
import { formatQuantity } from '@/domain/quantity';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListActions } from '@/hooks/useList';
import { useScaledBasis } from '@/hooks/useScaledBasis';
import { createStyles } from '@/hooks/useTheme';
import type { ErrorCode } from '@/services/errors';

import type { ItemDraft } from './itemDraft';

const amountFields = { ...measureFields, pricePaid: priceFieldSchema };
const amountSchema = z.object(amountFields).transform(parseMeasureFields);
const formSchema = z
  .object({ ...amountFields, name: itemNameFieldSchema })
  .transform(parseMeasureFields);

interface AddToCartSheetProps {
  draft: ItemDraft;
  /** Returns why the item cannot be added, which keeps the sheet open with what was typed. */
  getRefusalCode: (values: z.output<typeof formSchema>) => ErrorCode | null;
  onSubmit: (values: z.output<typeof formSchema>) => void;
  /** Also called before `onSubmit`, which may navigate. */
  onClose: () => void;
}

/** Asks for the price and quantity. The quantity starts at what the list plans for the product. */
export function AddToCartSheet({ draft, getRefusalCode, onSubmit, onClose }: AddToCartSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const priceBasis = useScaledBasis(124);
  const quantityBasis = useScaledBasis(164);
  const { getItems } = useListActions();
  const plannedItem = getItems().find((item) => !item.inCart && isSameProduct(item, draft));
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: draft.name,
      pricePaid: '',
      quantity: formatQuantity(plannedItem?.quantity ?? '1'),
      unit: plannedItem?.unit ?? 'un',
    },
  });
  const values = useWatch({ control });
  const amounts = amountSchema.safeParse(values).data;
  const lineTotal = amounts ? calculateLineTotal(amounts) : null;
  const needsName = draft.name === '';

  const submitItem = handleSubmit((item) => {
    const code = getRefusalCode(item);
    if (code) return setError('quantity', { message: getErrorMessage(code) });
    onClose();
    onSubmit(item);
  });

  return (
    <Sheet
      visible
      title={needsName ? t('product.addToCart') : draft.name}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button icon={ShoppingCart} label={t('product.confirmAdd')} onPress={submitItem} />}
    >
      {needsName && (
        <FormTextField control={control} name="name" label={t('product.nameLabel')} autoFocus />
      )}
      <View style={styles.amounts}>
        <PriceField
          control={control}
          name="pricePaid"
          unit={values.unit}
          autoFocus={!needsName}
          style={[styles.amount, priceBasis]}
          onSubmitEditing={() => submitItem()}
        />
        <QuantityField
          control={control}
          name="quantity"
          unit={values.unit}
          style={[styles.amount, quantityBasis]}
        />
      </View>
      <UnitField control={control} name="unit" />
      <ValueRow label={t('product.lineTotal')} value={lineTotal ? formatMoney(lineTotal) : '—'} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  amount: { flexGrow: 1, flexShrink: 1 },
}));
