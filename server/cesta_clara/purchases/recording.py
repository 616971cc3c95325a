"""Writes a purchase, whichever way it was entered."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import insert

from cesta_clara.common.json_queries import unpack_json_rows
from cesta_clara.database import execute
from cesta_clara.purchases.allocation import allocate_total
from cesta_clara.purchases.items import NewPurchaseItem, build_product_columns
from cesta_clara.purchases.models import Purchase, PurchaseItem, PurchaseSource
from cesta_clara.reference_prices.scheduling import schedule_purchase_refresh
from cesta_clara.stock.schemas import StockUpdate

_INSERT_PURCHASE = insert(Purchase)
_NEW_ITEMS = unpack_json_rows("rows", PurchaseItem.__table__.columns)
_INSERT_ITEMS = insert(PurchaseItem).from_select(_NEW_ITEMS.columns.keys(), _NEW_ITEMS.select())


@dataclass(frozen=True, kw_only=True)
class NewPurchase:
    user_id: UUID
    id: UUID
    store_id: UUID
    purchased_at: datetime
    source: PurchaseSource
    total: Decimal
    skipped_item_count: int = 0
    discount: Decimal = Decimal(0)
    receipt_key: str | None = None
    issuer_name: str | None = None
    issuer_city: str | None = None
    was_hidden_on_import: bool = False
    kept_stock_updates: list[dict[str, str]] = field(default_factory=list)


def record_purchase(
    purchase: NewPurchase,
    items: Sequence[NewPurchaseItem],
    stock_updates: Sequence[StockUpdate | None],
) -> None:
    """`stock_updates` has one entry per item. The caller locks the user and records the change."""
    execute(_INSERT_PURCHASE, {**vars(purchase), "item_count": len(items)})
    net_totals = allocate_total(purchase.total, [item.line_total or Decimal(0) for item in items])
    rows = [
        {
            "user_id": purchase.user_id,
            "purchase_id": purchase.id,
            "position": index,
            "net_total": net_totals[index],
            **_build_item_columns(item, stock_updates[index]),
        }
        for index, item in enumerate(items)
    ]
    execute(_INSERT_ITEMS, {"rows": rows})
    schedule_purchase_refresh(purchase.user_id, purchase.id)


def _build_item_columns(item: NewPurchaseItem, update: StockUpdate | None) -> dict[str, object]:
    return {
        **build_product_columns(item),
        "id": item.id,
        "source_barcode": item.source_barcode,
        "description": item.description,
        "store_code": item.store_code,
        "quantity": item.quantity,
        "unit": item.unit,
        "unit_price": item.unit_price,
        "line_total": item.line_total,
        "stock_item_id": update and update.stock_item_id,
        "stock_added_quantity": update and update.added_quantity,
        "stock_unit": update and update.unit,
    }
