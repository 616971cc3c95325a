from pydantic import AwareDatetime, Field

from cesta_clara.api.schemas import RequestSchema, ResponseSchema

MAX_TOKEN_LENGTH = 65_536


class SubscriptionRequest(RequestSchema):
    purchase_token: str = Field(min_length=1, max_length=MAX_TOKEN_LENGTH, repr=False)


class ProStatus(ResponseSchema):
    pro_expires_at: AwareDatetime | None
