"""Reads the values that a receipt prints. Each function raises ValueError on anything else."""

import re
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from cesta_clara.common.barcodes import is_valid_gtin, normalize_barcode
from cesta_clara.common.units import Unit

PORTAL_TIME_ZONE = ZoneInfo("America/Cuiaba")
IN_STORE_PREFIXES = ("2", "02", "04")
BRAZILIAN_PREFIXES = ("789", "790")
# A line total can include a discount. The two readings of "1.205" differ by a factor of 1000.
MAX_TOTAL_RATIO = 2

_NUMBER = re.compile(r"([0-9]{1,9}|[1-9][0-9]{0,2}(\.[0-9]{3}){1,2}|(?=,))(,[0-9]{1,10})?")
_DOT_DECIMAL = re.compile(r"[0-9]{0,9}\.[0-9]{1,10}")
_ISSUE_TIME = re.compile(
    r"Emiss\S+o ?: ?(\d\d)/(\d\d)/(20\d\d) (\d\d:\d\d:\d\d)(?: ?([+-]\d\d:\d\d))?", re.ASCII
)


def parse_number(text: str) -> Decimal:
    """Read a number with a decimal comma, such as "20,9" or "1.234,56"."""
    if not _NUMBER.fullmatch(text):
        raise ValueError("a quantity or an amount is not a number with a decimal comma")
    return Decimal(text.replace(".", "").replace(",", "."))


def parse_optional_number(text: str) -> Decimal | None:
    """The portal prints NaN, or nothing, for a value that the store left out."""
    return None if text in {"", "NaN"} else parse_number(text)


def parse_quantity(text: str, unit_price: Decimal | None, line_total: Decimal) -> Decimal | None:
    """Also read a decimal dot. "1.205" is 1.205 or 1205, whichever gives `line_total`."""
    if not _DOT_DECIMAL.fullmatch(text):
        return parse_optional_number(text)
    if not _NUMBER.fullmatch(text):
        return Decimal(text)
    decimal_quantity, grouped_quantity = Decimal(text), parse_number(text)
    price = unit_price or 0
    # A discount can lower a total to 0, but nothing raises it.
    if line_total <= decimal_quantity * price * MAX_TOTAL_RATIO:
        return decimal_quantity
    if line_total / MAX_TOTAL_RATIO < grouped_quantity * price < line_total * MAX_TOTAL_RATIO:
        return grouped_quantity
    raise ValueError(f"quantity {text} is ambiguous, and unit_price and line_total fit no reading")


def parse_unit(text: str, quantity: Decimal) -> Unit:
    # Stores append a digit to a unit, as in KG9.
    letters = re.sub(r"[^A-Z]", "", text.upper())
    if letters in {"K", "KG", "KGM", "KGR", "KGS", "KILO", "KL", "QUI", "QUILO"}:
        return Unit.KG
    # LT also abbreviates "lata", a can.
    if letters in {"L", "LIT", "LITRO", "LTR"} or (letters in {"LT", "LTS"} and quantity % 1 != 0):
        return Unit.L
    if letters in {"G", "GR", "GRS", "GRAMA"}:
        return Unit.G
    if letters == "ML":
        return Unit.ML
    return Unit.UN


def find_barcode(store_code: str) -> str | None:
    """Return `store_code` as a barcode if it is a manufacturer's GTIN and not the store's own."""
    if not is_valid_gtin(store_code):
        return None
    barcode = normalize_barcode(store_code)
    # One short store code in ten has a valid check digit by chance.
    if len(barcode) == 8:
        return barcode if barcode.startswith(BRAZILIAN_PREFIXES) else None
    return None if barcode.startswith(IN_STORE_PREFIXES) else barcode


def find_issue_time(text: str) -> datetime:
    match = _ISSUE_TIME.search(text)
    if match is None:
        raise ValueError("the page has no issue time")
    day, month, year, time, offset = match.groups(default="")
    issued_at = datetime.fromisoformat(f"{year}-{month}-{day}T{time}{offset}")
    return issued_at if offset else issued_at.replace(tzinfo=PORTAL_TIME_ZONE)
