"""Reads how much one sold unit contains from a receipt description."""

import re
from decimal import Decimal

from cesta_clara.common.names import normalize_name
from cesta_clara.common.stock import PackSize
from cesta_clara.common.units import MAX_QUANTITY, Unit

# "500G", "1,5 L" and "6X350ML". A number needs its unit, since descriptions are cut short.
_MEASURE = re.compile(
    r"(?<![\d,])(?<!\d\.)(?:(\d{1,2}) ?x ?)?(\d{1,4}(?:[.,]\d{1,3})?) ?(kg|gr?|ml|lt?)\b", re.ASCII
)
# "C/30", "30UN" and "12 ROLOS".
_COUNT = re.compile(
    r"\b(?:c/|com) ?(\d{1,3})\b(?![.,%]| ?(?:kg|gr?|ml|lt?|m)\b)"
    r"|(?<![\d,])(\d{1,3}) ?(?:un|und|unid|unidades|rolos|rl)\b",
    re.ASCII,
)
_DOZEN = re.compile(r"(meia |1/2 ?)?(?<![a-z])(?:dz|duzia)\b")
_UNITS = {"kg": Unit.KG, "g": Unit.G, "gr": Unit.G, "ml": Unit.ML, "l": Unit.L, "lt": Unit.L}
_THOUSANDS = re.compile(r"[1-9]\.\d{3}")


def read_pack_size(description: str) -> PackSize | None:
    """Return the printed count if there is one, and otherwise the printed weight or volume."""
    text = normalize_name(description)
    pack_size = _read_count(text) or _read_measure(text)
    return pack_size if pack_size and 0 < pack_size.quantity <= MAX_QUANTITY else None


def _read_count(text: str) -> PackSize | None:
    if match := _COUNT.search(text):
        count = Decimal(match[1] or match[2])
        return PackSize(count, Unit.UN) if count > 1 else None
    if match := _DOZEN.search(text):
        return PackSize(Decimal(6 if match[1] else 12), Unit.UN)
    return None


def _read_measure(text: str) -> PackSize | None:
    match = _MEASURE.search(text)
    if match is None:
        return None
    count, number, unit = int(match[1] or 1), match[2], _UNITS[match[3]]
    if unit in (Unit.G, Unit.ML) and _THOUSANDS.fullmatch(number):
        number = number.replace(".", "")
    return PackSize(count * Decimal(number.replace(",", ".")), unit)
