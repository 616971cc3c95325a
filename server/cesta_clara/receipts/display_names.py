"""Receipts print the issuer in capitals, often without accents. This is how shoppers see it."""

import json
import re
from importlib import resources

from cesta_clara.common.names import normalize_name

# Words whose spelling is not plain title case: accented words, acronyms and connectives.
_SPELLINGS: list[str] = json.loads(
    resources.files(__package__).joinpath("name_spellings.json").read_text(encoding="utf-8")
)
_SPELLING_BY_KEY = {normalize_name(word): word for word in _SPELLINGS}
_WORD = re.compile(r"[^\W_]+")
_VOWEL = re.compile(r"[aeiouy]")


def format_printed_name(name: str) -> str:
    """Change only case and accents, so that the normalized name stays the same."""
    if not name.isupper():
        return name
    return _WORD.sub(_format_word, name)


def _format_word(match: re.Match[str]) -> str:
    word, key = match.group(), normalize_name(match.group())
    before, after = match.string[: match.start()], match.string[match.end() :]
    if before.endswith("'") and key == "s":
        return key
    is_initial = len(word) == 1 and (after.startswith(".") or before.endswith((".", "/")))
    if is_initial:
        return word
    if spelling := _SPELLING_BY_KEY.get(key):
        return spelling if before else spelling[0].upper() + spelling[1:]
    is_acronym = not _VOWEL.search(key) or not word.isalpha()
    return word if is_acronym else word.capitalize()
