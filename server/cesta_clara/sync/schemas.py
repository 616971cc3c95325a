from typing import Annotated
from uuid import UUID

from pydantic import (
    AwareDatetime,
    Field,
    WrapValidator,
)

from cesta_clara.api.errors import ErrorCode
from cesta_clara.api.fields import Counter
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.lists.schemas import ListOperation, ShoppingList
from cesta_clara.purchases.schemas import PurchaseOperation
from cesta_clara.stock.schemas import StockItem, StockOperation
from cesta_clara.stores.schemas import Store, StoreOperation
from cesta_clara.sync.invalid_operations import isolate_invalid_operation
from cesta_clara.users.schemas import User

MAX_BATCH_SIZE = 500


Operation = Annotated[
    ListOperation | StockOperation | StoreOperation | PurchaseOperation,
    Field(discriminator="type"),
    WrapValidator(isolate_invalid_operation),
]


class SnapshotQuery(RequestSchema):
    device_id: UUID
    known_revision: Counter | None = None


class SyncRequest(SnapshotQuery):
    sent_at: AwareDatetime
    operations: list[Operation] = Field(max_length=MAX_BATCH_SIZE)


class Rejection(ResponseSchema):
    sequence: int
    code: ErrorCode


class Snapshot(ResponseSchema):
    """The user's data at one revision. A section is null if unchanged since `knownRevision`."""

    revision: int
    purchases_revision: int = Field(description="The revision of the last change to a purchase.")
    last_applied_sequence: int
    rejections: list[Rejection]
    user: User
    stores: list[Store] | None
    stock: list[StockItem] | None
    shopping_list: ShoppingList | None = Field(alias="list")
