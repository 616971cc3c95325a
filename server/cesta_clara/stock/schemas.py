from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from cesta_clara.api.fields import Barcode, ItemName, QuantityDelta, QuantityOutput, StockQuantity
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.common.units import Unit
from cesta_clara.sync.operations import BaseOperation


class StockItem(ResponseSchema):
    id: UUID
    name: str
    barcode: str | None
    quantity: QuantityOutput
    unit: Unit


class StockUpdate(ResponseSchema):
    """What a purchase item did to the stock item that it matched."""

    stock_item_id: UUID
    added_quantity: QuantityOutput | None = Field(description="Null if the units do not convert.")
    unit: Unit = Field(description="The stock item's unit at the time.")


class NewStockItem(RequestSchema):
    id: UUID
    name: ItemName
    barcode: Barcode | None
    quantity: StockQuantity
    unit: Unit


@with_config(ConfigDict(alias_generator=to_camel))
class StockItemChanges(TypedDict, total=False):
    """Only the fields that the shopper changed."""

    name: ItemName
    barcode: Barcode | None
    quantity: StockQuantity
    unit: Unit


class AddStockItemOperation(BaseOperation):
    type: Literal["addStockItem"]
    item: NewStockItem


class UpdateStockItemOperation(BaseOperation):
    type: Literal["updateStockItem"]
    item_id: UUID
    changes: StockItemChanges


class AdjustStockItemOperation(BaseOperation):
    type: Literal["adjustStockItem"]
    item_id: UUID
    delta: QuantityDelta
    unit: Unit = Field(
        description="The unit of `delta`; another phone may have changed the item's."
    )


class DeleteStockItemOperation(BaseOperation):
    type: Literal["deleteStockItem"]
    item_id: UUID


class RestoreStockItemOperation(BaseOperation):
    type: Literal["restoreStockItem"]
    item_id: UUID


StockOperation = (
    AddStockItemOperation
    | UpdateStockItemOperation
    | AdjustStockItemOperation
    | DeleteStockItemOperation
    | RestoreStockItemOperation
)
