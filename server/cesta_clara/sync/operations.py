"""What every outbox operation has in common. Each domain declares its own operations."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from cesta_clara.api.fields import MAX_SAFE_INTEGER
from cesta_clara.api.schemas import RequestSchema
from cesta_clara.auth.sessions import CurrentUser


class SequencedOperation(RequestSchema):
    sequence: Annotated[int, Field(ge=1, le=MAX_SAFE_INTEGER)]


class BaseOperation(SequencedOperation):
    edited_at: AwareDatetime


@dataclass(frozen=True, slots=True)
class OperationContext:
    user: CurrentUser
    device_id: UUID
    # The revision that the phone had read, and the one that this batch creates.
    known_revision: int
    revision: int
    # When the shopper acted, on the server's clock.
    occurred_at: datetime
    # The time that decides conflicts: `occurred_at`, but never before the phone's previous edit.
    edited_at: datetime

    @property
    def user_id(self) -> UUID:
        return self.user.id
