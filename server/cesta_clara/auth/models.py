from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base
from cesta_clara.users.models import OwnerKey


class SignInCode(Base):
    """A mailed code. The address and the code are stored only as keyed hashes."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_digest: Mapped[str] = mapped_column(index=True)
    code_digest: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "sessions"

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    last_used_at: Mapped[datetime]
    # The latest WebSocket, so that revoking the session can close it from any process.
    socket_id: Mapped[str | None]
