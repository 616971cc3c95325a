"""Name rules. The app applies the same ones, and both are tested from shared vectors."""

import re
import unicodedata

MAX_ITEM_NAME_LENGTH = 120
MAX_STORE_NAME_LENGTH = 60

_INVISIBLE_CHARACTERS = re.compile(r"[\u00ad\u200b\u200e\u200f\u2060\ufeff]")
_WHITESPACE_AND_CONTROLS = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")
_COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")


def clean_name(text: str) -> str:
    """Return the name to store and show: one line, single spaces, no invisible characters."""
    return _WHITESPACE_AND_CONTROLS.sub(" ", _INVISIBLE_CHARACTERS.sub("", text)).strip()


def normalize_name(name: str) -> str:
    """Return the key that names are compared by, which ignores case, accents and spacing.

    Compatibility decomposition can make the key longer than `name`.
    """
    return clean_name(_COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", name).lower()))
