import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { getUnitLabel, type Unit, UNITS } from '@/domain/quantity';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: getUnitLabel(unit) }));

type UnitFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Unit>;
};

export function UnitField<Values extends FieldValues, Output>({
  control,
  name,
}: UnitFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SegmentedControl<Unit>
      options={UNIT_OPTIONS}
      value={field.value}
      onChange={field.onChange}
      accessibilityLabel={t('fields.unit')}
    />
  );
}
