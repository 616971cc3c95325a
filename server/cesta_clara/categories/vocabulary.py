"""Loads `terms/`, which has one file for each category with these lists:

- `tags`: Open Food Facts categories.
- `products`: what the product is, as a word, a phrase or a brand that stands for one product.
- `ambiguous`: abbreviations that usually mean this category, unless a brand says otherwise.
- `decisive`: words that settle the category wherever they appear.
- `brands`: brands and varieties, which count when the product is unknown or ambiguous.
"""

import tomllib
from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from cesta_clara.categories.category import Category
from cesta_clara.categories.words import split_words

_TERMS_DIRECTORY = Path(__file__).parent / "terms"


class TermKind(StrEnum):
    PRODUCT = "products"
    AMBIGUOUS = "ambiguous"
    DECISIVE = "decisive"
    BRAND = "brands"


@dataclass(frozen=True, slots=True)
class Term:
    category: Category
    kind: TermKind
    words: tuple[str, ...]


_LISTS_BY_CATEGORY: dict[Category, dict[str, list[str]]] = {
    category: tomllib.loads((_TERMS_DIRECTORY / f"{category}.toml").read_text(encoding="utf-8"))
    for category in Category
}

TAGS_BY_CATEGORY = {
    category: frozenset(lists.get("tags", ())) for category, lists in _LISTS_BY_CATEGORY.items()
}

TERMS = [
    Term(category, kind, split_words(text))
    for category, lists in _LISTS_BY_CATEGORY.items()
    for kind in TermKind
    for text in lists.get(kind, ())
]

# Complete words, which are never read as the start of a longer one: "sal" is not "salame".
COMPLETE_WORDS = frozenset(
    term.words[0] for term in TERMS if len(term.words) == 1 and term.kind != TermKind.AMBIGUOUS
)
BRAND_WORDS = frozenset(term.words[0] for term in TERMS if term.kind == TermKind.BRAND)


def _index_by_prefix() -> dict[str, list[Term]]:
    index = defaultdict(list)
    for term in TERMS:
        first_word = term.words[0]
        for length in range(1, len(first_word) + 1):
            index[first_word[:length]].append(term)
    return dict(index)


# The terms whose first word starts with the key.
TERMS_BY_PREFIX = _index_by_prefix()
