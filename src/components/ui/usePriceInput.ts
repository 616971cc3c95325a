import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mask, MaskInputProps } from 'react-native-mask-input';

import type { DecimalError } from '@/domain/decimal';
import { formatAmount, parsePrice } from '@/domain/money';

const MAX_TEXT_LENGTH = 20;

/** Shows the currency sign once, also when the pasted text has its own. */
const PRICE_MASK: Mask = ['R', '$', ' ', ...Array<RegExp>(MAX_TEXT_LENGTH).fill(/[^R$\s]/i)];

/** Returns the text that a price field shows for a stored price. */
export function formatPriceText(price: string | null): string {
  return price === null ? '' : formatAmount(price);
}

/**
 * Drives a `MaskInput` for a price. An edit that would make the text invalid is refused whole
 * and explained in `errorMessage`, so that a price is never truncated into a different one.
 */
export function usePriceInput(
  text: string,
  onChange: (text: string, price: string | null) => void,
) {
  const { t } = useTranslation();
  const [error, setError] = useState<DecimalError | null>(null);

  function changeText(_maskedText: string, typedText: string) {
    const nextText = typedText.replace(/^[.,]/, '0,');
    const parsed = parsePrice(nextText);
    if (!parsed.ok && parsed.error !== 'empty') return setError(parsed.error);
    setError(null);
    onChange(nextText, parsed.ok ? parsed.value : null);
  }

  const maskInputProps = {
    mask: PRICE_MASK,
    value: text,
    onChangeText: changeText,
    inputMode: 'decimal',
    returnKeyType: 'done',
    selectTextOnFocus: true,
  } satisfies MaskInputProps;

  return {
    maskInputProps,
    errorMessage: error === null ? undefined : t(`fields.priceError.${error}`),
    clearError: () => setError(null),
  };
}
