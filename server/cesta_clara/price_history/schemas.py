from pydantic import AwareDatetime, Field

from cesta_clara.api.fields import Barcode, MoneyOutput
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.common.local_time import TimeZone
from cesta_clara.common.units import Unit
from cesta_clara.history.schemas import Month
from cesta_clara.stores.schemas import Store


class PriceHistoryQuery(RequestSchema):
    barcode: Barcode
    time_zone: TimeZone


class StorePrice(ResponseSchema):
    store: Store
    latest_price: MoneyOutput
    purchased_at: AwareDatetime
    is_stale: bool = Field(description="Over 90 days old.")
    is_cheapest: bool = Field(description="False for an only store. Tied prices are all true.")


class MonthPrice(ResponseSchema):
    month: Month
    average_price: MoneyOutput = Field(description="Across all stores.")


class PriceHistory(ResponseSchema):
    unit: Unit = Field(description="What the prices are per: un, kg or l.")
    stores: list[StorePrice] = Field(description="Recent before stale, then cheapest first.")
    months: list[MonthPrice] = Field(description="Oldest first. Only months with a purchase.")
