/** A negation that reaches too far hides a warning, so every doubtful case is not a negation. */
import type { Token } from './tokens';
import { isSubject } from './vocabulary';

type TokenKind = Token['kind'];

const NEGATIONS: TokenKind[] = ['negatedStatement', 'without', 'no', 'zero', 'zeroAmount'];
const PUNCTUATION: TokenKind[] = ['sentenceEnd', 'comma', 'bracket'];

function hasKind(token: Token | undefined, ...kinds: TokenKind[]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

function isSubstance(token: Token | undefined): boolean {
  return hasKind(token, 'gluten', 'lactose');
}

function isStatementEnd(token: Token | undefined): boolean {
  return token === undefined || hasKind(token, ...PUNCTUATION);
}

/** A field such as "Glúten: contém" takes its value from what follows it. */
function isFieldName(tokens: Token[], index: number): boolean {
  const next = tokens[index + 1];
  return (
    tokens[index]?.isBeforeColon === true ||
    hasKind(next, 'yes') ||
    (hasKind(next, 'contains') && isStatementEnd(tokens[index + 2]))
  );
}

/** In "Lactose: não" or "Gorduras trans: 0", the negation is the value of the field before it. */
function isFieldValue(tokens: Token[], index: number): boolean {
  const field = tokens[index - 1];
  return (
    field?.isBeforeColon === true &&
    (isSubject(field.kind) || hasKind(tokens[index], 'no', 'zeroAmount'))
  );
}

/**
 * Returns the negation that governs the term at `index`, directly or through a list.
 *
 * "Leite sem lactose e aveia" has oats, so "e" carries a negation only to gluten and lactose
 * themselves. A comma does so only after a statement such as "não contém". "No" is also Portuguese
 * for "in the". A term with an amount is a row of a nutrition table, which neither a zero nor a
 * comma before it negates.
 */
export function findNegation(tokens: Token[], index: number): Token | null {
  const previous = tokens[index - 1];
  if (previous === undefined || isFieldName(tokens, index)) return null;

  if (hasKind(previous, ...NEGATIONS)) {
    if (isFieldValue(tokens, index - 1)) return null;
    if (hasKind(previous, 'negatedStatement', 'without')) return previous;
    const isTableRow = previous.kind === 'zeroAmount' && tokens[index]?.isBeforeAmount;
    return isSubstance(tokens[index]) && !isTableRow ? previous : null;
  }

  const continuesList =
    previous.kind === 'or' || (isSubstance(tokens[index]) && hasKind(previous, 'and', 'comma'));
  if (!continuesList || !isSubject(tokens[index - 2]?.kind)) return null;
  const negation = findNegation(tokens, index - 2);
  if (previous.kind !== 'comma') return negation;
  return negation?.kind === 'negatedStatement' && !tokens[index]?.isBeforeAmount ? negation : null;
}

/** Reads what leads up to `claim`, as "não é um produto" does to "sem glúten". */
export function getClaimCertainty(tokens: Token[], claim: Token): 'absent' | 'traces' | 'present' {
  const previous = tokens
    .slice(0, tokens.indexOf(claim))
    .filter(({ kind }) => kind !== 'filler')
    .at(-1);
  if (hasKind(previous, 'denial')) return 'present';
  return hasKind(previous, 'doubt') ? 'traces' : 'absent';
}

/** Reads "Lactose Zero 1L" and "Glúten: não contém", but not "lactose zero açúcar". */
export function hasNegationAfter(tokens: Token[], index: number): boolean {
  const [term, negation, next] = tokens.slice(index, index + 3);
  if (!isSubstance(term)) return false;
  if (term?.isBeforeColon && hasKind(negation, ...NEGATIONS)) {
    return isStatementEnd(next) || isFieldName(tokens, index + 2);
  }
  if (!hasKind(negation, 'zero') || hasKind(tokens[index - 1], 'with')) return false;
  // A flavour can follow. Only lactose allows it, since dairy needs a confirmed claim anyway.
  const isBeforeFlavour = hasKind(term, 'lactose') && hasKind(next, 'other', 'filler', 'with');
  return isStatementEnd(next) || hasKind(next, 'number') || isBeforeFlavour;
}
