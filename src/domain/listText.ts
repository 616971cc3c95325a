import { parseListEntry, type ListEntry } from './listEntry';
import { cleanName } from './names';
import { formatMeasure, formatQuantity } from './quantity';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** What WhatsApp puts before each of several copied messages: "[10/01 18:32] Ana: ". */
const MESSAGE_PREFIX = /^\[[\d/:,. ]{8,}(?:[AP]M)?\] [^:]{1,40}: /i;
const HEADING = /^[^☐☑].*:[*_]?$|^[*_]?(?:lista d[eoa]|(?:shopping|grocery) list)\b/i;
const BOLD_LINE = /^\*[^*\d]+\*[^\p{L}\d]*$/u;
const LIST_MARKER = /^(?:[-•☐☑]|\* |\d{1,3}[.)] )/;
const FIRST_NUMBER = /^1[.)] /;
const NUMBERING = /^(\d{1,3})(?: ?[-–—:]|\.(?!\d)|\))/;
const DASH_NUMBERING = /^\d{1,3} ?[-–—:] ?/;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** A line with no colon needs more evidence, since an item read as a heading would be lost. */
function isHeading(line: string, previousLine = '', nextLine = ''): boolean {
  if (HEADING.test(line)) return true;
  if (previousLine !== '' || LIST_MARKER.test(line)) return false;
  return FIRST_NUMBER.test(nextLine) || (BOLD_LINE.test(line) && LIST_MARKER.test(nextLine));
}

/** "2 - leite" alone is a quantity. In a run of 1, 2, 3 it is numbering. */
function removeDashNumbering(lines: string[]): string[] {
  const numbers = lines.flatMap((line) => NUMBERING.exec(line)?.[1] ?? []).map(Number);
  const isSequence = numbers.length > 1 && numbers.every((number, index) => number === index + 1);
  return isSequence ? lines.map((line) => line.replace(DASH_NUMBERING, '')) : lines;
}

/** Returns one entry for each line, skipping empty lines, rules and headings such as "Feira:". */
export function parsePastedList(text: string): ListEntry[] {
  const lines = text
    .split(LINE_BREAK)
    .map((line) => cleanName(line).replace(MESSAGE_PREFIX, ''))
    .map((line) => (LETTER_OR_DIGIT.test(line) ? line : ''));
  const isOneLine = lines.filter(Boolean).length === 1;
  const itemLines = lines.filter(
    (line, index) => isOneLine || !isHeading(line, lines[index - 1], lines[index + 1]),
  );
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
