"""Writes a purchase and adds it to stock, whichever way it was entered."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import insert

from cesta_clara.common.names import normalize_name
from cesta_clara.common.stock import ProductAmount
from cesta_clara.database import execute
from cesta_clara.purchases.models import Purchase, PurchaseItem, PurchaseSource
from cesta_clara.stock.purchases import add_to_stock
from cesta_clara.stock.schemas import StockUpdate

_INSERT_PURCHASE = insert(Purchase)
_INSERT_ITEM = insert(PurchaseItem)


@dataclass(kw_only=True)
class NewPurchaseItem(ProductAmount):
    id: UUID = field(default_factory=uuid4)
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
    """The caller holds the user's lock, and records the change to stock and purchases."""
    total = sum(item.line_total or Decimal(0) for item in items)
    execute(_INSERT_PURCHASE, {**vars(purchase), "total": total, "item_count": len(items)})
    stock_updates = add_to_stock(purchase.user_id, items, purchase.purchased_at)
    rows = [
        {
            **vars(item),
            **_build_stock_columns(stock_update),
            "user_id": purchase.user_id,
            "purchase_id": purchase.id,
            "position": index,
            "name_key": normalize_name(item.name),
        }
        for index, (item, stock_update) in enumerate(zip(items, stock_updates, strict=True))
    ]
    execute(_INSERT_ITEM, rows)


def _build_stock_columns(update: StockUpdate | None) -> dict[str, object]:
    return {
        "stock_item_id": update and update.stock_item_id,
        "stock_added_quantity": update and update.added_quantity,
        "stock_unit": update and update.unit,
    }
