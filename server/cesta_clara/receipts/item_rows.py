"""Reads one row of a receipt's item table. Its description and line total are essential."""

from decimal import ROUND_HALF_UP, Decimal

from bs4 import Tag

from cesta_clara.common.money import calculate_unit_price, round_to_cents
from cesta_clara.common.names import MAX_ITEM_NAME_LENGTH
from cesta_clara.common.units import QUANTITY_STEP, Unit, get_pricing_quantity, get_pricing_unit
from cesta_clara.receipts.page_text import get_text, remove_label, shorten_text
from cesta_clara.receipts.parsed_receipt import ParsedItem
from cesta_clara.receipts.printed_values import (
    find_barcode,
    parse_number,
    parse_optional_number,
    parse_quantity,
    parse_unit,
)

MAX_STORE_CODE_LENGTH = 60
MIN_SUBUNIT_QUANTITY = 10


def read_item(row: Tag) -> ParsedItem:
    span_by_class = {
        class_name: span
        for span in reversed(row.find_all("span"))
        for class_name in span.get_attribute_list("class")
    }

    def read_span(class_name: str) -> str:
        return get_text(span_by_class.get(class_name), f"span.{class_name}")

    description = shorten_text(read_span("txtTit"), MAX_ITEM_NAME_LENGTH)
    store_code = remove_label(read_span("RCod")).removesuffix(")").strip()
    line_total = round_to_cents(parse_number(read_span("valor")))
    unit_price = parse_optional_number(remove_label(read_span("RvlUnit")))
    quantity = parse_quantity(remove_label(read_span("Rqtd")), unit_price, line_total)
    if not quantity:
        quantity = line_total / unit_price if line_total and unit_price else Decimal(1)

    unit = parse_unit(remove_label(read_span("RUN")), quantity)
    if unit in {Unit.G, Unit.ML}:
        # GR also abbreviates "garrafa", a bottle. Grams are many, and each costs under 1 real.
        if quantity >= MIN_SUBUNIT_QUANTITY and line_total < quantity:
            quantity, unit = get_pricing_quantity(quantity, unit), get_pricing_unit(unit)
            unit_price = None
        else:
            unit = Unit.UN

    quantity = _limit_decimals(quantity)
    if unit_price is None:
        unit_price = calculate_unit_price(line_total, quantity, unit)
    return ParsedItem(
        description=description,
        store_code=shorten_text(store_code or description, MAX_STORE_CODE_LENGTH),
        barcode=find_barcode(store_code),
        quantity=quantity,
        unit=unit,
        unit_price=unit_price,
        line_total=line_total,
    )


def _limit_decimals(quantity: Decimal) -> Decimal:
    rounded = max(quantity.quantize(QUANTITY_STEP, ROUND_HALF_UP), QUANTITY_STEP)
    return quantity if quantity == rounded else rounded
