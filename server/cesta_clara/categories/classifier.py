"""Assigns a category to a list item or a purchase item."""

from collections import defaultdict
from collections.abc import Collection
from functools import lru_cache

from cesta_clara.categories.category import Category
from cesta_clara.categories.matching import match_terms
from cesta_clara.categories.vocabulary import TAGS_BY_CATEGORY, TermKind
from cesta_clara.categories.words import split_words

# A product has its parents' tags too: milk is also a beverage, and canned peas are vegetables.
_TAG_PRIORITY = (
    Category.PET,
    Category.CLEANING,
    Category.PERSONAL_CARE,
    Category.FROZEN,
    Category.DAIRY,
    Category.BAKERY,
    Category.SNACKS,
    Category.PANTRY,
    Category.BEVERAGES,
    Category.MEAT,
    Category.PRODUCE,
)

# Portuguese names the product first. What follows is a flavour or a kind: "SUCO DE LARANJA".
MODIFIER_FACTOR = 0.45
POSITION_FACTOR = 0.95
HEAD_WEIGHT = 7
AGREEMENT_FACTOR = 0.35
# Fresh produce has no brand: "BATATA ELMA CHIPS" is a snack.
BRANDED_PRODUCE_FACTOR = 0.5
MIN_BRAND_WEIGHT = 6
NAME_CACHE_SIZE = 20_000


def assign_category(name: str, category_tags: Collection[str] = ()) -> Category:
    """Use Open Food Facts' `category_tags` if any is known, and otherwise `name`."""
    if category_tags:
        for category in _TAG_PRIORITY:
            if not TAGS_BY_CATEGORY[category].isdisjoint(category_tags):
                return category
    return _classify_name(name)


# Every read of a list classifies its names again.
@lru_cache(maxsize=NAME_CACHE_SIZE)
def _classify_name(name: str) -> Category:
    scores = _score_categories(split_words(name))
    return max(scores, key=scores.__getitem__, default=Category.OTHER)


def _score_categories(words: tuple[str, ...]) -> dict[Category, float]:
    product_weights, brand_weights = _collect_evidence(words)
    is_branded = max(brand_weights.values(), default=0) >= MIN_BRAND_WEIGHT
    if is_branded and Category.PRODUCE not in brand_weights and Category.PRODUCE in product_weights:
        product_weights[Category.PRODUCE] *= BRANDED_PRODUCE_FACTOR

    scores = {}
    for category in {**product_weights, **brand_weights}:
        weaker, stronger = sorted((product_weights[category], brand_weights[category]))
        scores[category] = stronger + AGREEMENT_FACTOR * weaker
    return scores


def _collect_evidence(
    words: tuple[str, ...],
) -> tuple[defaultdict[Category, float], defaultdict[Category, float]]:
    """Return each category's best product weight and best brand weight."""
    product_weights = defaultdict[Category, float](float)
    brand_weights = defaultdict[Category, float](float)
    has_head = False
    for index in range(len(words)):
        factor = POSITION_FACTOR**index * (MODIFIER_FACTOR if has_head else 1)
        for term, weight in match_terms(words[index:]):
            if term.kind == TermKind.BRAND:
                brand_weights[term.category] = max(brand_weights[term.category], weight)
                continue
            positioned_weight = weight if term.kind == TermKind.DECISIVE else weight * factor
            product_weights[term.category] = max(product_weights[term.category], positioned_weight)
            has_head = has_head or weight >= HEAD_WEIGHT
    return product_weights, brand_weights
