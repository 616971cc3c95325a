import type { Allergen, AllergenStatus } from '../product';
import { findMentions, type Mention } from './mentions';
import type { Subject } from './vocabulary';

/** Each text is read on its own. Tags are given without their language prefix. */
export interface LabelTexts {
  names: string[];
  categories: string[];
  ingredients: string[];
  allergens: string[];
  traces: string[];
  labels: string[];
}

function findTraceMentions(text: string): Mention[] {
  return findMentions(text).map((mention) =>
    mention.certainty === 'present' ? { ...mention, certainty: 'traces' } : mention,
  );
}

function hasMention(
  mentions: Mention[],
  certainty: Mention['certainty'],
  ...subjects: Subject[]
): boolean {
  return mentions.some(
    (mention) => mention.certainty === certainty && subjects.includes(mention.subject),
  );
}

function detectGluten(mentions: Mention[]): AllergenStatus {
  const hasClaim = hasMention(mentions, 'absent', 'gluten');
  const sources: Subject[] = hasClaim
    ? ['gluten', 'glutenGrain']
    : ['gluten', 'glutenGrain', 'oats'];
  if (hasMention(mentions, 'present', ...sources)) {
    return { presence: 'yes', note: hasClaim ? 'conflict' : null };
  }
  if (hasMention(mentions, 'traces', ...sources)) {
    return { presence: 'yes', note: hasClaim ? 'conflict' : 'traces' };
  }
  return { presence: hasClaim ? 'no' : 'unknown', note: null };
}

function detectLactose(mentions: Mention[], identityMentions: Mention[]): AllergenStatus {
  const hasClaim = hasMention(mentions, 'absent', 'lactose');
  // Crowd-entered labels call ordinary milk lactose-free, so a label alone does not clear dairy.
  const isClaimConfirmed =
    hasMention(identityMentions, 'absent', 'lactose') ||
    (hasClaim && hasMention(mentions, 'present', 'lactase'));
  const isDairy = hasMention(mentions, 'present', 'dairy');

  if (hasMention(mentions, 'present', 'lactose') || (isDairy && !isClaimConfirmed)) {
    return { presence: 'yes', note: hasClaim ? 'conflict' : null };
  }
  if (hasMention(mentions, 'traces', 'lactose')) {
    return { presence: 'yes', note: hasClaim ? 'conflict' : 'traces' };
  }
  if (isDairy) return { presence: 'no', note: 'lactoseFreeDairy' };
  if (hasMention(mentions, 'traces', 'dairy')) return { presence: 'yes', note: 'traces' };
  return { presence: hasClaim ? 'no' : 'unknown', note: null };
}

/** Weighs all of a record's evidence. Any positive evidence wins, since a missed warning is worst. */
export function detectAllergens(texts: LabelTexts): Record<Allergen, AllergenStatus> {
  const identityMentions = [...texts.names, ...texts.categories].flatMap(findMentions);
  const mentions = [
    ...identityMentions,
    ...[...texts.ingredients, ...texts.allergens, ...texts.labels].flatMap(findMentions),
    ...texts.traces.flatMap(findTraceMentions),
  ];
  return { gluten: detectGluten(mentions), lactose: detectLactose(mentions, identityMentions) };
}
