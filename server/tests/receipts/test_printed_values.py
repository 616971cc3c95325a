from decimal import Decimal

import pytest

from cesta_clara.receipts.printed_values import (
    find_barcode,
    find_issue_time,
    parse_number,
    parse_quantity,
    parse_unit,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1", "1"),
        ("20,9", "20.9"),
        ("0,354", "0.354"),
        ("1.234,56", "1234.56"),
        ("1234,5", "1234.5"),
    ],
)
def test_number_has_a_decimal_comma(text, expected):
    assert parse_number(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["", "NaN", "-1,00", "0.354", "5.49", "1e5"])
def test_other_number_format_is_refused(text):
    with pytest.raises(ValueError, match="decimal comma"):
        parse_number(text)


@pytest.mark.parametrize(
    ("text", "unit_price", "line_total", "expected"),
    [
        ("0.278", "46.9", "13.04", "0.278"),
        ("2.0000", "3.5", "7", "2"),
        ("1.205", "7.99", "9.63", "1.205"),
        ("1.205", "7.99", "8.67", "1.205"),
        ("1.205", "0.04", "48.20", "1205"),
    ],
)
def test_quantity_with_a_dot_agrees_with_the_line_total(text, unit_price, line_total, expected):
    assert parse_quantity(text, Decimal(unit_price), Decimal(line_total)) == Decimal(expected)


@pytest.mark.parametrize("line_total", ["2.50", "0"])
def test_quantity_with_a_dot_is_read_on_a_heavily_discounted_line(line_total):
    assert parse_quantity("1.000", Decimal(5), Decimal(line_total)) == 1


@pytest.mark.parametrize("unit_price", [None, Decimal("0.5")])
def test_ambiguous_quantity_is_refused_when_no_reading_gives_the_line_total(unit_price):
    with pytest.raises(ValueError, match="ambiguous"):
        parse_quantity("1.205", unit_price, Decimal("9.63"))


@pytest.mark.parametrize(
    ("text", "quantity", "expected"),
    [
        ("KG9", "1", "kg"),
        ("kg", "0.5", "kg"),
        ("KL", "0.5", "kg"),
        ("QUI", "0.5", "kg"),
        ("LIT", "2", "l"),
        ("LTS", "1.5", "l"),
        ("LTS", "6", "un"),
        ("UND9", "1", "un"),
        ("BDJ6", "1", "un"),
        ("LT", "6", "un"),
        ("LT", "1.5", "l"),
    ],
)
def test_unit_is_normalized(text, quantity, expected):
    assert parse_unit(text, Decimal(quantity)) == expected


@pytest.mark.parametrize(
    ("store_code", "expected"),
    [
        ("7890000010078", "7890000010078"),
        ("07890000010078", "7890000010078"),
        ("078000003864", "0078000003864"),
        ("78912342", "78912342"),
    ],
)
def test_gtin_is_a_barcode(store_code, expected):
    assert find_barcode(store_code) == expected


@pytest.mark.parametrize(
    "store_code",
    [
        pytest.param("AR068060", id="letters"),
        pytest.param("7890000010079", id="wrong check digit"),
        pytest.param("2000000000015", id="prefix 2"),
        pytest.param("0200000000011", id="prefix 02"),
        pytest.param("400000000015", id="prefix 04 as UPC-A"),
        pytest.param("12345670", id="8 digits without a Brazilian prefix"),
        pytest.param("0000012345670", id="a short code padded with zeros"),
    ],
)
def test_store_code_is_not_a_barcode(store_code):
    assert find_barcode(store_code) is None


@pytest.mark.parametrize(("printed_offset", "expected"), [("", "-04:00"), ("-03:00", "-03:00")])
def test_issue_time_is_in_cuiaba_unless_an_offset_is_printed(printed_offset, expected):
    text = f"EMISSÃO NORMAL Emissão: 02/09/2026 23:30:15{printed_offset} - Via Consumidor"

    assert find_issue_time(text).isoformat() == f"2026-09-02T23:30:15{expected}"
