from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from cesta_clara.common.tables import Base, QuantityColumn, build_enum_constraint
from cesta_clara.common.units import Unit
from cesta_clara.users.models import OwnerKey


class SyncedItem(Base):
    """The columns that list items and stock items share."""

    __abstract__ = True

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    name_key: Mapped[str]
    barcode: Mapped[str | None]
    quantity: Mapped[QuantityColumn]
    unit: Mapped[Unit]

    edited_at: Mapped[datetime]
    # A deleted item stays as a tombstone, which Undo restores.
    deleted_at: Mapped[datetime | None]

    # The phone that added the item, and the merge that hides it; see `merging`.
    device_id: Mapped[UUID]
    merged_into_id: Mapped[UUID | None]
    merged_revision: Mapped[int | None] = mapped_column(BigInteger)


def build_item_constraints(table_name: str) -> tuple[SchemaItem, ...]:
    return (
        CheckConstraint("char_length(name) BETWEEN 1 AND 120", name="name_length"),
        build_enum_constraint("unit", Unit),
        ForeignKeyConstraint(
            ["user_id", "merged_into_id"],
            [f"{table_name}.user_id", f"{table_name}.id"],
            ondelete="CASCADE",
        ),
        Index(
            None, "user_id", "merged_into_id", postgresql_where=text("merged_into_id IS NOT NULL")
        ),
    )
