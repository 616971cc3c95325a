from uuid import UUID

from pydantic import AwareDatetime, Field

from cesta_clara.api.fields import MoneyOutput, QuantityOutput
from cesta_clara.api.schemas import ResponseSchema
from cesta_clara.common.units import Unit
from cesta_clara.stores.schemas import Store


class LatestPrice(ResponseSchema):
    """The latest price of one item at one store."""

    store_id: UUID
    unit_price: MoneyOutput = Field(description="Per un, kg or l, or per pack if there is one.")
    purchased_at: AwareDatetime
    is_stale: bool = Field(description="Over 90 days old.")
    is_cheapest: bool = Field(description="False for an only price. Tied prices are all true.")


class ComparisonPrice(LatestPrice):
    line_total: MoneyOutput = Field(description="For the quantity on the list.")


class OtherUnitPrice(LatestPrice):
    store_name: str
    other_unit: Unit
    is_size_unknown: bool = Field(
        description="It is for a package of unknown size, so it compares with no other."
    )


class ComparisonItem(ResponseSchema):
    id: UUID
    name: str
    quantity: QuantityOutput
    unit: Unit
    pack_quantity: QuantityOutput | None = Field(
        description="Prices of other pack sizes are scaled to this one, the latest bought."
    )
    pack_unit: Unit | None
    other_unit_prices: list[OtherUnitPrice] = Field(
        description="Prices in another unit or of an unknown size. They count in no total."
    )
    prices: list[ComparisonPrice] = Field(description="Recent before stale, then cheapest first.")


class ComparisonStore(ResponseSchema):
    store: Store
    total: MoneyOutput = Field(description="For the items that this store has a price for.")
    item_count: int = Field(description="How many items `total` covers.")
    stale_item_count: int
    common_total: MoneyOutput | None = Field(
        description="For the common items. Null if the store shares too few to be ranked."
    )


class ComparisonRanking(ResponseSchema):
    cheapest_store_ids: list[UUID] = Field(description="More than one in a tie.")
    common_item_count: int
    is_stale: bool = Field(description="No two stores have a recent price in common.")
    lead: MoneyOutput = Field(description="The second store's common total minus the first's.")
    split_saving: MoneyOutput = Field(
        description="Saved by buying each of the first store's items where it is cheapest."
    )


class Comparison(ResponseSchema):
    has_purchases: bool
    ranking: ComparisonRanking | None = Field(description="Null if no two stores are comparable.")
    stores: list[ComparisonStore] = Field(
        description="Those with a price for the list: ranked ones first, then by coverage."
    )
    items: list[ComparisonItem] = Field(
        description="In list order, with those that have no price last."
    )
