from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base, MoneyColumn

MIN_SAMPLE_COUNT = 3


class ReferencePrice(Base):
    """The median of what different users paid. It names no user, and outlives their accounts."""

    __tablename__ = "reference_prices"
    __table_args__ = (
        CheckConstraint(f"sample_count >= {MIN_SAMPLE_COUNT}", name="sample_count_minimum"),
    )

    barcode: Mapped[str] = mapped_column(primary_key=True)
    # See `build_store_key`.
    store_key: Mapped[str] = mapped_column(primary_key=True)
    store_name: Mapped[str]
    store_city: Mapped[str | None]
    median_price: Mapped[MoneyColumn]
    sample_count: Mapped[int]
    # The start of the newest sample's month. The instant would point to one purchase.
    updated_at: Mapped[datetime]
    # Hides a typed store's row that lacks samples, once enough users give this CNPJ the same name.
    successor_cnpj: Mapped[str | None]
