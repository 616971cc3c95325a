from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base
from cesta_clara.users.models import OwnerKey


class Device(Base):
    """The server's progress through one phone's outbox."""

    __tablename__ = "devices"

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    last_applied_sequence: Mapped[int] = mapped_column(BigInteger)
    last_edited_at: Mapped[datetime]
    # Kept until the phone drops those operations, so that a lost reply loses no rejection.
    rejections: Mapped[list[dict[str, int | str]]] = mapped_column(JSONB)
