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
# "C/30", "30UN", "12 ROLOS" and "6X350ML".
_COUNT = re.compile(
    r"\b(?:c/|com) ?(\d{1,3})\b(?![.,%]| ?(?:kg|gr?|ml|lt?|m)\b)"
    r"|(?<![\d,])(\d{1,3}) ?(?:un|und|unid|unidades|rolos|rl)\b"
    r"|(?<![\d,])(\d{1,2}) ?x ?[\d.,]+ ?(?:kg|gr?|ml|lt?)\b",
    re.ASCII,
)
_DOZEN = re.compile(r"(meia |1/2 ?)?(?<![a-z])(?:dz|duzia)\b")
_UNITS = {"kg": Unit.KG, "g": Unit.G, "gr": Unit.G, "ml": Unit.ML, "l": Unit.L, "lt": Unit.L}
_THOUSANDS = re.compile(r"[1-9]\.\d{3}")


def read_pack_size(description: str) -> PackSize | None:
    """Return the printed count if there is one, and otherwise the printed weight or volume."""
    return _require_valid(_read_count(normalize_name(description))) or read_contents(description)


def read_contents(description: str) -> PackSize | None:
    """Return the weight or volume of the whole pack: 2100 ml for "6X350ML"."""
    return _require_valid(_read_measure(normalize_name(description)))


def _require_valid(pack_size: PackSize | None) -> PackSize | None:
    return pack_size if pack_size and 0 < pack_size.quantity <= MAX_QUANTITY else None


def _read_count(text: str) -> PackSize | None:
    if match := _COUNT.search(text):
        count = Decimal(match[1] or match[2] or match[3])
        return PackSize(count, Unit.UN) if count > 1 else None
    if match := _DOZEN.search(text):
        return PackSize(Decimal(6 if match[1] else 12), Unit.UN)
    return None


def _read_measure(text: str) -> PackSize | None:
    match = _MEASURE.search(text)
    if match is None:
        return None
    number, unit = match[2], _UNITS[match[3]]
    # In "350ML C/12" the size is that of one can. In "OVOS C/12 600G" it is the whole pack's.
    count_after = _read_count(text[match.end() :]) if unit in (Unit.ML, Unit.L) else None
    count = count_after.quantity if count_after else int(match[1] or 1)
    if unit in (Unit.G, Unit.ML) and _THOUSANDS.fullmatch(number):
        number = number.replace(".", "")
    return PackSize(count * Decimal(number.replace(",", ".")), unit)
