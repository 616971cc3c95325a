"""Replaces a manual purchase with its receipt, so that the trip counts once."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.clock import get_current_time
from cesta_clara.common.units import Unit, convert_quantity
from cesta_clara.database import execute
from cesta_clara.purchases.deletion import delete_purchase, read_stock_updates
from cesta_clara.purchases.items import NewPurchaseItem
from cesta_clara.purchases.models import Purchase, PurchaseSource
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.receipts.manual_items import match_manual_items
from cesta_clara.stock.purchases import subtract_from_stock
from cesta_clara.stock.schemas import StockUpdate
from cesta_clara.stores.models import Store, StoreAlias

_SELECT_MANUAL_PURCHASE = select(Purchase.id).where(
    IS_VISIBLE_PURCHASE,
    Purchase.id == bindparam("purchase"),
    Purchase.source == PurchaseSource.MANUAL,
)


def find_replaceable_id(user: CurrentUser, purchase_id: UUID | None) -> UUID | None:
    """Return `purchase_id` if it is a manual purchase that `user` can see."""
    if purchase_id is None:
        return None
    parameters = {**build_visibility_parameters(user), "purchase": purchase_id}
    return execute(_SELECT_MANUAL_PURCHASE, parameters).scalar()


def copy_manual_products(
    user_id: UUID, purchase_id: UUID, items: Sequence[NewPurchaseItem]
) -> None:
    """Give `items` the names and scanned barcodes whose prices the receipt confirms.

    This keeps those prices in the product's history. It creates no link, and overrides none.
    """
    for item, product in zip(items, match_manual_items(user_id, [purchase_id], items), strict=True):
        if product is None:
            continue
        if item.name == item.description:
            item.name = product.name
        item.barcode = item.barcode or product.barcode
        item.source_barcode = item.source_barcode or product.barcode


def subtract_repeated_stock(
    user_id: UUID, purchase_id: UUID, receipt_updates: Sequence[StockUpdate | None]
) -> list[StockUpdate]:
    """Take back only the stock that the receipt added again, and return the updates that stay.

    A receipt can add less than the checkout did: a line is unlinked, or a tray of eggs is 1 un.
    """
    manual_quantities = _sum_additions(read_stock_updates(user_id, purchase_id))
    receipt_quantities = _sum_additions(receipt_updates)
    repeated_updates, kept_updates = [], []
    for (item_id, unit), quantity in manual_quantities.items():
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
    subtract_from_stock(user_id, repeated_updates, get_current_time())
    return kept_updates


def delete_replaced_purchase(user_id: UUID, purchase_id: UUID, issuer_store_id: UUID) -> None:
    """Also keep the name of a typed store as an alias of the issuer, for the reference prices."""
    name_key = execute(
        select(Store.name_key)
        .join_from(Purchase, Store)
        .where(Purchase.user_id == user_id, Purchase.id == purchase_id, Store.cnpj.is_(None))
    ).scalar()
    if name_key is not None:
        alias = {"user_id": user_id, "store_id": issuer_store_id, "name_key": name_key}
        if execute(select(StoreAlias.id).filter_by(**alias)).first() is None:
            execute(insert(StoreAlias).values(id=uuid4(), **alias))
    delete_purchase(user_id, purchase_id)


def _sum_additions(updates: Sequence[StockUpdate | None]) -> dict[tuple[UUID, Unit], Decimal]:
    quantities = defaultdict[tuple[UUID, Unit], Decimal](Decimal)
    for update in updates:
        if update and update.added_quantity:
            quantities[update.stock_item_id, update.unit] += update.added_quantity
    return quantities
