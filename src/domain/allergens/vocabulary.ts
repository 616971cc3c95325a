import data from './terms.json';

/** What a phrase names. `ignored` phrases, such as "trigo sarraceno", mask the terms in them. */
export type TermKind = keyof typeof data.terms;
/** How a phrase changes the meaning of the terms that follow it. */
export type MarkerKind = keyof typeof data.markers;
export type PhraseKind = TermKind | MarkerKind;

function listEntries<Kind extends string>(groups: Record<Kind, string[]>): [string, Kind][] {
  const kinds = Object.keys(groups) as Kind[];
  return kinds.flatMap((kind) => groups[kind].map((phrase): [string, Kind] => [phrase, kind]));
}

function buildPhraseKinds(): Map<string, PhraseKind> {
  const termKinds = new Map(listEntries(data.terms));
  const { patterns, plants, phrases } = data.plantSubstitutes;
  for (const phrase of phrases) termKinds.set(phrase, 'ignored');
  for (const plant of plants) {
    // Oat milk is not dairy, but it is still oats.
    const kind = termKinds.get(plant) ?? 'ignored';
    for (const pattern of patterns) termKinds.set(pattern.replace('*', plant), kind);
  }
  const plurals = [...termKinds].map(([phrase, kind]) => [`${phrase}s`, kind] as const);
  return new Map<string, PhraseKind>([...plurals, ...termKinds, ...listEntries(data.markers)]);
}

export const PHRASE_KINDS = buildPhraseKinds();

const PHRASE_WORDS = [...PHRASE_KINDS.keys()].map((phrase) => phrase.split(' '));

export const KNOWN_WORDS = new Set(PHRASE_WORDS.flat());
export const MAX_PHRASE_WORD_COUNT = Math.max(...PHRASE_WORDS.map((words) => words.length));
export const OFTEN_MISSPELLED_WORDS = data.oftenMisspelled;

const SUBJECTS = ['gluten', 'glutenGrain', 'oats', 'lactose', 'dairy', 'lactase'] as const;

/** The kinds of term that are evidence. */
export type Subject = (typeof SUBJECTS)[number];

export function isSubject(kind: string | undefined): kind is Subject {
  return SUBJECTS.some((subject) => subject === kind);
}
