"""Reads the snapshot in one statement, so that all of its parts are from the same instant.

Every edit returns a whole section, so PostgreSQL writes the sections in the API's own format.
Building a Pydantic model per item would cost more than the edit. A test keeps the two equal.
"""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Executable,
    FromClause,
    Numeric,
    Row,
    Select,
    and_,
    bindparam,
    case,
    func,
    or_,
    select,
)

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.categories.classifier import assign_category
from cesta_clara.common.json_queries import select_json_array
from cesta_clara.database import execute
from cesta_clara.lists.queries import SELECT_LIST_ITEMS, SELECT_LIST_NAME
from cesta_clara.stock.queries import SELECT_STOCK_ITEMS
from cesta_clara.stores.queries import SELECT_STORES
from cesta_clara.sync.models import Device
from cesta_clara.sync.schemas import SnapshotQuery
from cesta_clara.users.changes import Section
from cesta_clara.users.models import User

NO_REVISION = -1

# The JSON of a `Snapshot`.
SnapshotJson = dict[str, Any]


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    name = str(column.key)
    value = func.trim_scale(column, type_=Numeric) if name == "quantity" else column
    return value.label(to_camel(name))


def _select_if_changed(
    user: FromClause, section: Section, query: Select[*tuple[Any, ...]]
) -> ColumnElement[Any]:
    rows = query.with_only_columns(*map(_format_column, query.selected_columns))
    known_revision = bindparam("known_revision", type_=BigInteger)
    # A phone is ahead of the server after the database is restored from a backup.
    is_changed = or_(user.c[section] > known_revision, user.c.revision < known_revision)
    return case((is_changed, select_json_array(rows)))


def build_snapshot_statement(user: FromClause, device: FromClause) -> Executable:
    """`user` and `device` are those tables, or the rows that the same statement writes to them."""
    is_device = and_(device.c.user_id == user.c.id, device.c.id == bindparam("device"))
    return (
        select(
            *user.c["id", "email", "pro_expires_at", "revision", "purchases_revision"],
            *device.c["last_applied_sequence", "rejections"],
            SELECT_LIST_NAME.scalar_subquery().label("list_name"),
            _select_if_changed(user, Section.LIST, SELECT_LIST_ITEMS).label("list_items"),
            _select_if_changed(user, Section.STORES, SELECT_STORES).label("stores"),
            _select_if_changed(user, Section.STOCK, SELECT_STOCK_ITEMS).label("stock"),
        )
        .outerjoin_from(user, device, is_device)
        .where(user.c.id == bindparam("user"))
    )


_SELECT_SNAPSHOT = build_snapshot_statement(User.__table__, Device.__table__)


def read_snapshot(user_id: UUID, query: SnapshotQuery) -> SnapshotJson:
    row = execute(_SELECT_SNAPSHOT, build_snapshot_parameters(user_id, query)).first()
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "the user no longer exists")
    return format_snapshot(row)


def build_snapshot_parameters(user_id: UUID, query: SnapshotQuery) -> dict[str, object]:
    known_revision = NO_REVISION if query.known_revision is None else query.known_revision
    return {"user": user_id, "device": query.device_id, "known_revision": known_revision}


def format_snapshot(row: Row[*tuple[Any, ...]]) -> SnapshotJson:
    for item in row.list_items or []:
        item["category"] = assign_category(item["name"], item.pop("categoryTags"))
    shopping_list = {"name": row.list_name or "", "items": row.list_items}
    return {
        "revision": row.revision,
        "purchasesRevision": row.purchases_revision,
        "lastAppliedSequence": row.last_applied_sequence or 0,
        "rejections": row.rejections or [],
        "user": {"id": row.id, "email": row.email, "proExpiresAt": row.pro_expires_at},
        "stores": row.stores,
        "stock": row.stock,
        "list": None if row.list_items is None else shopping_list,
    }
