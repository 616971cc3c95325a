import { distance } from 'fastest-levenshtein';

import commonGroceries from './commonGroceries.json';
import { parseQuantifiedEntry, type ListEntry } from './listEntry';
import { splitNameWords, type ProductIdentity } from './names';
import { getPricingUnit, type Unit } from './quantity';
import { hasProvisionalName } from './scannedItemName';

export interface PastItem extends ProductIdentity {
  unit: Unit;
  /** How often the shopper has listed or bought it. */
  count: number;
}

export interface Suggestion extends ProductIdentity {
  unit: Unit;
  isPastItem: boolean;
}

interface IndexEntry {
  suggestion: Suggestion;
  words: string[];
  /** The words joined by spaces. */
  key: string;
}

/** Ordered by relevance: the most used past items first, then the built-in groceries. */
export type SuggestionIndex = readonly IndexEntry[];

const DEFAULT_LIMIT = 6;
const MIN_MISSPELLED_WORD_LENGTH = 4;

function createIndexEntry(suggestion: Suggestion): IndexEntry {
  const words = splitNameWords(suggestion.name);
  return { suggestion, words, key: words.join(' ') };
}

export function createSuggestionIndex(pastItems: readonly PastItem[]): SuggestionIndex {
  const suggestions: Suggestion[] = [
    ...pastItems
      .filter((item) => !hasProvisionalName(item))
      .sort((first, second) => second.count - first.count)
      .map(({ name, barcode, unit }) => ({ name, barcode, unit, isPastItem: true })),
    ...commonGroceries.map((name) => ({
      name,
      barcode: null,
      unit: 'un' as const,
      isPastItem: false,
    })),
  ];
  const entriesByKey = new Map<string, IndexEntry>();
  for (const entry of suggestions.map(createIndexEntry)) {
    if (!entriesByKey.has(entry.key)) entriesByKey.set(entry.key, entry);
  }
  return [...entriesByKey.values()];
}

function isPrefix(queryWord: string, word: string): boolean {
  return word.startsWith(queryWord);
}

function isMisspelledPrefix(queryWord: string, word: string): boolean {
  const { length } = queryWord;
  if (length < MIN_MISSPELLED_WORD_LENGTH || word[0] !== queryWord[0])
    return isPrefix(queryWord, word);
  return [length - 1, length, length + 1].some(
    (end) => distance(queryWord, word.slice(0, end)) <= 1,
  );
}

/**
 * Finds names with a word that starts with each word of `query`. Names that start with the query
 * come first. One typo per word is forgiven when nothing else matches.
 */
export function findSuggestions(
  index: SuggestionIndex,
  query: string,
  limit = DEFAULT_LIMIT,
): Suggestion[] {
  const queryWords = splitNameWords(query);
  const queryKey = queryWords.join(' ');
  const filterIndex = (matchesWord: typeof isPrefix) =>
    index.filter(({ words }) =>
      queryWords.every((queryWord) => words.some((word) => matchesWord(queryWord, word))),
    );

  const prefixMatches = filterIndex(isPrefix);
  const matches = prefixMatches.length > 0 ? prefixMatches : filterIndex(isMisspelledPrefix);
  return [
    ...matches.filter(({ key }) => key.startsWith(queryKey)),
    ...matches.filter(({ key }) => !key.startsWith(queryKey)),
  ]
    .slice(0, limit)
    .map((entry) => entry.suggestion);
}

/** Keeps the quantity that was typed. Without one, it is 1 of the unit that the item is priced in. */
export function applySuggestion(
  typedText: string,
  suggestion: Suggestion,
): ListEntry & ProductIdentity {
  const { name, barcode } = suggestion;
  const typedEntry = parseQuantifiedEntry(typedText);
  if (typedEntry) return { ...typedEntry, name, barcode };
  return { name, barcode, quantity: '1', unit: getPricingUnit(suggestion.unit) };
}
