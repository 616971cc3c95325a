import { parseListEntry, type ListEntry } from './listEntry';
import { AISLE_NAME, LIST_TITLE } from './listEntryTerms';
import { cleanName, normalizeName } from './names';
import { formatMeasure, formatQuantity } from './quantity';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** What WhatsApp puts before each of several copied messages: "[10/01 18:32] Ana: ". */
const MESSAGE_PREFIX = /^\[[\d/:,. ]{8,}(?:[AP]M)?\] [^:]{1,40}: /i;
const COLON_HEADING = /^[^☐☑].*:[*_]?$/;
const LIST_MARKER = /^(?:[-•☐☑]|\* |\d{1,3}[.)] )/;
/** WhatsApp's strikethrough around all the words of a line: "- ~leite~". */
const STRUCK_THROUGH = /^\P{L}*~[^~]+~\P{L}*$/u;
const NUMBERING = /^(\d{1,3})(?: ?[-–—:]|\.(?!\d)|\))/;
const DASH_NUMBERING = /^\d{1,3} ?[-–—:] ?/;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Layout alone makes no heading, since an item read as one would be lost. */
function isHeading(line: string, nextLine = ''): boolean {
  if (COLON_HEADING.test(line)) return true;
  if (LIST_MARKER.test(line)) return false;
  const words = normalizeName(line.replace(/[^\p{L}\d]+/gu, ' '));
  return LIST_TITLE.test(words) || (AISLE_NAME.test(words) && LIST_MARKER.test(nextLine));
}

/** "2 - leite" alone is a quantity. In a run of 1, 2, 3 it is numbering. */
function removeDashNumbering(lines: string[]): string[] {
  const numbers = lines.flatMap((line) => NUMBERING.exec(line)?.[1] ?? []).map(Number);
  const isSequence = numbers.length > 1 && numbers.every((number, index) => number === index + 1);
  return isSequence ? lines.map((line) => line.replace(DASH_NUMBERING, '')) : lines;
}

function parseLines(lines: string[]): ListEntry[] {
  return lines.map(parseListEntry).filter((entry) => entry.name !== '');
}

/** Returns one entry for each line, skipping rules, headings and struck-through lines. */
export function parsePastedList(text: string): ListEntry[] {
  const lines = text
    .split(LINE_BREAK)
    .map((line) => cleanName(line).replace(MESSAGE_PREFIX, ''))
    .filter((line) => LETTER_OR_DIGIT.test(line));
  if (lines.length === 1) return parseLines(lines);
  const itemLines = lines.filter((line, index) => !isHeading(line, lines[index + 1]));
  return parseLines(removeDashNumbering(itemLines).filter((line) => !STRUCK_THROUGH.test(line)));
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
