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
