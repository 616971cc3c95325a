import { hasNegationAfter, hasNegationBefore } from './negation';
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

  tokens.forEach(({ kind, start, end }, index) => {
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
        certainty: declaredCertainty ?? 'absent',
        start,
        end,
      });
    } else if (isSubject(kind)) {
      // Inside a declaration, a later negation is another statement that lost its punctuation.
      const isAbsent =
        hasNegationBefore(tokens, index) ||
        (declaredCertainty === null && hasNegationAfter(tokens, index));
      const certainty = isAbsent ? 'absent' : (declaredCertainty ?? 'present');
      mentions.push({ subject: kind, certainty, start, end });
    }
  });
  return mentions;
}
