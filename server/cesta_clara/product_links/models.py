from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base, QuantityColumn, build_enum_constraint
from cesta_clara.common.units import Unit
from cesta_clara.users.models import OwnerKey


class ProductLink(Base):
    """Says which product a store's own code stands for, on one user's receipts."""

    __tablename__ = "product_links"
    __table_args__ = (
        CheckConstraint("char_length(name) BETWEEN 1 AND 120", name="name_length"),
        CheckConstraint("pack_quantity > 0", name="pack_quantity_positive"),
        CheckConstraint("(pack_quantity IS NULL) = (pack_unit IS NULL)", name="pack_together"),
        build_enum_constraint("pack_unit", Unit),
    )

    user_id: Mapped[OwnerKey]
    cnpj: Mapped[str] = mapped_column(primary_key=True)
    store_code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    barcode: Mapped[str | None]
    pack_quantity: Mapped[QuantityColumn | None]
    pack_unit: Mapped[Unit | None]
