from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base
from cesta_clara.users.models import OwnerKey


class Subscription(Base):
    """Links a verified subscription to the one account that may use it."""

    __tablename__ = "subscriptions"

    user_id: Mapped[OwnerKey]
    id: Mapped[str] = mapped_column(primary_key=True, unique=True)
    expires_at: Mapped[datetime]


class ProGrant(Base):
    """Pro given by an operator, independently of any subscription."""

    __tablename__ = "pro_grants"

    user_id: Mapped[OwnerKey]
    expires_at: Mapped[datetime]
