"""Shows a product as one row when two phones added it without seeing each other's item.

The later item becomes a tombstone that points to the surviving one, whose quantity then includes
its share. A phone that has not seen the merge still means its own share when it edits, deletes or
buys. So the rows are separated for such an operation, and merged again if they still match.
"""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, exists, or_, select
from sqlalchemy.orm import aliased

from cesta_clara.api.errors import ApiError
from cesta_clara.common.products import build_same_product_condition
from cesta_clara.common.units import MAX_QUANTITY, convert_quantity
from cesta_clara.database import execute
from cesta_clara.items.table import ItemRow, ItemTable
from cesta_clara.sync.operations import OperationContext


class ItemMerger:
    def __init__(self, table: ItemTable) -> None:
        self._table = table
        item = table.model
        share, survivor = aliased(item, name="share"), aliased(item, name="survivor")
        known_revision = bindparam("known_revision", type_=item.merged_revision.type)

        has_share = exists().where(share.user_id == item.user_id, share.merged_into_id == item.id)
        self.has_unseen_merge = has_share.where(share.merged_revision > known_revision)
        self._select_unseen_merges = select(item).where(
            item.user_id == bindparam("user"),
            item.merged_into_id.is_not(None),
            or_(
                item.id == any_(bindparam("items")),
                and_(
                    item.merged_into_id == any_(bindparam("items")),
                    item.merged_revision > known_revision,
                ),
            ),
        )
        self._select_candidates = (
            select(
                item,
                survivor.id.label("survivor_id"),
                survivor.quantity.label("survivor_quantity"),
                survivor.unit.label("survivor_unit"),
                survivor.barcode.label("survivor_barcode"),
            )
            .join(survivor, survivor.user_id == item.user_id)
            .where(
                table.is_item,
                item.deleted_at.is_(None),
                ~has_share,
                survivor.deleted_at.is_(None),
                # A phone sums its own additions, so two rows from one phone are intended.
                survivor.device_id != item.device_id,
                build_same_product_condition(survivor, item),
                *table.build_merge_conditions(survivor, item),
            )
            .order_by(survivor.barcode.nulls_last(), survivor.id)
        )

    def merge_duplicate(
        self, context: OperationContext, item_id: UUID, previous: ItemRow | None = None
    ) -> None:
        """Merge the item into another phone's row of the same product, if there is one.

        `previous` is the item's row before `separate_items` undid an earlier merge.
        """
        user_id = context.user_id
        for row in execute(self._select_candidates, {"user": user_id, "item": item_id}).all():
            share = convert_quantity(row.quantity, row.unit, row.survivor_unit)
            if share is None or row.survivor_quantity + share > MAX_QUANTITY:
                continue
            survivor_values = {"quantity": row.survivor_quantity + share}
            if row.barcode and not row.survivor_barcode:
                survivor_values |= {
                    name: getattr(row, name) for name in self._table.product_columns
                }
            self._table.update_item(user_id, row.survivor_id, survivor_values)

            revision = context.revision
            if previous and previous.merged_into_id == row.survivor_id:
                revision = previous.merged_revision
            merge = {"merged_into_id": row.survivor_id, "merged_revision": revision}
            self._table.update_item(user_id, item_id, {**merge, "deleted_at": context.edited_at})
            return

    @contextmanager
    def separate_items(
        self, context: OperationContext, item_ids: Collection[UUID]
    ) -> Iterator[None]:
        """Within the block, `item_ids` are the rows that the operation's phone saw."""
        parameters = {
            "user": context.user_id,
            "items": list(item_ids),
            "known_revision": context.known_revision,
        }
        merged_items = execute(self._select_unseen_merges, parameters).all()
        for item in merged_items:
            self._separate_item(context.user_id, item)
        try:
            yield
        except ApiError:
            self._merge_again(context, merged_items)
            raise
        self._merge_again(context, merged_items)

    def _merge_again(self, context: OperationContext, items: Collection[ItemRow]) -> None:
        for item in items:
            self.merge_duplicate(context, item.id, previous=item)

    def _separate_item(self, user_id: UUID, item: ItemRow) -> None:
        survivor = self._table.read_item(user_id, item.merged_into_id)
        # Deleting or buying the merged row deleted or bought this share too.
        values = {name: getattr(survivor, name) for name in self._table.removal_columns}
        values["edited_at"] = max(item.edited_at, survivor.deleted_at or item.edited_at)

        share = convert_quantity(item.quantity, item.unit, survivor.unit)
        # The shopper may since have given the merged row a smaller quantity or another unit.
        if share is not None and share < survivor.quantity:
            self._table.update_item(user_id, survivor.id, {"quantity": survivor.quantity - share})
        elif share is not None and self._table.allows_zero_quantity:
            self._table.update_item(user_id, survivor.id, {"quantity": 0})
            values["quantity"] = convert_quantity(survivor.quantity, survivor.unit, item.unit)
        self._table.update_item(
            user_id, item.id, {**values, "merged_into_id": None, "merged_revision": None}
        )
