import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mask, MaskInputProps } from 'react-native-mask-input';

import { formatAmount, parsePrice } from '@/domain/money';

const MAX_TEXT_LENGTH = 20;

/** Shows the currency sign once, also when the pasted text has its own. */
const PRICE_MASK: Mask = ['R', '$', ' ', ...Array<RegExp>(MAX_TEXT_LENGTH).fill(/[^R$\s]/i)];

/** Returns the text that a price field shows for a stored price. */
export function formatPriceText(price: string | null): string {
  return price === null ? '' : formatAmount(price);
}

type PriceInputHandlers = {
  onChange: (text: string, price: string | null) => void;
  onError: (message: string) => void;
};

/**
 * Returns the `MaskInput` props for a price. An edit that would make the text invalid is refused
 * whole and reported to `onError`, so that a price is never truncated into a different one.
 */
export function usePriceInput(text: string, { onChange, onError }: PriceInputHandlers) {
  const { t } = useTranslation();
  const refusedDigits = useRef('');

  function applyText(nextText: string) {
    refusedDigits.current = '';
    const parsed = parsePrice(nextText);
    if (parsed.ok) onChange(nextText, parsed.value);
    else if (parsed.error === 'empty') onChange('', null);
    else onError(t(`fields.priceError.${parsed.error}`));
  }

  /** A typed dot is a decimal comma, since some keypads offer only the dot. */
  function appendKey(key: string) {
    const isSeparator = key === '.' || key === ',';
    if (isSeparator && refusedDigits.current.length === 1) {
      // In "1.234," the second separator shows that the first one grouped thousands.
      applyText(`${text.replace(',', '')}${refusedDigits.current},`);
    } else if (isSeparator) {
      applyText(`${text || '0'},`);
    } else if (/,\d\d$/.test(text)) {
      refusedDigits.current += key;
      onError(t('fields.priceError.tooPrecise'));
    } else {
      applyText(text + key);
    }
  }

  function changeText(_maskedText: string, nextText: string) {
    const isOneKeyAppended = nextText.length === text.length + 1 && nextText.startsWith(text);
    if (isOneKeyAppended) appendKey(nextText.slice(-1));
    else applyText(nextText.replace(/^[.,]/, '0,'));
  }

  return {
    mask: PRICE_MASK,
    value: text,
    onChangeText: changeText,
    inputMode: 'decimal',
    returnKeyType: 'done',
    selectTextOnFocus: true,
  } satisfies MaskInputProps;
}
