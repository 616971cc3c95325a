import Big from 'big.js';

import {
  COUNTED_PRODUCE,
  LITERAL_NAME,
  NUMBER_WORDS,
  PACKAGE_WORD,
  UNIT_ONLY_NUMBER_WORDS,
  UNIT_WORDS,
} from './listEntryTerms';
import { normalizeName } from './names';
import { parseQuantity, QUANTITY_DECIMAL_PLACES, type Measure, type Unit } from './quantity';

export interface LeadingMeasure {
  measure: Measure;
  /** The text after the measure, as it was typed. */
  rest: string;
}

const ONE_PACKAGE: Measure = { quantity: '1', unit: 'un' };
const NUMERAL =
  /^(?:(?:\d+ (?:e )?)?\d[/⁄]\d|(?:\d+ ?)?[½¼¾]|\d*[.,]?\d+(?:[.,]\d+)*)(?= |\p{L}|×|$)/u;
const FRACTION = /^(?:(\d+) (?:e )?)?(\d)[/⁄](\d)$/;
const CONNECTOR = /^(?:de|of)(?: |$)/i;
const AND_A_HALF = /^e mei[oa](?: |$)/i;

function splitFirstWord(text: string): [word: string, rest: string] {
  const [word = '', ...others] = text.split(' ');
  return [normalizeName(word).replace(/\.$/, ''), others.join(' ')];
}

/** Returns the number as text, since its value depends on the unit ("1.500 g", "1.500 kg"). */
function readNumber(text: string): { numeral: string; rest: string; needsUnit: boolean } | null {
  const digits = NUMERAL.exec(text)?.[0];
  if (digits) {
    const rest = text.slice(digits.length);
    // A number that touches a word is part of it ("3M"), unless that word is a unit ("500g").
    const needsUnit = /^\p{L}{1,2}(?!\p{L})/u.test(rest);
    return { numeral: digits, rest: rest.trimStart(), needsUnit };
  }
  const [word, rest] = splitFirstWord(text);
  if (word === 'duzia' || word === 'dozen') return { numeral: '1', rest: text, needsUnit: true };
  const numeral = NUMBER_WORDS.get(word) ?? UNIT_ONLY_NUMBER_WORDS.get(word);
  if (numeral === undefined) return null;
  return {
    numeral,
    rest: word === 'half' ? rest.replace(/^a /i, '') : rest,
    needsUnit: !NUMBER_WORDS.has(word),
  };
}

function readUnit(text: string): LeadingMeasure | null {
  const [word, rest] = splitFirstWord(text);
  const measure = UNIT_WORDS.get(word);
  if (measure) return { measure, rest };
  const normalizedText = normalizeName(text);
  const isPackage =
    PACKAGE_WORD.test(word) &&
    (rest === '' || CONNECTOR.test(rest)) &&
    !LITERAL_NAME.test(normalizedText);
  return isPackage || COUNTED_PRODUCE.test(normalizedText) ? { measure: ONE_PACKAGE, rest } : null;
}

function evaluateNumeral(numeral: string, unit: Unit): Big | null {
  // Compatibility normalization turns "½" into "1⁄2".
  const fraction = FRACTION.exec(numeral.replace(/(\d)([½¼¾])/, '$1 $2').normalize('NFKD'));
  if (fraction) {
    const [, whole = '0', numerator = '0', denominator = '0'] = fraction;
    return denominator === '0' ? null : new Big(numerator).div(denominator).plus(whole);
  }
  const parsed = parseQuantity(numeral, unit);
  return parsed.ok ? new Big(parsed.value) : null;
}

function buildMeasure(numeral: string, unitMeasure: Measure, hasHalf = false): Measure | null {
  const count = evaluateNumeral(numeral, unitMeasure.unit)?.plus(hasHalf ? 0.5 : 0);
  if (!count) return null;
  const quantity = count.times(unitMeasure.quantity).toFixed(QUANTITY_DECIMAL_PLACES);
  // Parsing as kg reads the dot as a decimal point, and applies the limits.
  const parsed = parseQuantity(quantity, 'kg');
  return parsed.ok ? { quantity: parsed.value, unit: unitMeasure.unit } : null;
}

/** Reads a measure such as "2x", "1,5 kg de" or "meia dúzia de" from the start of `text`. */
export function readLeadingMeasure(text: string): LeadingMeasure | null {
  const number = readNumber(text);
  if (number === null) return null;

  const multiplier = /^[x×](?: |$)/i.exec(number.rest);
  if (multiplier) {
    const measure = buildMeasure(number.numeral, ONE_PACKAGE);
    return measure && { measure, rest: number.rest.slice(multiplier[0].length) };
  }

  // The half can come before the unit ("2 e meio kg") or after it ("2 kg e meio").
  const afterNumber = number.rest.replace(AND_A_HALF, '');
  const unit = readUnit(afterNumber);
  if (unit === null && (number.needsUnit || LITERAL_NAME.test(normalizeName(text)))) return null;
  const afterUnit = unit?.rest ?? afterNumber;
  const measure = buildMeasure(
    number.numeral,
    unit?.measure ?? ONE_PACKAGE,
    AND_A_HALF.test(number.rest) || AND_A_HALF.test(afterUnit),
  );
  const rest = afterUnit
    .replace(AND_A_HALF, '')
    .replace(/^[-–—:] ?/, '')
    .replace(CONNECTOR, '');
  return measure && { measure, rest };
}
