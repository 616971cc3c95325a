"""What is kept of a receipt's page. It has no field for the consumer's details."""

from decimal import Decimal

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field

from cesta_clara.common.units import MAX_QUANTITY, Unit
from cesta_clara.receipts.display_names import format_printed_name


class ParsedItem(BaseModel):
    model_config = ConfigDict(frozen=True, hide_input_in_errors=True)

    description: str = Field(min_length=1)
    store_code: str = Field(min_length=1)
    barcode: str | None
    quantity: Decimal = Field(gt=0, le=MAX_QUANTITY, decimal_places=4)
    unit: Unit
    # As printed, so it can have more than two decimals.
    unit_price: Decimal
    line_total: Decimal = Field(decimal_places=2)


class ParsedReceipt(BaseModel):
    model_config = ConfigDict(frozen=True, hide_input_in_errors=True)

    access_key: str
    store_name: str = Field(min_length=1)
    cnpj: str
    city: str | None
    issued_at: AwareDatetime
    discount: Decimal = Field(decimal_places=2)
    # The amount paid. Fees can make it differ from the line totals minus the discount.
    total: Decimal = Field(decimal_places=2)
    items: list[ParsedItem] = Field(min_length=1)

    @property
    def display_name(self) -> str:
        return format_printed_name(self.store_name)

    @property
    def display_city(self) -> str | None:
        return self.city and format_printed_name(self.city)
