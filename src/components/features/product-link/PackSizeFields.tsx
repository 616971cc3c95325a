import Package from 'lucide-react-native/icons/package';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuantityField } from '@/components/ui/fields/QuantityField';
import { UnitField } from '@/components/ui/fields/UnitField';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { SwitchRow } from '@/components/ui/rows/SwitchRow';
import { applyPackSize } from '@/domain/packSize';
import { formatMeasure, type Measure } from '@/domain/quantity';

import { packSizeSchema, type usePackSizeForm } from './usePackSizeForm';

type PackSizeFieldsProps = {
  control: ReturnType<typeof usePackSizeForm>['control'];
  purchasedMeasure: Measure;
};

export function PackSizeFields({ control, purchasedMeasure }: PackSizeFieldsProps) {
  const { t } = useTranslation();
  const { field: hasPackSize } = useController({ control, name: 'hasPackSize' });
  const values = useWatch({ control });
  const packSize = packSizeSchema.safeParse(values).data;

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('productLink.packSize')}
          subtitle={t('productLink.packSizeHint')}
          checked={hasPackSize.value}
          onChange={hasPackSize.onChange}
        />
      </RowGroup>
      {hasPackSize.value && (
        <>
          <QuantityField control={control} name="quantity" unit={values.unit} />
          <UnitField control={control} name="unit" />
        </>
      )}
      {packSize && (
        <Footnote
          icon={Package}
          text={t('productLink.packTotal', {
            purchasedMeasure: formatMeasure(purchasedMeasure),
            total: formatMeasure(applyPackSize(purchasedMeasure, packSize)),
          })}
        />
      )}
    </>
  );
}
