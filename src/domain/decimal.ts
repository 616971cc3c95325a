import Big from 'big.js';

export type DecimalError = 'empty' | 'notANumber' | 'tooLarge' | 'tooPrecise' | 'notPositive';

/** `value` is a decimal string with a dot, as the API sends it. */
export type ParsedDecimal = { ok: true; value: string } | { ok: false; error: DecimalError };

interface DecimalFormat {
  maximum: string;
  decimalPlaces: number;
  /** Whether "1.500" is one thousand five hundred rather than one and a half. */
  isSingleDotThousands: boolean;
}

const DOT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+\.\d*$/;
const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_DOT = /^\d+\.\d+$/;

function removeGrouping(input: string, isSingleDotThousands: boolean): string {
  if (COMMA_GROUPED.test(input)) return input.replace(/,/g, '');
  if (SINGLE_DOT.test(input) && !isSingleDotThousands) return input;
  return DOT_GROUPED.test(input) ? input.replace(/\./g, '') : input;
}

/** Parses a non-negative number with a comma or a dot, since some keypads offer only one. */
export function parseDecimal(text: string, format: DecimalFormat): ParsedDecimal {
  const input = text.trim();
  if (input === '') return { ok: false, error: 'empty' };

  const ungrouped = removeGrouping(input, format.isSingleDotThousands);
  if (!UNGROUPED.test(ungrouped)) return { ok: false, error: 'notANumber' };

  const value = new Big(ungrouped.replace(',', '.'));
  if (value.gt(format.maximum)) return { ok: false, error: 'tooLarge' };
  if (!value.round(format.decimalPlaces).eq(value)) return { ok: false, error: 'tooPrecise' };
  return { ok: true, value: value.toFixed() };
}
