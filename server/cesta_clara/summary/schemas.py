from datetime import date

from pydantic import Field

from cesta_clara.api.fields import MoneyOutput
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.categories.category import Category
from cesta_clara.common.local_time import TimeZone
from cesta_clara.history.schemas import Month
from cesta_clara.stores.schemas import Store


class SummaryQuery(RequestSchema):
    time_zone: TimeZone


class PeriodSpending(ResponseSchema):
    first_day: date = Field(alias="from", description="Inclusive.")
    last_day: date = Field(alias="to", description="Inclusive.")
    total: MoneyOutput
    purchase_count: int


class MonthSpending(PeriodSpending):
    month: Month


class CategorySpending(ResponseSchema):
    category: Category
    total: MoneyOutput


class StoreSpending(ResponseSchema):
    store: Store
    total: MoneyOutput
    purchase_count: int


class Summary(PeriodSpending):
    """The last 12 months. Each of the three breakdowns adds up to `total`."""

    months: list[MonthSpending] = Field(description="Oldest first, including empty months.")
    categories: list[CategorySpending] = Field(description="Largest total first.")
    stores: list[StoreSpending] = Field(description="Largest total first.")
