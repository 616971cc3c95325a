"""Checks the server's rules against the vectors that the app's tests also read."""

import json
from decimal import Decimal
from pathlib import Path

import pytest

from cesta_clara.common.barcodes import parse_barcode
from cesta_clara.common.money import calculate_line_total, calculate_unit_price
from cesta_clara.common.names import normalize_name
from cesta_clara.common.units import Unit, convert_quantity

VECTORS = json.loads((Path(__file__).parents[3] / "test" / "vectors.json").read_bytes())


def parse_optional_decimal(text):
    return None if text is None else Decimal(text)


@pytest.mark.parametrize("vector", [vector for vector in VECTORS["barcodes"] if vector["expected"]])
def test_parse_barcode_returns_normal_form(vector):
    assert parse_barcode(vector["text"]) == vector["expected"]


@pytest.mark.parametrize(
    "vector", [vector for vector in VECTORS["barcodes"] if not vector["expected"]]
)
def test_parse_barcode_rejects_code_that_identifies_no_product(vector):
    with pytest.raises(ValueError, match="barcode"):
        parse_barcode(vector["text"])


@pytest.mark.parametrize("vector", VECTORS["names"])
def test_normalize_name(vector):
    assert normalize_name(vector["name"]) == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["conversions"])
def test_convert_quantity(vector):
    quantity = convert_quantity(
        Decimal(vector["quantity"]), Unit(vector["unit"]), Unit(vector["targetUnit"])
    )

    assert quantity == parse_optional_decimal(vector["expected"])


@pytest.mark.parametrize("vector", VECTORS["lineTotals"])
def test_calculate_line_total(vector):
    line_total = calculate_line_total(
        Decimal(vector["quantity"]),
        Unit(vector["unit"]),
        parse_optional_decimal(vector["pricePaid"]),
        parse_optional_decimal(vector["lineTotal"]),
    )

    assert line_total == parse_optional_decimal(vector["expected"])


@pytest.mark.parametrize("vector", VECTORS["unitPrices"])
def test_calculate_unit_price(vector):
    unit_price = calculate_unit_price(
        Decimal(vector["lineTotal"]), Decimal(vector["quantity"]), Unit(vector["unit"])
    )

    assert unit_price == Decimal(vector["expected"])
