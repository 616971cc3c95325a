from pydantic import Field

from cesta_clara.api.fields import Barcode, MoneyOutput
from cesta_clara.api.schemas import RequestSchema, ResponseSchema


class ReferencePriceQuery(RequestSchema):
    barcode: Barcode


class ReferencePrice(ResponseSchema):
    store_name: str
    store_city: str | None
    median_price: MoneyOutput
    sample_count: int
    # The month of the newest sample.
    month: str = Field(examples=["2027-01"])


class ReferencePrices(ResponseSchema):
    prices: list[ReferencePrice] = Field(description="Newest month first, then cheapest first.")
