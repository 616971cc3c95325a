from uuid import UUID

from cesta_clara.api.schemas import ResponseSchema


class User(ResponseSchema):
    id: UUID
    email: str
