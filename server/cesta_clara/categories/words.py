"""Splits item names and receipt descriptions into comparable words."""

import re
import tomllib
from pathlib import Path

from cesta_clara.common.names import normalize_name

_DATA = tomllib.loads((Path(__file__).parent / "words.toml").read_text(encoding="utf-8"))
_FILLERS = frozenset(_DATA["fillers"])
_REPLACEMENTS: dict[str, str] = _DATA["replacements"]

# A size such as "500g" or "12x1l". A bare "kg" stays, since it marks weighed goods.
_SIZE = re.compile(r"\d[\d.,x]* ?(?:kg|gr?|ml|lt?|un|und)?(?![a-z])")
_WORD = re.compile(r"h2o|[a-z]+")
_MIN_PLURAL_LENGTH = 4


def _fold_word(word: str) -> str:
    word = _REPLACEMENTS.get(word, word)
    is_plural = len(word) >= _MIN_PLURAL_LENGTH and word.endswith("s") and not word.endswith("ss")
    return word[:-1] if is_plural else word


def split_words(name: str) -> tuple[str, ...]:
    """Turn "QJO.MUSS.DE BÚFALA 500G" into ("queijo", "muss", "bufala")."""
    text = _SIZE.sub(" ", normalize_name(name).replace("'", ""))
    # An initial is an abbreviation even if it is also a filler, as in "C.LEITE".
    return tuple(
        _fold_word(word)
        for index, word in enumerate(_WORD.findall(text))
        if word not in _FILLERS or (index == 0 and len(word) == 1)
    )
