from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base
from cesta_clara.users.models import OwnerKey


class ReceiptImport(Base):
    """An unsaved import. It is pending while it has neither a receipt nor an error code.

    The QR query is not stored, because it can contain the shopper's CPF.
    """

    __tablename__ = "receipt_imports"
    __table_args__ = (CheckConstraint("receipt IS NULL OR error_code IS NULL", name="one_result"),)

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime]
    receipt: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    error_code: Mapped[str | None]
