"""Shows a product as one row when two phones added it without seeing each other's item.

The later item becomes a tombstone that points to the surviving one, whose quantity then includes
its share. A phone that has not seen the merge still means its own share when it edits, deletes or
buys. So the rows are separated for such an operation, and merged again if they still match.
"""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, any_, bindparam, exists, or_, select, update
from sqlalchemy.orm import aliased

from cesta_clara.api.errors import ApiError
from cesta_clara.common.products import build_same_product_condition
from cesta_clara.common.units import MAX_QUANTITY, convert_quantity
from cesta_clara.database import execute
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.queries import IS_ITEM
from cesta_clara.sync.operations import OperationContext

ItemRow = Row[*tuple[Any, ...]]

_Other = aliased(ListItem, name="other")
_IS_MERGED_INTO_ITEM = and_(
    _Other.user_id == ListItem.user_id, _Other.merged_into_id == ListItem.id
)
HAS_UNSEEN_MERGE = exists().where(
    _IS_MERGED_INTO_ITEM, _Other.merged_revision > bindparam("known_revision")
)

_Survivor = aliased(ListItem, name="survivor")
_SELECT_MERGE_CANDIDATES = (
    select(
        _Survivor.id.label("survivor_id"),
        _Survivor.quantity.label("survivor_quantity"),
        _Survivor.unit.label("survivor_unit"),
        _Survivor.barcode.label("survivor_barcode"),
        ListItem.quantity,
        ListItem.unit,
        ListItem.barcode,
        ListItem.category_tags,
    )
    .join(_Survivor, _Survivor.user_id == ListItem.user_id)
    .where(
        IS_ITEM,
        # A phone sums its own additions, so two rows from one phone are intended.
        _Survivor.device_id != ListItem.device_id,
        build_same_product_condition(_Survivor, ListItem),
        *(item.deleted_at.is_(None) for item in (ListItem, _Survivor)),
        *(~item.in_cart for item in (ListItem, _Survivor)),
        *(item.line_total.is_(None) for item in (ListItem, _Survivor)),
        ListItem.price_paid.is_(None),
        ~exists().where(_IS_MERGED_INTO_ITEM),
    )
    .order_by(_Survivor.barcode.nulls_last(), _Survivor.position, _Survivor.id)
)

_SELECT_UNSEEN_MERGES = select(ListItem).where(
    ListItem.user_id == bindparam("user"),
    ListItem.merged_into_id.is_not(None),
    or_(
        ListItem.id == any_(bindparam("items")),
        and_(
            ListItem.merged_into_id == any_(bindparam("items")),
            ListItem.merged_revision > bindparam("known_revision"),
        ),
    ),
)
_SELECT_ITEM = select(ListItem).where(IS_ITEM)
_UPDATE_ITEM = update(ListItem).where(IS_ITEM)


def merge_duplicate(
    context: OperationContext, item_id: UUID, previous: ItemRow | None = None
) -> None:
    """Merge the item into another phone's to-buy row of the same product, if there is one.

    `previous` is the item's row before `separate_merged_items` undid an earlier merge.
    """
    for row in execute(_SELECT_MERGE_CANDIDATES, {"user": context.user_id, "item": item_id}).all():
        share = convert_quantity(row.quantity, row.unit, row.survivor_unit)
        if not share or row.survivor_quantity + share > MAX_QUANTITY:
            continue
        _update_item(context, row.survivor_id, quantity=row.survivor_quantity + share)
        if row.barcode and not row.survivor_barcode:
            _update_item(
                context, row.survivor_id, barcode=row.barcode, category_tags=row.category_tags
            )
        revision = context.revision
        if previous and previous.merged_into_id == row.survivor_id:
            revision = previous.merged_revision
        _update_item(
            context,
            item_id,
            merged_into_id=row.survivor_id,
            merged_revision=revision,
            deleted_at=context.edited_at,
        )
        return


@contextmanager
def separate_merged_items(context: OperationContext, item_ids: Collection[UUID]) -> Iterator[None]:
    """Within the block, `item_ids` are the rows that the operation's phone saw."""
    parameters = {
        "user": context.user_id,
        "items": list(item_ids),
        "known_revision": context.known_revision,
    }
    merged_items = execute(_SELECT_UNSEEN_MERGES, parameters).all()
    for item in merged_items:
        _separate_item(context, item)
    try:
        yield
    except ApiError:
        _merge_items(context, merged_items)
        raise
    _merge_items(context, merged_items)


def _merge_items(context: OperationContext, items: Collection[ItemRow]) -> None:
    for item in items:
        merge_duplicate(context, item.id, previous=item)


def _separate_item(context: OperationContext, item: ItemRow) -> None:
    survivor = execute(_SELECT_ITEM, {"user": context.user_id, "item": item.merged_into_id}).one()
    share = convert_quantity(item.quantity, item.unit, survivor.unit)
    # The shopper may since have given the merged row a smaller quantity or another unit.
    if share and share < survivor.quantity:
        _update_item(context, survivor.id, quantity=survivor.quantity - share)
    # Deleting or buying the merged row deleted or bought this share too.
    _update_item(
        context,
        item.id,
        merged_into_id=None,
        merged_revision=None,
        deleted_at=survivor.deleted_at,
        is_purchased=survivor.is_purchased,
        edited_at=max(item.edited_at, survivor.deleted_at or item.edited_at),
    )


def _update_item(context: OperationContext, item_id: UUID, **values: object) -> None:
    execute(_UPDATE_ITEM, {"user": context.user_id, "item": item_id, **values})
