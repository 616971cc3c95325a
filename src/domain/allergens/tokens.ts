import { distance } from 'fastest-levenshtein';

import { normalizeName } from '../names';
import {
  KNOWN_WORDS,
  MAX_PHRASE_WORD_COUNT,
  OFTEN_MISSPELLED_WORDS,
  PHRASE_KINDS,
  type PhraseKind,
} from './vocabulary';

export interface TextRange {
  start: number;
  end: number;
}

interface Word extends TextRange {
  text: string;
}

export interface Token extends TextRange {
  kind: PhraseKind | 'number' | 'other';
  isBeforeColon: boolean;
  /** Followed by an amount of a nutrition table, such as "4,5 g" or "(g)", not by "1L" or "170g". */
  isBeforeAmount: boolean;
}

/** Hyphens, underscores, colons and line breaks only separate words, so they are not matched. */
const WORD_PATTERN = /\d+(?:[.,]\d+)?%?|[\p{L}\p{M}][\p{L}\p{M}\d]*|[.,;!&/()[\]]/gu;
/** Text read by OCR loses spaces, as in "CONTÉMGLÚTEN" or "FARINHADETRIGO". */
const JOINED_TERM = /(gluten|lactose|trigo|cevada|centeio|aveia|leite|queijo)/;
const FREE_PHRASE = /^free (from|of|range)$/;
const LEADING_COLON = /^[_* ]*:/;
const LEADING_AMOUNT = /^[_* ]*(\(m?g\)|\d{1,2}([.,]\d+)?(?![\d.,]| ?(l|ml|kg|un)))/i;
const MIN_REPAIRED_WORD_LENGTH = 5;

function splitJoinedWord(word: Word): Word[] {
  if (KNOWN_WORDS.has(word.text)) return [word];
  return word.text
    .split(JOINED_TERM)
    .filter(Boolean)
    .map((text) => ({ ...word, text }));
}

/** Repairs a word that a line break cut in two, as in "GLÚ- TEN". */
function mergeBrokenWords(words: Word[]): Word[] {
  const merged: Word[] = [];
  for (const word of words) {
    const previous = merged.at(-1);
    const text = `${previous?.text}${word.text}`;
    const isBroken =
      previous !== undefined &&
      !KNOWN_WORDS.has(previous.text) &&
      text.length >= MIN_REPAIRED_WORD_LENGTH &&
      KNOWN_WORDS.has(text);
    if (isBroken) merged.splice(-1, 1, { text, start: previous.start, end: word.end });
    else merged.push(word);
  }
  return merged;
}

function correctSpelling(word: Word): Word {
  if (KNOWN_WORDS.has(word.text)) return word;
  const text = OFTEN_MISSPELLED_WORDS.find((candidate) => distance(word.text, candidate) === 1);
  return text === undefined ? word : { ...word, text };
}

function splitWords(text: string): Word[] {
  const words = [...text.matchAll(WORD_PATTERN)].map((match) => ({
    text: normalizeName(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
  return mergeBrokenWords(words).flatMap(splitJoinedWord).map(correctSpelling);
}

function matchLongestPhrase(words: Word[]): { kind: Token['kind']; wordCount: number } {
  const texts = words.map((word) => word.text);
  for (let wordCount = texts.length; wordCount > 0; wordCount -= 1) {
    const kind = PHRASE_KINDS.get(texts.slice(0, wordCount).join(' '));
    // In "contains milk free from gluten", "free" starts the next phrase.
    const takesNextPhrase = FREE_PHRASE.test(texts.slice(wordCount - 1, wordCount + 1).join(' '));
    if (kind && !takesNextPhrase) return { kind, wordCount };
  }
  return { kind: /^\d/.test(texts[0] ?? '') ? 'number' : 'other', wordCount: 1 };
}

/** Splits label text into the vocabulary's phrases and other words, with their ranges in `text`. */
export function tokenizeLabel(text: string): Token[] {
  const words = splitWords(text);
  const tokens: Token[] = [];
  let nextIndex = 0;
  words.forEach(({ start, end }, index) => {
    if (index < nextIndex) return;
    const { kind, wordCount } = matchLongestPhrase(
      words.slice(index, index + MAX_PHRASE_WORD_COUNT),
    );
    nextIndex = index + wordCount;
    const phraseEnd = words[nextIndex - 1]?.end ?? end;
    const followingText = text.slice(phraseEnd);
    tokens.push({
      kind,
      start,
      end: phraseEnd,
      isBeforeColon: LEADING_COLON.test(followingText),
      isBeforeAmount: LEADING_AMOUNT.test(followingText),
    });
  });
  return tokens;
}
