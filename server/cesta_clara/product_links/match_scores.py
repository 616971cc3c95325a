"""Rates how well the words of a receipt line fit those of a product's name."""

from collections.abc import Collection
from itertools import takewhile

from rapidfuzz.distance import OSA

from cesta_clara.categories.vocabulary import BRAND_WORDS, COMPLETE_WORDS
from cesta_clara.product_links.vocabulary import (
    GENERIC_WORDS,
    UNABBREVIATED_WORDS,
    USUAL_WORDS,
    USUALLY_WHOLE_WORDS,
    VARIETY_WORDS,
    get_qualifiers,
)

MIN_ABBREVIATION_LENGTH = 2
MIN_UNAIDED_ABBREVIATION_LENGTH = 3
MIN_MISSPELLED_LENGTH = 6
# A description is cut at 20 or 24 characters, so it can lack the end of a long product name.
MIN_MATCHED_WORDS_OF_LONG_NAME = 3
PARTIAL_MATCH_PENALTY = 0.5
_NEUTRAL_FIRST_WORDS = BRAND_WORDS | GENERIC_WORDS


def _is_same_word(printed_word: str, word: str) -> bool:
    if printed_word == word:
        return True
    if printed_word in UNABBREVIATED_WORDS:
        return False
    if len(printed_word) >= MIN_ABBREVIATION_LENGTH and word.startswith(printed_word):
        return True
    # Two known words one letter apart are different products, such as "salsa" and "salsão".
    is_misspelling_possible = len(word) >= MIN_MISSPELLED_LENGTH and not (
        word in COMPLETE_WORDS and printed_word in COMPLETE_WORDS
    )
    return is_misspelling_possible and OSA.distance(printed_word, word, score_cutoff=1) <= 1


def get_head_candidates(line_words: tuple[str, ...]) -> tuple[str, ...]:
    """Return the words that can start a name: the first two, or more after generic words.

    "FILE PEITO FRANGO" is frango, but "BISC SERRA MANTEIGA" is not manteiga.
    """
    generic_count = len(list(takewhile(GENERIC_WORDS.__contains__, line_words)))
    return line_words[: max(generic_count, 1) + 1]


def score_match(line_words: tuple[str, ...], name_words: tuple[str, ...]) -> float:
    """Return 0 for different products, and more the more specifically the name fits the line."""
    head = name_words[0]
    if not any(
        head.startswith(word) or _is_same_word(word, head)
        for word in get_head_candidates(line_words)
    ):
        return 0

    unmatched_words = list(line_words)
    matched_words = []
    missing_words = []
    for word in name_words:
        printed_word = next((text for text in unmatched_words if _is_same_word(text, word)), None)
        if printed_word is None and word == head and len(name_words) > 1:
            # "L.COND." and "P.HIG." keep one letter of the first word.
            printed_word = head[0] if line_words[0] == head[0] else None
        if printed_word is None:
            missing_words.append(word)
        else:
            unmatched_words.remove(printed_word)
            matched_words.append(printed_word)

    if max(map(len, matched_words), default=0) < MIN_UNAIDED_ABBREVIATION_LENGTH:
        return 0
    if line_words[0] in unmatched_words and line_words[0] not in _NEUTRAL_FIRST_WORDS:
        return 0
    if _has_unmatched_qualifier(head, missing_words, unmatched_words):
        return 0
    if not missing_words:
        return len(matched_words)
    is_cut_short = len(matched_words) >= MIN_MATCHED_WORDS_OF_LONG_NAME and not unmatched_words
    is_partial_match = is_cut_short or _is_usual_variety(head, missing_words, unmatched_words)
    return len(matched_words) - PARTIAL_MATCH_PENALTY if is_partial_match else 0


def _is_usual_variety(head: str, missing_words: list[str], extra_words: list[str]) -> bool:
    """Check that "ARROZ T1" can be "arroz branco": the line names no other variety."""
    if "integral" in missing_words and head not in USUALLY_WHOLE_WORDS:
        return False
    return USUAL_WORDS.issuperset(missing_words) and not _abbreviates_any(
        extra_words, VARIETY_WORDS
    )


def _abbreviates_any(printed_words: list[str], words: Collection[str]) -> bool:
    return any(
        word.startswith(printed_word)
        for printed_word in printed_words
        if len(printed_word) >= MIN_ABBREVIATION_LENGTH
        for word in words
    )


def _has_unmatched_qualifier(head: str, missing_words: list[str], extra_words: list[str]) -> bool:
    """Check for a word such as "condensado" in "leite condensado" that only one side has."""
    qualifiers = get_qualifiers(head)
    return _abbreviates_any(extra_words, qualifiers) or any(
        word in qualifiers for word in missing_words
    )
