"""Replaces a manual purchase with its receipt, so that the trip counts once."""

from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.clock import get_current_time
from cesta_clara.common.units import Unit, convert_quantity
from cesta_clara.database import execute
from cesta_clara.product_links.schemas import LinkedProduct
from cesta_clara.purchases.deletion import delete_purchase, read_stock_updates
from cesta_clara.purchases.items import NewPurchaseItem
from cesta_clara.purchases.models import Purchase, PurchaseItem, PurchaseSource
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.stock.purchases import subtract_from_stock
from cesta_clara.stock.schemas import StockUpdate

_SELECT_MANUAL_PURCHASE = select(Purchase.id).where(
    IS_VISIBLE_PURCHASE,
    Purchase.id == bindparam("purchase"),
    Purchase.source == PurchaseSource.MANUAL,
)


def replace_manual_purchase(
    user: CurrentUser, purchase_id: UUID, receipt_updates: Sequence[StockUpdate | None]
) -> list[StockUpdate]:
    """Take back only the stock that the receipt added again, and return the updates that stay.

    A receipt can add less than the checkout did: a line is unlinked, or a tray of eggs is 1 un.
    """
    parameters = {**build_visibility_parameters(user), "purchase": purchase_id}
    if execute(_SELECT_MANUAL_PURCHASE, parameters).first() is None:
        return []

    receipt_quantities = _sum_additions(receipt_updates)
    repeated_updates, kept_updates = [], []
    for (item_id, unit), quantity in _sum_additions(
        read_stock_updates(user.id, purchase_id)
    ).items():
        added_again = sum(
            convert_quantity(added, added_unit, unit) or Decimal(0)
            for (added_id, added_unit), added in receipt_quantities.items()
            if added_id == item_id
        )
        repeated = min(quantity, Decimal(added_again))
        repeated_updates.append(
            StockUpdate(stock_item_id=item_id, added_quantity=repeated, unit=unit)
        )
        if kept := quantity - repeated:
            kept_updates.append(StockUpdate(stock_item_id=item_id, added_quantity=kept, unit=unit))
    subtract_from_stock(user.id, repeated_updates, get_current_time())
    delete_purchase(user.id, purchase_id)
    return kept_updates


def match_manual_items(
    user_id: UUID, purchase_ids: Collection[UUID], items: Sequence[NewPurchaseItem]
) -> list[LinkedProduct | None]:
    """Match lines to manual items by quantity and total, where each side has only one."""
    rows = execute(
        select(PurchaseItem).where(
            PurchaseItem.user_id == user_id, PurchaseItem.purchase_id.in_(purchase_ids)
        )
    ).all()
    manual_keys = [(row.quantity, row.unit, row.line_total) for row in rows]
    line_keys = [(item.quantity, item.unit, item.line_total) for item in items]
    manual_counts, line_counts = Counter(manual_keys), Counter(line_keys)
    product_by_key = {
        key: LinkedProduct(name=row.name, barcode=row.barcode, pack_size=None)
        for key, row in zip(manual_keys, rows, strict=True)
        if manual_counts[key] == line_counts[key] == 1
    }
    return [product_by_key.get(key) for key in line_keys]


def _sum_additions(updates: Sequence[StockUpdate | None]) -> dict[tuple[UUID, Unit], Decimal]:
    quantities = defaultdict[tuple[UUID, Unit], Decimal](Decimal)
    for update in updates:
        if update and update.added_quantity:
            quantities[update.stock_item_id, update.unit] += update.added_quantity
    return quantities
