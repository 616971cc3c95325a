import { type Ref, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import MaskInput from 'react-native-mask-input';

import { formatMoney, parsePrice } from '@/domain/money';
import { getPricingUnit, type Unit } from '@/domain/quantity';

import { FieldFrame } from './FieldFrame';
import { useAutoFocus } from './useAutoFocus';
import { useInputProps } from './useInputProps';
import { formatPriceText, usePriceInput } from './usePriceInput';

type PriceFieldProps<Values extends FieldValues, Output> = Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing' | 'placeholder'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The item's unit, which decides the default label. */
  unit?: Unit;
  label?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

/** A labelled form field for an amount in BRL. Validate it with `priceFieldSchema`. */
export function PriceField<Values extends FieldValues, Output>({
  control,
  name,
  unit = 'un',
  label,
  hint,
  style,
  autoFocus,
  placeholder = formatMoney('0'),
  ...props
}: PriceFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const inputProps = useInputProps();
  const [isFocused, setIsFocused] = useState(false);
  const [inputError, setInputError] = useState<string | null>(null);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const inputRef = useAutoFocus(autoFocus, ref);
  const maskInputProps = usePriceInput(value, {
    onChange: (text) => {
      setInputError(null);
      onChange(text);
    },
    onError: setInputError,
  });
  const fieldLabel = label ?? t(`fields.priceLabel.${getPricingUnit(unit)}`);

  function endEditing() {
    const parsed = parsePrice(value);
    if (parsed.ok) onChange(formatPriceText(parsed.value));
    setIsFocused(false);
    setInputError(null);
    onBlur();
  }

  return (
    <FieldFrame
      label={fieldLabel}
      error={inputError ?? fieldState.error?.message}
      hint={hint}
      isFocused={isFocused}
      style={style}
    >
      <MaskInput
        {...inputProps}
        {...maskInputProps}
        {...props}
        // MaskInput types its ref as the TextInput component, but forwards the instance.
        ref={inputRef as Ref<never>}
        accessibilityLabel={fieldLabel}
        placeholder={placeholder}
        onFocus={() => setIsFocused(true)}
        onBlur={endEditing}
      />
    </FieldFrame>
  );
}
