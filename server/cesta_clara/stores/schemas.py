from typing import Literal
from uuid import UUID

from cesta_clara.api.fields import ShortText, StoreName
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.sync.operations import BaseOperation


class Store(ResponseSchema):
    id: UUID
    name: str
    city: str | None
    cnpj: str | None


class NewStore(RequestSchema):
    id: UUID
    name: StoreName
    city: ShortText | None


class CreateStoreOperation(BaseOperation):
    type: Literal["createStore"]
    store: NewStore


class RenameStoreOperation(BaseOperation):
    type: Literal["renameStore"]
    store_id: UUID
    name: StoreName
    city: ShortText | None


class MergeStoresOperation(BaseOperation):
    """Moves the source's purchases and CNPJ to the target, and removes the source."""

    type: Literal["mergeStores"]
    source_store_id: UUID
    target_store_id: UUID


StoreOperation = CreateStoreOperation | RenameStoreOperation | MergeStoresOperation
