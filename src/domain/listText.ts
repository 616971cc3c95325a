import { parseListEntry, type ListEntry } from './listEntry';
import { cleanName } from './names';
import { formatMeasure, formatQuantity } from './quantity';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** What WhatsApp puts before each of several copied messages: "[10/01 18:32] Ana: ". */
const MESSAGE_PREFIX = /^\[[\d/:,. ]{8,}(?:[AP]M)?\] [^:]{1,40}: /i;
const HEADING = /^[^☐☑].*:[*_]?$/;
const DASH_NUMBERING = /^(\d{1,3}) ?[-–—:] ?/;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** "2 - leite" alone is a quantity. In a run of 1, 2, 3 it is numbering. */
function removeDashNumbering(lines: string[]): string[] {
  const numbers = lines.flatMap((line) => DASH_NUMBERING.exec(line)?.[1] ?? []).map(Number);
  const isSequence = numbers.length > 1 && numbers.every((number, index) => number === index + 1);
  return isSequence ? lines.map((line) => line.replace(DASH_NUMBERING, '')) : lines;
}

/** Returns one entry for each line, skipping empty lines, rules and headings such as "Feira:". */
export function parsePastedList(text: string): ListEntry[] {
  const lines = text
    .split(LINE_BREAK)
    .map((line) => cleanName(line).replace(MESSAGE_PREFIX, ''))
    .filter((line) => LETTER_OR_DIGIT.test(line));
  const itemLines = lines.length > 1 ? lines.filter((line) => !HEADING.test(line)) : lines;
  return removeDashNumbering(itemLines)
    .map(parseListEntry)
    .filter((entry) => entry.name !== '');
}

export function formatEntry(entry: ListEntry): string {
  const { name, quantity, unit } = entry;
  const explicitText =
    unit === 'un' ? `${formatQuantity(quantity)}x ${name}` : `${formatMeasure(entry)} de ${name}`;
  const shortText = unit === 'un' ? name : `${formatMeasure(entry)} ${name}`;
  // The short form would be misread for a count other than 1, or for a name such as "2 leites".
  const parsed = parseListEntry(shortText);
  const isUnambiguous = parsed.name === name && Number(parsed.quantity) === Number(quantity);
  return isUnambiguous ? shortText : explicitText;
}

/** Formats a list for sharing, so that `parsePastedList` reads the same entries back. */
export function formatListAsText(
  title: string,
  items: readonly (ListEntry & { inCart: boolean })[],
): string {
  const lines = items.map((item) => `${item.inCart ? '☑' : '☐'} ${formatEntry(item)}`);
  return [`${title}:`, ...lines].join('\n');
}
