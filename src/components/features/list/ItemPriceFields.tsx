import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { PriceField } from '@/components/ui/fields/PriceField';
import { calculateLineTotal, formatMoney } from '@/domain/money';
import { getPricingUnit, getUnitLabel } from '@/domain/quantity';

import { type EditedItem, itemFormSchema, type ItemFormValues } from './itemForm';

type ItemPriceFieldsProps = {
  control: Control<ItemFormValues, unknown, EditedItem>;
  onSubmit: () => void;
};

/** Takes the unit price or, for a measured item, the scale label's total, and shows the other. */
export function ItemPriceFields({ control, onSubmit }: ItemPriceFieldsProps) {
  const { t } = useTranslation();
  const { field: priceField } = useController({ control, name: 'priceField' });
  const { unit = 'un', ...values } = useWatch({ control });
  const editedItem = itemFormSchema.safeParse({ ...values, unit }).data;
  const lineTotal = editedItem && calculateLineTotal(editedItem);
  const pricingUnit = getPricingUnit(unit);

  return (
    <>
      {unit !== 'un' && (
        <SegmentedControl
          accessibilityLabel={t('listItem.priceKind')}
          options={[
            { value: 'pricePaid', label: t(`fields.priceLabel.${pricingUnit}`) },
            { value: 'lineTotal', label: t('listItem.labelTotal') },
          ]}
          value={priceField.value}
          onChange={priceField.onChange}
        />
      )}
      {unit !== 'un' && priceField.value === 'lineTotal' ? (
        <PriceField
          key="lineTotal"
          control={control}
          name="lineTotal"
          label={t('listItem.labelTotal')}
          hint={
            editedItem?.pricePaid
              ? t('listItem.unitPriceHint', {
                  amount: formatMoney(editedItem.pricePaid),
                  unit: getUnitLabel(pricingUnit),
                })
              : t('listItem.labelTotalHint')
          }
          onSubmitEditing={onSubmit}
        />
      ) : (
        <PriceField
          key="pricePaid"
          control={control}
          name="pricePaid"
          unit={unit}
          hint={
            lineTotal ? t('listItem.lineTotalHint', { amount: formatMoney(lineTotal) }) : undefined
          }
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
