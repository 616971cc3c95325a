from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base
from cesta_clara.users.models import OwnerKey


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name_length"),
        CheckConstraint("cnpj ~ '^[0-9A-Z]{12}[0-9]{2}$'", name="cnpj_format"),
        UniqueConstraint("user_id", "cnpj"),
        # Branches of a chain share a name and a city, and differ only in their CNPJ.
        Index(None, "user_id", "name_key", unique=True, postgresql_where=text("cnpj IS NULL")),
    )

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    city: Mapped[str | None]
    cnpj: Mapped[str | None]
    # The normalized name and city; see `build_name_key`.
    name_key: Mapped[str]
    renamed_at: Mapped[datetime | None]


def build_store_key() -> ColumnElement[str]:
    """Identifies a store across users. A name key contains a tab, so it never equals a CNPJ."""
    return func.coalesce(Store.cnpj, Store.name_key)


Index("ix_stores_store_key", build_store_key())


class StoreAlias(Base):
    """The id of a duplicate or merged store, which an unsent checkout may still name."""

    __tablename__ = "store_aliases"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "store_id"], ["stores.user_id", "stores.id"], ondelete="CASCADE"
        ),
    )

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    # Another name that the user had for the store: a merged store's, or a replaced purchase's.
    name_key: Mapped[str | None]
