"""Writes a purchase, whichever way it was entered."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import insert

from cesta_clara.common.names import normalize_name
from cesta_clara.common.units import Unit
from cesta_clara.database import execute
from cesta_clara.purchases.models import Purchase, PurchaseItem, PurchaseSource

_INSERT_PURCHASE = insert(Purchase)
_INSERT_ITEM = insert(PurchaseItem)


@dataclass(frozen=True, kw_only=True)
class NewPurchaseItem:
    id: UUID = field(default_factory=uuid4)
    name: str
    barcode: str | None
    quantity: Decimal
    unit: Unit
    unit_price: Decimal | None
    line_total: Decimal | None


@dataclass(frozen=True, kw_only=True)
class NewPurchase:
    user_id: UUID
    id: UUID = field(default_factory=uuid4)
    store_id: UUID
    purchased_at: datetime
    source: PurchaseSource


def record_purchase(purchase: NewPurchase, items: Sequence[NewPurchaseItem]) -> None:
    total = sum(item.line_total or Decimal(0) for item in items)
    execute(_INSERT_PURCHASE, {**vars(purchase), "total": total, "item_count": len(items)})
    parent_key = {"user_id": purchase.user_id, "purchase_id": purchase.id}
    execute(
        _INSERT_ITEM,
        [
            {**vars(item), **parent_key, "position": index, "name_key": normalize_name(item.name)}
            for index, item in enumerate(items)
        ],
    )
