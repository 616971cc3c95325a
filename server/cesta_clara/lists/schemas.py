from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from cesta_clara.api.fields import (
    CLEAN_TEXT,
    MAX_SAFE_INTEGER,
    Barcode,
    ItemName,
    MoneyOutput,
    Price,
    Quantity,
    QuantityOutput,
    ShortText,
)
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.categories.category import Category
from cesta_clara.common.units import Unit
from cesta_clara.sync.operations import BaseOperation

MAX_CATEGORY_TAGS = 50
MAX_CATEGORY_TAG_LENGTH = 100


def _truncate_tags(tags: list[str]) -> list[str]:
    """Tags are only hints from Open Food Facts, so an excess must not reject the item."""
    return [tag[:MAX_CATEGORY_TAG_LENGTH] for tag in tags[-MAX_CATEGORY_TAGS:]]


CategoryTags = Annotated[list[Annotated[str, CLEAN_TEXT]], AfterValidator(_truncate_tags)]
Position = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]


class ListItem(ResponseSchema):
    id: UUID
    name: str
    barcode: str | None
    quantity: QuantityOutput
    unit: Unit
    in_cart: bool
    price_paid: MoneyOutput | None = Field(description="The price per un, kg or l.")
    line_total: MoneyOutput | None = Field(description="The total on a scale label, if typed.")
    position: int
    category: Category = Field(
        description="Derived on each read, so it follows a rename, a scan or a merge.",
        json_schema_extra={"readOnly": True},
    )


class ShoppingList(ResponseSchema):
    name: str = Field(description="Empty for an unnamed list.")
    items: list[ListItem]


class NewListItem(RequestSchema):
    id: UUID
    name: ItemName
    barcode: Barcode | None
    category_tags: CategoryTags = Field(default_factory=list)
    quantity: Quantity
    unit: Unit
    in_cart: bool
    price_paid: Price | None
    line_total: Price | None
    position: Position


@with_config(ConfigDict(alias_generator=to_camel))
class ListItemChanges(TypedDict, total=False):
    """Only the fields that the shopper changed."""

    name: ItemName
    barcode: Barcode | None
    category_tags: CategoryTags
    quantity: Quantity
    unit: Unit
    in_cart: bool
    price_paid: Price | None
    line_total: Price | None


class AddListItemOperation(BaseOperation):
    type: Literal["addListItem"]
    item: NewListItem


class UpdateListItemOperation(BaseOperation):
    type: Literal["updateListItem"]
    item_id: UUID
    changes: ListItemChanges


class MoveListItemOperation(BaseOperation):
    type: Literal["moveListItem"]
    item_id: UUID
    position: Position


class DeleteListItemOperation(BaseOperation):
    type: Literal["deleteListItem"]
    item_id: UUID


class RestoreListItemOperation(BaseOperation):
    type: Literal["restoreListItem"]
    item_id: UUID


class RenameListOperation(BaseOperation):
    type: Literal["renameList"]
    name: ShortText


ListOperation = (
    AddListItemOperation
    | UpdateListItemOperation
    | MoveListItemOperation
    | DeleteListItemOperation
    | RestoreListItemOperation
    | RenameListOperation
)
