import { findNegation, getClaimCertainty, hasNegationAfter } from './negation';
import { tokenizeLabel, type TextRange, type Token } from './tokens';
import { isSubject, type Subject } from './vocabulary';

export interface Mention extends TextRange {
  subject: Subject;
  certainty: 'present' | 'traces' | 'absent';
}

const CLAIM_SUBJECTS: Partial<Record<Token['kind'], Subject>> = {
  glutenFree: 'gluten',
  lactoseFree: 'lactose',
};

/** Finds what `text` says about gluten, lactose and their sources. */
export function findMentions(text: string): Mention[] {
  const tokens = tokenizeLabel(text);
  const mentions: Mention[] = [];
  // What "contém" or "pode conter" says about the terms that follow it, until the sentence ends.
  let declaredCertainty: Mention['certainty'] | null = null;

  function getTermCertainty(index: number): Mention['certainty'] {
    const negation = findNegation(tokens, index);
    if (negation !== null) return getClaimCertainty(tokens, negation);
    // Inside a declaration, a later negation is another statement that lost its punctuation.
    return declaredCertainty ?? (hasNegationAfter(tokens, index) ? 'absent' : 'present');
  }

  tokens.forEach((token, index) => {
    const { kind, start, end } = token;
    const claimSubject = CLAIM_SUBJECTS[kind];
    if (kind === 'mayContain') {
      declaredCertainty = 'traces';
    } else if (kind === 'contains') {
      declaredCertainty = 'present';
    } else if (kind === 'sentenceEnd') {
      declaredCertainty = null;
    } else if (claimSubject) {
      mentions.push({
        subject: claimSubject,
        certainty: declaredCertainty ?? getClaimCertainty(tokens, token),
        start,
        end,
      });
    } else if (isSubject(kind)) {
      mentions.push({ subject: kind, certainty: getTermCertainty(index), start, end });
    }
  });
  return mentions;
}
