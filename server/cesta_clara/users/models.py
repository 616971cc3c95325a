from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base

RevisionColumn = Annotated[int, mapped_column(BigInteger, server_default="0")]

# The first primary key column of every table that a user owns. Ids that phones generate are
# therefore unique per user, and a foreign key cannot point to another user's row.
OwnerKey = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_lowercase"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # The one authority on Pro: the user has it while this is in the future.
    pro_expires_at: Mapped[datetime | None]

    # Counts the writes to the user's data. A section's revision is that of its last change.
    revision: Mapped[RevisionColumn]
    list_revision: Mapped[RevisionColumn]
    stores_revision: Mapped[RevisionColumn]
    stock_revision: Mapped[RevisionColumn]
    purchases_revision: Mapped[RevisionColumn]
