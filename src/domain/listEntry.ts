import { readLeadingMeasure } from './leadingMeasure';
import { cleanName } from './names';
import type { Measure } from './quantity';

export interface ListEntry extends Measure {
  name: string;
}

/** Dashes, bullets, arrows, boxes, check marks, emoji and "[x]". */
const BULLETS =
  /^(?:\d\ufe0f?\u20e3|\[[ xX]?\]|\( ?\)|[-*+>#·–—•‣⁃\u2190-\u21ff\u25a0-\u27bf\u2b00-\u2bff\u{1f300}-\u{1faff} ]|\ufe0f|\u200d)+/u;
/** "1.", "2)" and "3º". A digit right after the dot makes it a decimal number instead. */
const NUMBERING = /^\(?\d{1,3}(?:\.(?!\d)|\)|[º°])[-. ]*/;
/** WhatsApp's bold, italic and strikethrough. */
const EMPHASIS = /(^| )([*_~])(\S(?:[^*_~]*\S)?)\2(?= |$)/g;
const TRAILING_SEPARATORS = /[,; ]+$/;
/** The dot stays when another one suggests abbreviations, as in "Qjo. muss.". */
const SENTENCE = /^([^.]+)\.$/;

/** Each pattern captures the name and the count. A bare number is part of the name ("Ômega 3"). */
const TRAILING_COUNTS = [
  /^(.*\D|.*\d(?= [x×]\d)) \(?[x×] ?(\d+)\)?$/i,
  /^(.+?)(?: [-–—])? \(?(\d+) ?[x×]\)?$/i,
  /^(.+?) ?\(([^()]+)\)$/,
  /^(.+?)(?: [-–—=]|:) ?(\S.*)$/,
  /^(.+?) ((?:\d+ ?|meia |uma )(?:d[uú]zias?|dz|pacotes?|pcts?|caixas?|cx|latas?|garrafas?))$/i,
  // More than nine units, or units after "com", are a pack size: "ovos 30 un", "pilha com 4 un".
  /^(?!.* (?:com|c\/|de) \d)(.+) (0?\d ?(?:un|und|unid|unidades?))$/i,
];
/** No entry is this long, and the patterns above backtrack. */
const MAX_PARSED_LENGTH = 300;

function removeDecoration(line: string): string {
  return line
    .replace(EMPHASIS, '$1$3')
    .replace(BULLETS, '')
    .replace(NUMBERING, '')
    .replace(BULLETS, '')
    .replace(TRAILING_SEPARATORS, '')
    .replace(SENTENCE, '$1');
}

function parseLeadingQuantity(text: string): ListEntry | null {
  const leading = readLeadingMeasure(text.replace(/^[x×](\d+) /i, '$1x '));
  return leading?.rest ? { name: leading.rest, ...leading.measure } : null;
}

/** Reads only counts. A trailing weight or volume is a pack size, as in "arroz 5kg". */
function parseTrailingCount(text: string): ListEntry | null {
  for (const pattern of TRAILING_COUNTS) {
    const [, name, countText] = pattern.exec(text) ?? [];
    const count = countText ? readLeadingMeasure(countText) : null;
    if (name && count?.rest === '' && count.measure.unit === 'un')
      return { name, ...count.measure };
  }
  return null;
}

/** Returns null when the line states no quantity. */
export function parseQuantifiedEntry(text: string): ListEntry | null {
  const line = cleanName(text);
  if (line.length > MAX_PARSED_LENGTH) return null;
  const content = removeDecoration(line);
  return parseLeadingQuantity(content) ?? parseTrailingCount(content);
}

/**
 * Interprets one typed or pasted line. Text that is not a valid quantity stays in the name, so
 * nothing is lost. The name is empty for a line with no content.
 */
export function parseListEntry(text: string): ListEntry {
  const line = cleanName(text);
  const name = line.length > MAX_PARSED_LENGTH ? line : removeDecoration(line);
  return parseQuantifiedEntry(line) ?? { name, quantity: '1', unit: 'un' };
}
