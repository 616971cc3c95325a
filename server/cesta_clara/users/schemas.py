from uuid import UUID

from pydantic import AwareDatetime

from cesta_clara.api.schemas import ResponseSchema


class User(ResponseSchema):
    id: UUID
    email: str
    pro_expires_at: AwareDatetime | None
