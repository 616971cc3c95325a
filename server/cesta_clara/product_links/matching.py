"""Suggests which of the shopper's products each receipt line is.

The shopper can accept all suggestions at once, so a wrong one costs more than a missing one.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from cesta_clara.categories.category import Category
from cesta_clara.categories.classifier import assign_category
from cesta_clara.categories.words import split_words
from cesta_clara.common.stock import PackSize
from cesta_clara.common.units import convert_quantity
from cesta_clara.product_links.match_scores import get_head_candidates, score_match
from cesta_clara.product_links.pack_sizes import read_pack_size
from cesta_clara.product_links.vocabulary import PACKAGING_WORDS, SYNONYMS


@dataclass(frozen=True, slots=True)
class _Name:
    words: tuple[str, ...]
    category: Category
    size: PackSize | None


def find_best_names(
    descriptions: Sequence[str], candidate_names: Sequence[str]
) -> list[int | None]:
    """Return the best name's index, or None, for each description. Ties go to the earliest."""
    candidates = [_parse_name(name) for name in candidate_names]
    indexes_by_key = defaultdict(list)
    for index, candidate in enumerate(candidates):
        if candidate.words:
            indexes_by_key[candidate.category, candidate.words[0][0]].append(index)

    def find_match(description: str) -> int | None:
        line = _parse_name(description)
        keys = {
            (category, word[0])
            for word in get_head_candidates(line.words)
            for category in (line.category, Category.OTHER)
        }
        indexes = sorted(index for key in keys for index in indexes_by_key.get(key, ()))
        scores = {
            index: score_match(line.words, candidates[index].words)
            for index in indexes
            if not _have_different_sizes(line, candidates[index])
        }
        best_index = max(scores, key=scores.__getitem__, default=None)
        if best_index is None or scores[best_index] == 0:
            return None
        return best_index

    matches = {description: find_match(description) for description in set(descriptions)}
    return [matches[description] for description in descriptions]


def _parse_name(name: str) -> _Name:
    text = " ".join(word for word in split_words(name) if word not in PACKAGING_WORDS)
    for pattern, synonym in SYNONYMS:
        text = pattern.sub(synonym, text)
    words = text.split()
    # A single letter is an abbreviation only at the start, as in "L.COND.".
    significant_words = (*words[:1], *(word for word in words[1:] if len(word) > 1))
    return _Name(significant_words, assign_category(name), read_pack_size(name))


def _have_different_sizes(line: _Name, candidate: _Name) -> bool:
    if line.size is None or candidate.size is None:
        return False
    quantity = convert_quantity(line.size.quantity, line.size.unit, candidate.size.unit)
    return quantity is not None and quantity != candidate.size.quantity
