from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, WithJsonSchema

from cesta_clara.api.fields import DECIMAL_SCHEMA, DECIMAL_STRING, MoneyOutput
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.categories.category import Category
from cesta_clara.common.local_time import TimeZone
from cesta_clara.history.cursor import CursorInput
from cesta_clara.purchases.models import PurchaseSource
from cesta_clara.stores.schemas import Store

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
# Leaves room for the day and zone arithmetic, which overflows near the limits of `date`.
SUPPORTED_YEARS = range(1900, 3000)


def _split_commas(value: object) -> list[str]:
    return str(value).split(",") if value else []


def _require_supported_year(day: date) -> date:
    if day.year not in SUPPORTED_YEARS:
        raise ValueError(f"year must be from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}")
    return day


IdList = Annotated[list[UUID], BeforeValidator(_split_commas), WithJsonSchema({"type": "string"})]
LocalDate = Annotated[date, AfterValidator(_require_supported_year)]
Amount = Annotated[Decimal, DECIMAL_STRING, DECIMAL_SCHEMA]
Month = Annotated[str, Field(examples=["2027-01"], description="In the requested time zone.")]


class HistoryQuery(RequestSchema):
    time_zone: TimeZone
    store_ids: IdList | None = Field(default=None, description="Comma-separated.")
    first_day: LocalDate | None = Field(default=None, alias="from", description="Inclusive.")
    last_day: LocalDate | None = Field(default=None, alias="to", description="Inclusive.")
    min_total: Amount | None = None
    max_total: Amount | None = None
    category: Category | None = Field(
        default=None, description="Month totals then count only the items of this category."
    )
    cursor: CursorInput | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class HistoryPurchase(ResponseSchema):
    id: UUID
    store: Store
    purchased_at: AwareDatetime
    month: Month
    source: PurchaseSource
    total: MoneyOutput
    category_total: MoneyOutput | None = Field(description="Null without a category filter.")
    item_count: int


class HistoryMonth(ResponseSchema):
    """Covers all of the month's purchases that match the filters, on any page."""

    month: Month
    total: MoneyOutput
    purchase_count: int


class HistoryPage(ResponseSchema):
    purchases: list[HistoryPurchase]
    months: list[HistoryMonth] = Field(description="The months of this page, newest first.")
    hidden_count: int = Field(
        description="Purchases outside a free user's window. Filters do not affect it."
    )
    next_cursor: str | None
