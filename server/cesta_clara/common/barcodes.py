"""Barcode rules. The app applies the same ones, and both are tested from shared vectors."""

GTIN_LENGTHS = (8, 12, 13, 14)


def normalize_barcode(digits: str) -> str:
    """Return the form that Open Food Facts uses: no leading zeros, padded to 8 or 13 digits."""
    significant_digits = digits.lstrip("0")
    return significant_digits.zfill(8 if len(significant_digits) <= 8 else 13)


def is_valid_gtin(text: str) -> bool:
    """Check that `text` is 8, 12, 13 or 14 ASCII digits with a correct check digit."""
    if len(text) not in GTIN_LENGTHS or not (text.isascii() and text.isdigit()):
        return False
    weighted_sum = sum(
        int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(reversed(text))
    )
    return weighted_sum > 0 and weighted_sum % 10 == 0


def parse_barcode(text: str) -> str:
    """Return a product barcode in normal form, or raise ValueError."""
    if not is_valid_gtin(text):
        raise ValueError("barcode must be 8, 12, 13 or 14 digits with a valid check digit")
    barcode = normalize_barcode(text)
    if len(barcode) == 13 and barcode.startswith("2"):
        raise ValueError("barcode has the in-store prefix 2 and identifies no product")
    return barcode
