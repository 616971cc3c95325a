"""Field types, so that each input rule is declared once."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from cesta_clara.common.barcodes import parse_barcode
from cesta_clara.common.money import MAX_PRICE
from cesta_clara.common.names import MAX_ITEM_NAME_LENGTH, MAX_STORE_NAME_LENGTH, clean_name
from cesta_clara.common.units import MAX_QUANTITY

MAX_SAFE_INTEGER = 2**53 - 1
DECIMAL_PATTERN = r"^-?[0-9]{1,12}(\.[0-9]{1,12})?$"

_LONE_SURROGATES = re.compile(r"[\ud800-\udfff]")


def _clean_text(value: object) -> str:
    if not isinstance(value, str) or "\0" in value:
        raise ValueError("value must be a string without NUL characters")
    # JavaScript leaves half a surrogate pair when it cuts a string inside an emoji.
    return clean_name(_LONE_SURROGATES.sub("", value))


def _require_decimal_string(value: object) -> str:
    if not isinstance(value, str) or not re.fullmatch(DECIMAL_PATTERN, value):
        raise ValueError('value must be a decimal string such as "12.5"')
    return value


def _format_quantity(quantity: Decimal) -> str:
    return f"{quantity.normalize():f}"


# The first annotation is the innermost, so the constraints apply to the cleaned value.
CLEAN_TEXT = BeforeValidator(_clean_text)
DECIMAL_STRING = BeforeValidator(_require_decimal_string)
DECIMAL_SCHEMA = WithJsonSchema({"type": "string", "pattern": DECIMAL_PATTERN})

ItemName = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_ITEM_NAME_LENGTH), CLEAN_TEXT
]
StoreName = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_STORE_NAME_LENGTH), CLEAN_TEXT
]
ShortText = Annotated[str, StringConstraints(max_length=MAX_STORE_NAME_LENGTH), CLEAN_TEXT]
Barcode = Annotated[str, StringConstraints(pattern=r"^[0-9]{8,14}$"), AfterValidator(parse_barcode)]
Price = Annotated[
    Decimal, Field(ge=0, le=MAX_PRICE, decimal_places=2), DECIMAL_STRING, DECIMAL_SCHEMA
]
Quantity = Annotated[
    Decimal, Field(gt=0, le=MAX_QUANTITY, decimal_places=4), DECIMAL_STRING, DECIMAL_SCHEMA
]
StockQuantity = Annotated[
    Decimal, Field(ge=0, le=MAX_QUANTITY, decimal_places=4), DECIMAL_STRING, DECIMAL_SCHEMA
]
QuantityDelta = Annotated[
    Decimal,
    Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY, decimal_places=4),
    DECIMAL_STRING,
    DECIMAL_SCHEMA,
]
Counter = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]

MoneyOutput = Annotated[Decimal, WithJsonSchema({"type": "string", "examples": ["5.50"]})]
QuantityOutput = Annotated[Decimal, PlainSerializer(_format_quantity, when_used="json")]
