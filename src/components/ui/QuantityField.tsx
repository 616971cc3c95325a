import Big from 'big.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatQuantity, MAX_QUANTITY, parseQuantity, type Unit } from '@/domain/quantity';
import { createStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const QUANTITY_STEPS: Record<Unit, number> = { un: 1, kg: 0.5, l: 0.5, g: 100, ml: 100 };

type QuantityFieldProps<Values extends FieldValues, Output> = Pick<
  TextFieldProps,
  'autoFocus' | 'onSubmitEditing' | 'style'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  unit?: Unit;
};

/** Returns the text one step up or down, or null when that leaves the valid range. */
function stepQuantityText(text: string, unit: Unit, direction: 1 | -1): string | null {
  const parsed = parseQuantity(text, unit);
  const quantity = new Big(parsed.ok ? parsed.value : 0).plus(QUANTITY_STEPS[unit] * direction);
  return quantity.gt(0) && quantity.lte(MAX_QUANTITY) ? formatQuantity(quantity.toFixed()) : null;
}

/** A labelled form field for a quantity, with step buttons. Validate it with `parseMeasureFields`. */
export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  unit = 'un',
  ...props
}: QuantityFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const decreasedText = stepQuantityText(value, unit, -1);
  const increasedText = stepQuantityText(value, unit, 1);

  return (
    <TextField
      {...props}
      ref={ref}
      label={t('fields.quantity')}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      trailing={
        <>
          <IconButton
            icon={Minus}
            variant="plain"
            tone="brand"
            accessibilityLabel={t('fields.decrease')}
            disabled={decreasedText === null}
            onPress={() => onChange(decreasedText)}
            style={styles.stepButton}
          />
          <IconButton
            icon={Plus}
            variant="plain"
            tone="brand"
            accessibilityLabel={t('fields.increase')}
            disabled={increasedText === null}
            onPress={() => onChange(increasedText)}
            style={styles.stepButton}
          />
        </>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stepButton: { marginRight: -spacing.sm },
}));
