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

import { IconButton } from '@/components/ui/controls/IconButton';
import {
  formatQuantity,
  MAX_QUANTITY,
  parseQuantity,
  QUANTITY_STEPS,
  type Unit,
} from '@/domain/quantity';
import { createStyles } from '@/hooks/useTheme';

import { TextField, type TextFieldProps } from './TextField';

type QuantityFieldProps<Values extends FieldValues, Output> = Pick<
  TextFieldProps,
  'autoFocus' | 'onSubmitEditing' | 'style'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  unit?: Unit;
  allowZero?: boolean;
};

/** Returns the text one step up or down, or null when that leaves the valid range. */
function stepQuantityText(
  text: string,
  unit: Unit,
  direction: 1 | -1,
  allowZero = false,
): string | null {
  const parsed = parseQuantity(text, unit);
  const quantity = new Big(parsed.ok ? parsed.value : 0).plus(QUANTITY_STEPS[unit] * direction);
  const isInRange = (allowZero ? quantity.gte(0) : quantity.gt(0)) && quantity.lte(MAX_QUANTITY);
  return isInRange ? formatQuantity(quantity.toFixed()) : null;
}

/** A labelled form field for a quantity, with step buttons. Validate it with `parseMeasureFields`. */
export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  unit = 'un',
  allowZero,
  ...props
}: QuantityFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const decreasedText = stepQuantityText(value, unit, -1, allowZero);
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
