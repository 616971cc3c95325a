"""Finds the vocabulary's terms in a name, and rates how well each one fits."""

from collections.abc import Iterator

from cesta_clara.categories.vocabulary import COMPLETE_WORDS, TERMS_BY_PREFIX, Term, TermKind

EXACT_WEIGHTS = {
    TermKind.DECISIVE: 20.0,
    TermKind.PRODUCT: 10.0,
    TermKind.AMBIGUOUS: 7.0,
    TermKind.BRAND: 6.0,
}
# "Leite de coco" must outweigh "leite", even when abbreviated or with a brand in between.
PHRASE_WORD_BONUS = 3.5
INEXACT_WORD_PENALTY = 1.0
LONG_PREFIX_FACTOR = 0.85
SHORT_PREFIX_FACTOR = 0.55
JOINED_WORD_FACTOR = 0.6
SHORT_PREFIX_LENGTH = 3
LONG_PREFIX_LENGTH = 4


def match_terms(words: tuple[str, ...]) -> Iterator[tuple[Term, float]]:
    """Yield each term that starts at the first of `words`, with its weight."""
    first_word = words[0]
    for term in TERMS_BY_PREFIX.get(first_word, ()):
        weight = _rate_word(first_word, term) if len(term.words) == 1 else _rate_phrase(words, term)
        if weight > 0:
            yield term, weight
    if first_word not in TERMS_BY_PREFIX:
        yield from _match_joined_word(first_word)


def _rate_word(word: str, term: Term) -> float:
    weight = EXACT_WEIGHTS[term.kind]
    if word == term.words[0]:
        return weight
    if word in COMPLETE_WORDS or term.kind in (TermKind.AMBIGUOUS, TermKind.DECISIVE):
        return 0
    if len(word) >= LONG_PREFIX_LENGTH:
        return weight * LONG_PREFIX_FACTOR
    is_short_prefix = len(word) == SHORT_PREFIX_LENGTH and term.kind == TermKind.PRODUCT
    return weight * SHORT_PREFIX_FACTOR if is_short_prefix else 0


def _rate_phrase(words: tuple[str, ...], term: Term) -> float:
    is_head_exact = words[0] == term.words[0]
    # Only a product's words can be apart, as in "BATATA ELMA PALHA".
    allows_gap = term.kind == TermKind.PRODUCT and (is_head_exact or words[0] in COMPLETE_WORDS)
    penalty_count = int(not is_head_exact)
    index = 0
    for term_word in term.words[1:]:
        next_index = _find_phrase_word(words, term_word, index + 1, allows_gap=allows_gap)
        if next_index is None:
            return 0
        penalty_count += (next_index > index + 1) + (words[next_index] != term_word)
        index = next_index
    if not is_head_exact and max(len(words[0]), len(words[index])) < SHORT_PREFIX_LENGTH:
        return 0
    bonus = PHRASE_WORD_BONUS * (len(term.words) - 1) if term.kind != TermKind.BRAND else 0
    return EXACT_WEIGHTS[term.kind] + bonus - INEXACT_WORD_PENALTY * penalty_count


def _find_phrase_word(
    words: tuple[str, ...], term_word: str, start_index: int, *, allows_gap: bool
) -> int | None:
    end_index = len(words) if allows_gap else start_index + 1
    for index, word in enumerate(words[start_index:end_index], start_index):
        min_length = 2 if index == start_index else SHORT_PREFIX_LENGTH
        if word == term_word or (len(word) >= min_length and term_word.startswith(word)):
            return index
    return None


def _match_joined_word(word: str) -> Iterator[tuple[Term, float]]:
    """Read an unknown word such as "detergype" by the longest known word that it starts with."""
    for length in range(len(word) - 1, LONG_PREFIX_LENGTH - 1, -1):
        if word[:length] in COMPLETE_WORDS:
            for term, weight in match_terms((word[:length], word[length:])):
                yield term, weight * JOINED_WORD_FACTOR
            return
