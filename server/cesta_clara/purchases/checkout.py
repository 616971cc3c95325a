"""Turns a cart into a purchase."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import any_, bindparam, select, union

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.categories.classifier import assign_category
from cesta_clara.common.money import calculate_line_total, calculate_unit_price
from cesta_clara.common.units import get_pricing_quantity, get_pricing_unit
from cesta_clara.database import execute
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.service import list_editor, mark_items_purchased
from cesta_clara.purchases.items import NewPurchaseItem
from cesta_clara.purchases.models import Purchase, PurchaseItem, PurchaseSource
from cesta_clara.purchases.recording import NewPurchase, record_purchase
from cesta_clara.purchases.schemas import CheckoutItem, CheckoutOperation
from cesta_clara.stock.purchases import add_to_stock
from cesta_clara.stores.service import resolve_store_id
from cesta_clara.sync.operations import OperationContext

_SELECT_PURCHASE_ID = select(Purchase.id).where(
    Purchase.user_id == bindparam("user"), Purchase.id == bindparam("purchase")
)

# A tombstone outlives a deleted purchase, and a purchase item outlives an expired tombstone.
_SELECT_PURCHASED_IDS = union(
    select(ListItem.id).where(
        ListItem.user_id == bindparam("user"),
        ListItem.id == any_(bindparam("items")),
        ListItem.is_purchased,
    ),
    select(PurchaseItem.id).where(
        PurchaseItem.user_id == bindparam("user"), PurchaseItem.id == any_(bindparam("items"))
    ),
)
_SELECT_CATEGORY_TAGS = select(ListItem.id, ListItem.category_tags).where(
    ListItem.user_id == bindparam("user"), ListItem.id == any_(bindparam("items"))
)


def apply_checkout(context: OperationContext, operation: CheckoutOperation) -> None:
    with list_editor.merger.separate_items(
        context, [item.list_item_id for item in operation.items]
    ):
        _buy_items(context, operation)


def _buy_items(context: OperationContext, operation: CheckoutOperation) -> None:
    user_id = context.user_id
    if execute(_SELECT_PURCHASE_ID, {"user": user_id, "purchase": operation.purchase_id}).first():
        return

    store_id = resolve_store_id(user_id, operation.store_id)
    items = _build_purchase_items(user_id, _exclude_purchased(user_id, operation.items))
    if not items:
        raise ApiError(ErrorCode.ALREADY_PURCHASED, "every item belongs to an earlier purchase")
    if all(item.line_total is None for item in items):
        raise ApiError(ErrorCode.NO_PRICED_ITEM, "items must include at least one price")

    purchase = NewPurchase(
        user_id=user_id,
        id=operation.purchase_id,
        store_id=store_id,
        purchased_at=context.occurred_at,
        source=PurchaseSource.MANUAL,
        total=sum((item.line_total or Decimal(0) for item in items), Decimal(0)),
        skipped_item_count=len(operation.items) - len(items),
    )
    record_purchase(purchase, items, add_to_stock(user_id, items, context.edited_at))
    mark_items_purchased(user_id, [item.id for item in items], context.edited_at)


def _exclude_purchased(user_id: UUID, items: list[CheckoutItem]) -> list[CheckoutItem]:
    parameters = {"user": user_id, "items": [item.list_item_id for item in items]}
    purchased_ids = set(execute(_SELECT_PURCHASED_IDS, parameters).scalars())
    return [item for item in items if item.list_item_id not in purchased_ids]


def _build_purchase_items(user_id: UUID, items: list[CheckoutItem]) -> list[NewPurchaseItem]:
    parameters = {"user": user_id, "items": [item.list_item_id for item in items]}
    tags_by_id = {row.id: row.category_tags for row in execute(_SELECT_CATEGORY_TAGS, parameters)}
    return [_build_purchase_item(item, tags_by_id.get(item.list_item_id, [])) for item in items]


def _build_purchase_item(item: CheckoutItem, category_tags: list[str]) -> NewPurchaseItem:
    unit_price = item.price_paid
    if unit_price is None and item.line_total is not None:
        unit_price = calculate_unit_price(item.line_total, item.quantity, item.unit)
    return NewPurchaseItem(
        id=item.list_item_id,
        name=item.name,
        barcode=item.barcode,
        source_barcode=item.barcode,
        category=assign_category(item.name, category_tags),
        quantity=get_pricing_quantity(item.quantity, item.unit),
        unit=get_pricing_unit(item.unit),
        unit_price=unit_price,
        line_total=calculate_line_total(item.quantity, item.unit, item.price_paid, item.line_total),
    )
