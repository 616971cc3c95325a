import { tokenizeLabel, type TextRange, type Token } from './tokens';

const SUBJECTS = ['gluten', 'glutenGrain', 'oats', 'lactose', 'dairy', 'lactase'] as const;

export type Subject = (typeof SUBJECTS)[number];

export interface Mention extends TextRange {
  subject: Subject;
  certainty: 'present' | 'traces' | 'absent';
}

type TokenKind = Token['kind'];

const CLAIM_SUBJECTS: Partial<Record<TokenKind, Subject>> = {
  glutenFree: 'gluten',
  lactoseFree: 'lactose',
};

function isSubject(kind: TokenKind | undefined): kind is Subject {
  return SUBJECTS.some((subject) => subject === kind);
}

function isSubstance(kind: TokenKind | undefined): boolean {
  return kind === 'gluten' || kind === 'lactose';
}

/**
 * Returns the negation that governs the term at `index`, directly or through a list.
 *
 * A negation that reaches too far hides a warning, so its reach is narrow. "Leite sem lactose e
 * aveia" has oats, so "e" carries a negation only to gluten and lactose themselves. A comma does
 * so only after a statement such as "não contém". "No" is also Portuguese for "in the".
 */
function findNegation(kinds: TokenKind[], index: number): TokenKind | null {
  const previous = kinds[index - 1];
  if (previous === 'negatedStatement' || previous === 'without') return previous;
  if (previous === 'zero') return isSubstance(kinds[index]) ? previous : null;

  const continuesList =
    previous === 'or' ||
    (isSubstance(kinds[index]) && (previous === 'and' || previous === 'comma'));
  if (!continuesList || !isSubject(kinds[index - 2])) return null;
  const negation = findNegation(kinds, index - 2);
  return previous === 'comma' && negation !== 'negatedStatement' ? null : negation;
}

/** Finds what `text` says about gluten, lactose and their sources. */
export function findMentions(text: string): Mention[] {
  const tokens = tokenizeLabel(text);
  const kinds = tokens.map((token) => token.kind);
  const mentions: Mention[] = [];
  let clauseCertainty: Mention['certainty'] = 'present';

  tokens.forEach(({ kind, start, end }, index) => {
    const claimSubject = CLAIM_SUBJECTS[kind];
    if (kind === 'mayContain') {
      clauseCertainty = 'traces';
    } else if (kind === 'contains' || kind === 'sentenceEnd') {
      clauseCertainty = 'present';
    } else if (claimSubject) {
      // "CONTÉM LACTOSE ZERO AÇÚCAR" is two statements that lost their punctuation.
      const certainty = kinds[index - 1] === 'contains' ? 'present' : 'absent';
      mentions.push({ subject: claimSubject, certainty, start, end });
    } else if (isSubject(kind)) {
      const certainty = findNegation(kinds, index) ? 'absent' : clauseCertainty;
      mentions.push({ subject: kind, certainty, start, end });
    }
  });
  return mentions;
}
