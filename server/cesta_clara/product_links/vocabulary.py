"""Loads `words.toml`, which explains each list."""

import re
import tomllib
from pathlib import Path

_DATA = tomllib.loads((Path(__file__).parent / "words.toml").read_text(encoding="utf-8"))
_QUALIFIERS: dict[str, list[str]] = _DATA["qualifiers"]

PACKAGING_WORDS = frozenset(_DATA["packaging"])
GENERIC_WORDS = frozenset(_DATA["generic"])
UNABBREVIATED_WORDS = frozenset(_DATA["unabbreviated"])
USUAL_WORDS = frozenset(_DATA["usual"])
VARIETY_WORDS = frozenset(_DATA["varieties"])
USUALLY_WHOLE_WORDS = frozenset(_DATA["usually_whole"])
SYNONYMS = [(re.compile(rf"\b(?:{key})\b"), text) for key, text in _DATA["synonyms"].items()]


def get_qualifiers(head: str) -> list[str]:
    """Return the words that make another product of a name whose first word is `head`."""
    return [*_QUALIFIERS["any"], *_QUALIFIERS.get(head, ())]
